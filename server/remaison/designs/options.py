"""The tools, their option ids, and which options each tool takes."""

import re
import unicodedata
from enum import StrEnum
from typing import Annotated

from pydantic import BeforeValidator, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from remaison.schemas import Schema


class Tool(StrEnum):
    INTERIOR = "interior"
    EXTERIOR = "exterior"
    GARDEN = "garden"
    FURNISH = "furnish"
    PAINT = "paint"
    REPLACE = "replace"


class RoomType(StrEnum):
    LIVING_ROOM = "living_room"
    BEDROOM = "bedroom"
    KITCHEN = "kitchen"
    BATHROOM = "bathroom"
    DINING = "dining"
    OFFICE = "office"
    KIDS_ROOM = "kids_room"


class InteriorStyle(StrEnum):
    SCANDINAVIAN = "scandinavian"
    INDUSTRIAL = "industrial"
    JAPANDI = "japandi"
    MODERN = "modern"
    MINIMALIST = "minimalist"
    MID_CENTURY = "mid_century"
    BOHEMIAN = "bohemian"
    COASTAL = "coastal"
    FARMHOUSE = "farmhouse"
    ART_DECO = "art_deco"
    MEDITERRANEAN = "mediterranean"
    TRADITIONAL = "traditional"


class ExteriorStyle(StrEnum):
    MODERN = "modern"
    FARMHOUSE = "farmhouse"
    MEDITERRANEAN = "mediterranean"
    SCANDINAVIAN = "scandinavian"
    CRAFTSMAN = "craftsman"
    COLONIAL = "colonial"


class GardenStyle(StrEnum):
    COTTAGE = "cottage"
    MODERN = "modern"
    MEDITERRANEAN = "mediterranean"
    ZEN = "zen"
    TROPICAL = "tropical"
    DESERT = "desert"


class Palette(StrEnum):
    WARM_NEUTRAL = "warm_neutral"
    COOL_GRAY = "cool_gray"
    EARTH = "earth"
    SAGE = "sage"
    OCEAN = "ocean"
    TERRACOTTA = "terracotta"
    MONOCHROME = "monochrome"
    JEWEL = "jewel"


class Finish(StrEnum):
    MATTE = "matte"
    SATIN = "satin"
    GLOSS = "gloss"


MASKED_TOOLS = frozenset({Tool.PAINT, Tool.REPLACE})

TOOL_FIELDS: dict[Tool, frozenset[str]] = {
    Tool.INTERIOR: frozenset({"room_type", "style", "palette"}),
    Tool.EXTERIOR: frozenset({"style", "palette"}),
    Tool.GARDEN: frozenset({"style"}),
    Tool.FURNISH: frozenset({"room_type", "style"}),
    Tool.PAINT: frozenset({"color_hex", "finish"}),
    Tool.REPLACE: frozenset({"replacement_text"}),
}

TOOL_STYLES: dict[Tool, type[StrEnum]] = {
    Tool.INTERIOR: InteriorStyle,
    Tool.EXTERIOR: ExteriorStyle,
    Tool.GARDEN: GardenStyle,
    Tool.FURNISH: InteriorStyle,
}


def normalize_hex(value: object) -> object:
    if not isinstance(value, str):
        return value
    digits = "".join(value.split()).removeprefix("#").upper()
    if len(digits) == 3:
        digits = "".join(digit * 2 for digit in digits)
    return f"#{digits}"


def normalize_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    printable_text = re.sub(r"[\x00-\x1f\x7f-\x9f]", " ", unicodedata.normalize("NFC", value))
    return " ".join(printable_text.split())


ColorHex = Annotated[str, StringConstraints(pattern=r"^#[0-9A-F]{6}$"), BeforeValidator(normalize_hex)]
ReplacementText = Annotated[str, StringConstraints(min_length=3, max_length=200), BeforeValidator(normalize_text)]


class DesignOptions(Schema):
    """The options of every tool. A tool takes its own options and no others."""

    model_config = ConfigDict(extra="forbid", frozen=True)

    room_type: RoomType | None = None
    style: InteriorStyle | ExteriorStyle | GardenStyle | None = None
    palette: Palette | None = None
    color_hex: ColorHex | None = None
    finish: Finish | None = None
    replacement_text: ReplacementText | None = None


def validate_tool_options(tool: Tool, options: DesignOptions) -> None:
    """Raise ValueError, naming the field, unless `options` are exactly those of `tool`."""
    for field_name, value in options:
        is_required = field_name in TOOL_FIELDS[tool]
        if is_required and value is None:
            raise ValueError(f"options.{to_camel(field_name)} is required for tool={tool}")
        if not is_required and value is not None:
            raise ValueError(f"options.{to_camel(field_name)} is not allowed for tool={tool}")
    if options.style is not None and options.style not in list(TOOL_STYLES[tool]):
        raise ValueError(f"options.style={options.style} is not a style of tool={tool}")
