"""Draws the app icon, the Android adaptive icon layers, the splash icon and the in-app mark."""

from dataclasses import dataclass
from pathlib import Path

from PIL import Image, ImageDraw

from artwork.brand.mark import MARK_HEIGHT, compute_letter_outline, compute_window_outline

PRIMARY_COLOR = "#17574A"
PAGE_COLOR = "#FAFAF7"
ACCENT_COLOR = "#F0BE54"
TRANSPARENT_COLOR = "#00000000"

# Pillow does not antialias polygons, so icons are drawn larger and reduced.
SUPERSAMPLING_FACTOR = 6

# Android guarantees only a centered circle of 66/108 of the layer; this height keeps the
# letter's lower corners inside it.
ADAPTIVE_HEIGHT_FRACTION = 0.42


@dataclass(frozen=True)
class Icon:
    size: int
    height_fraction: float
    letter_color: str
    window_color: str = ACCENT_COLOR
    background_color: str = TRANSPARENT_COLOR


ICONS = {
    "icon": Icon(1024, 0.6, PAGE_COLOR, background_color=PRIMARY_COLOR),
    "adaptive-icon": Icon(1024, ADAPTIVE_HEIGHT_FRACTION, PAGE_COLOR),
    "adaptive-icon-monochrome": Icon(1024, ADAPTIVE_HEIGHT_FRACTION, "#FFFFFF", TRANSPARENT_COLOR),
    # Android 12 and later crop the splash icon to a circle.
    "splash-icon": Icon(1024, 0.6, PRIMARY_COLOR),
    "mark": Icon(192, 0.98, PRIMARY_COLOR),
}


def draw_icon(icon: Icon) -> Image.Image:
    canvas_size = icon.size * SUPERSAMPLING_FACTOR
    scale = canvas_size * icon.height_fraction / MARK_HEIGHT
    margin = canvas_size * (1 - icon.height_fraction) / 2
    canvas = Image.new("RGBA", (canvas_size, canvas_size), icon.background_color)
    for outline, color in (
        (compute_letter_outline(), icon.letter_color),
        (compute_window_outline(), icon.window_color),
    ):
        points = [(margin + x * scale, margin + y * scale) for x, y in outline]
        ImageDraw.Draw(canvas).polygon(points, fill=color)
    image = canvas.reduce(SUPERSAMPLING_FACTOR)
    # The App Store rejects an icon that has an alpha channel.
    return image if icon.background_color == TRANSPARENT_COLOR else image.convert("RGB")


def save_icons(output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    for name, icon in ICONS.items():
        draw_icon(icon).save(output_directory / f"{name}.png", optimize=True)
