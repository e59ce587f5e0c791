"""Real Paint results of the bundled examples. `python -m dev.paint_examples` writes assets/showcase/paint.jpg."""

import base64
import json
from dataclasses import dataclass

import numpy as np
from PIL import Image

from dev.settings import SERVER_DIRECTORY
from remaison.designs.options import DesignOptions, Finish
from remaison.generation.paint_image_model import SHEENS
from remaison.imaging.encoding import decode_image, encode_jpeg
from remaison.imaging.masks import MaskArray, decode_mask
from remaison.imaging.paint.renderer import render_paint
from remaison.photos.example_catalog import EXAMPLES_DIRECTORY, ExampleKey

ASSET_DIRECTORY = SERVER_DIRECTORY.parent / "assets"


@dataclass(frozen=True)
class PaintExample:
    key: ExampleKey
    color_hex: str
    finish: Finish
    surface_count: int
    """How many of the example's bundled surfaces are painted; the walls come first."""

    def build_options(self) -> DesignOptions:
        return DesignOptions(color_hex=self.color_hex, finish=self.finish)

    def load_photo(self) -> Image.Image:
        return decode_image((EXAMPLES_DIRECTORY / f"{self.key}.jpg").read_bytes())

    def load_mask(self) -> MaskArray:
        photo_size = self.load_photo().size
        surfaces = json.loads((ASSET_DIRECTORY / "selections" / f"{self.key}.json").read_text())["surfaces"]
        masks = [decode_mask(base64.b64decode(surface), photo_size) for surface in surfaces[: self.surface_count]]
        return np.asarray(np.any(masks, axis=0))


SHOWCASE_EXAMPLE = PaintExample(ExampleKey.PAINT_1, "#24384F", Finish.MATTE, surface_count=1)
PAINT_EXAMPLES = (
    PaintExample(ExampleKey.PAINT_3, "#D0A19A", Finish.MATTE, surface_count=2),
    PaintExample(ExampleKey.PAINT_2, "#2F4A3C", Finish.SATIN, surface_count=1),
    SHOWCASE_EXAMPLE,
)


def write_showcase(example: PaintExample) -> None:
    pixels = render_paint(
        np.asarray(example.load_photo()), example.load_mask(), example.color_hex, SHEENS[example.finish]
    )
    (ASSET_DIRECTORY / "showcase" / "paint.jpg").write_bytes(encode_jpeg(Image.fromarray(pixels), quality=88))


if __name__ == "__main__":
    write_showcase(SHOWCASE_EXAMPLE)
