import numpy as np
import pytest
from PIL import Image

from dev.tint_image_model import MODEL_ERRORS, TintBehavior, TintImageModel
from remaison.designs.options import DesignOptions, Tool
from remaison.generation.image_model import EditRequest, ImageModelTimeoutError

PHOTO = Image.new("RGB", (600, 512), (150, 150, 150))


def build_request(style="zen", mask=None, timeout_seconds=10):
    options = DesignOptions(style=style)
    return EditRequest(
        tool=Tool.GARDEN, photo=PHOTO, instruction="", options=options, mask=mask, timeout_seconds=timeout_seconds
    )


def tint_photo(style="zen", mask=None, timeout_seconds=10, delay_seconds=0, error_code=None):
    model = TintImageModel(lambda: TintBehavior(delay_seconds=delay_seconds, error_code=error_code))
    return np.asarray(model.edit_photo(build_request(style, mask, timeout_seconds)))


def test_tint_depends_on_the_options():
    assert not np.array_equal(tint_photo("zen")[0, 0], tint_photo("desert")[0, 0])


def test_masked_tint_covers_exactly_the_mask():
    mask = np.tri(512, 600, dtype=bool)

    assert np.array_equal((tint_photo(mask=mask) != np.asarray(PHOTO)).any(axis=2), mask)


def test_unmasked_result_has_a_caption_in_its_right_half():
    assert tint_photo()[:, 320:].min(axis=2).max() > 240


@pytest.mark.parametrize("error_code", MODEL_ERRORS)
def test_configured_failure_is_raised(error_code):
    with pytest.raises(MODEL_ERRORS[error_code]):
        tint_photo(error_code=error_code)


def test_shorter_delay_applies_to_a_running_edit():
    behaviors = iter([TintBehavior(delay_seconds=600), TintBehavior(delay_seconds=0)])

    result = TintImageModel(lambda: next(behaviors)).edit_photo(build_request())

    assert result.size == PHOTO.size


def test_delay_beyond_the_remaining_time_is_a_timeout():
    with pytest.raises(ImageModelTimeoutError):
        tint_photo(delay_seconds=600, timeout_seconds=0.01)
