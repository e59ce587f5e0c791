"""Directories that the commands write to."""

from pathlib import Path

PROJECT_DIRECTORY = Path(__file__).parents[1]
ASSET_DIRECTORY = PROJECT_DIRECTORY / "assets"
OUTPUT_DIRECTORY = PROJECT_DIRECTORY / "artwork/output"
SERVER_EXAMPLE_DIRECTORY = PROJECT_DIRECTORY / "server/remaison/photos/examples"
PAINT_SCENE_DIRECTORY = PROJECT_DIRECTORY / "server/benchmarks/paint_scenes"
