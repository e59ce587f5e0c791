import pytest
from pydantic import ValidationError

from remaison.designs.options import DesignOptions, Tool, validate_tool_options
from tests.support.api_user import OPTIONS_BY_TOOL


@pytest.mark.parametrize("tool", Tool)
def test_each_tool_accepts_its_own_options(tool):
    options = DesignOptions(**OPTIONS_BY_TOOL[tool])

    validate_tool_options(tool, options)

    assert options.model_dump(by_alias=True, exclude_none=True) == OPTIONS_BY_TOOL[tool]


@pytest.mark.parametrize(("tool", "field"), [(tool, field) for tool in Tool for field in OPTIONS_BY_TOOL[tool]])
def test_missing_option_is_named(tool, field):
    with pytest.raises(ValueError, match=f"options.{field} is required"):
        validate_tool_options(tool, DesignOptions(**OPTIONS_BY_TOOL[tool] | {field: None}))


def test_option_of_another_tool_is_named():
    with pytest.raises(ValueError, match=r"options\.palette is not allowed"):
        validate_tool_options(Tool.GARDEN, DesignOptions(style="zen", palette="sage"))


@pytest.mark.parametrize(
    ("tool", "style"),
    [(Tool.INTERIOR, "zen"), (Tool.FURNISH, "colonial"), (Tool.EXTERIOR, "japandi"), (Tool.GARDEN, "craftsman")],
)
def test_style_of_another_tool_is_refused(tool, style):
    with pytest.raises(ValueError, match=f"options.style={style}"):
        validate_tool_options(tool, DesignOptions(**OPTIONS_BY_TOOL[tool] | {"style": style}))


@pytest.mark.parametrize("typed_hex", ["#AABBCC", "aabbcc", "#abc", " # aa bb cc\n"])
def test_hex_is_normalized(typed_hex):
    assert DesignOptions(color_hex=typed_hex).color_hex == "#AABBCC"


@pytest.mark.parametrize("typed_hex", ["", "#12345", "#GGGGGG", "##AABBCC", "#AABBCCDD", 123456])
def test_invalid_hex_is_refused(typed_hex):
    with pytest.raises(ValidationError):
        DesignOptions(color_hex=typed_hex)


def test_replacement_text_is_trimmed_and_composed_without_control_characters():
    assert DesignOptions(replacement_text="  cafe\u0301\n\x00 table ").replacement_text == "café table"


@pytest.mark.parametrize(
    "text", ["ab", "  ab  ", "a" * 201, "sofa\ud800"], ids=["short", "padded", "long", "surrogate"]
)
def test_invalid_replacement_text_is_refused(text):
    with pytest.raises(ValidationError):
        DesignOptions(replacement_text=text)
