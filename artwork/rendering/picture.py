"""The description of one output picture."""

from collections.abc import Callable
from dataclasses import dataclass, field

from artwork.rendering.cycles import Size
from artwork.rendering.grading import Grade

PHOTO_SIZE = (1280, 960)
THUMBNAIL_SIZE = (384, 384)
THUMBNAIL_SUPERSAMPLING = 1.5


@dataclass(frozen=True)
class Picture:
    name: str
    """Path under assets/ without the extension, such as "examples/interior-1"."""
    build_scene: Callable[[], None]
    grade: Grade = field(default_factory=Grade)
    sample_count: int = 16
    has_selections: bool = False
    jpeg_quality: int = 88

    @property
    def size(self) -> Size:
        return THUMBNAIL_SIZE if self.name.startswith("styles/") else PHOTO_SIZE

    @property
    def render_size(self) -> Size:
        """Thumbnails are supersampled because the denoiser blurs detail that is a pixel wide."""
        scale = THUMBNAIL_SUPERSAMPLING if self.size == THUMBNAIL_SIZE else 1
        return round(self.size[0] * scale), round(self.size[1] * scale)
