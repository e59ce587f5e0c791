"""The interface between the generation task and whatever edits the photo."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Protocol

from PIL import Image

from remaison.designs.options import DesignOptions, Tool
from remaison.imaging.masks import MaskArray


class ImageModelError(Exception):
    """The model failed or returned something that is not an image."""


class ImageModelTimeoutError(ImageModelError):
    """The model did not finish within `EditRequest.timeout_seconds`."""


class ContentRefusedError(ImageModelError):
    """The replacement text check or the model refused the request."""


class EditCanceledError(ImageModelError):
    """The edit was aborted because `EditRequest.is_canceled` returned True."""


@dataclass(frozen=True, kw_only=True)
class EditRequest:
    tool: Tool
    photo: Image.Image
    instruction: str
    options: DesignOptions
    mask: MaskArray | None
    timeout_seconds: float
    # A slow model polls this, so that it stops working on a result that would be discarded.
    is_canceled: Callable[[], bool] = lambda: False


class ImageModel(Protocol):
    def edit_photo(self, request: EditRequest) -> Image.Image:
        """Return the edited RGB photo, or raise ImageModelError.

        The caller restores the photo's size and applies the hard mask. Blending the edit at the
        mask's edge is the implementation's job.
        """
        ...
