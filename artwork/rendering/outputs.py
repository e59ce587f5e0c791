"""Renders pictures and writes their files."""

import shutil
from pathlib import Path

import numpy as np
from PIL import Image

from artwork.paths import ASSET_DIRECTORY, OUTPUT_DIRECTORY, SERVER_EXAMPLE_DIRECTORY
from artwork.rendering.cycles import FloatImage, render_linear, reset_scene, use_fast_denoising
from artwork.rendering.grading import apply_grade, measure_gains
from artwork.rendering.picture import Picture
from artwork.rendering.surface_masks import encode_selections, render_surface_coverage

PREVIEW_SCALE = 0.45
PREVIEW_SAMPLE_COUNT = 5


def get_asset_path(picture: Picture) -> Path:
    return ASSET_DIRECTORY / f"{picture.name}.jpg"


def get_linear_path(picture: Picture) -> Path:
    return OUTPUT_DIRECTORY / "linear" / f"{picture.name}.npy"


def _create_parent_directory(path: Path) -> Path:
    path.parent.mkdir(parents=True, exist_ok=True)
    return path


def _grade_picture(picture: Picture, linear: FloatImage) -> Image.Image:
    return apply_grade(linear, picture.grade, measure_gains(linear, picture.grade))


def render_preview(picture: Picture) -> Path:
    reset_scene()
    picture.build_scene()
    use_fast_denoising()
    width, height = (round(side * PREVIEW_SCALE) for side in picture.render_size)
    path = _create_parent_directory(OUTPUT_DIRECTORY / "previews" / f"{picture.name}.jpg")
    image = _grade_picture(picture, render_linear((width, height), PREVIEW_SAMPLE_COUNT))
    image.save(path, quality=picture.jpeg_quality)
    return path


def write_asset(picture: Picture) -> Path:
    """Grade the saved linear render and write the JPEG, with the server's copy for an example."""
    image = _grade_picture(picture, np.load(get_linear_path(picture))).resize(picture.size, Image.Resampling.LANCZOS)
    path = _create_parent_directory(get_asset_path(picture))
    image.save(path, quality=picture.jpeg_quality, optimize=True)
    if path.parent.name == "examples":
        shutil.copyfile(path, _create_parent_directory(SERVER_EXAMPLE_DIRECTORY / path.name))
    return path


def render_asset(picture: Picture) -> Path:
    reset_scene()
    picture.build_scene()
    np.save(
        _create_parent_directory(get_linear_path(picture)), render_linear(picture.render_size, picture.sample_count)
    )
    if picture.has_selections:
        selection_path = _create_parent_directory(ASSET_DIRECTORY / "selections" / f"{Path(picture.name).name}.json")
        selection_path.write_text(encode_selections(render_surface_coverage(picture.size)))
    return write_asset(picture)
