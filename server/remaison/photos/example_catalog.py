"""The example photos, which ship with the server and belong to no user."""

from enum import StrEnum
from pathlib import Path

EXAMPLES_DIRECTORY = Path(__file__).parent / "examples"


class ExampleKey(StrEnum):
    INTERIOR_1 = "interior-1"
    INTERIOR_2 = "interior-2"
    INTERIOR_3 = "interior-3"
    EXTERIOR_1 = "exterior-1"
    EXTERIOR_2 = "exterior-2"
    EXTERIOR_3 = "exterior-3"
    GARDEN_1 = "garden-1"
    GARDEN_2 = "garden-2"
    GARDEN_3 = "garden-3"
    FURNISH_1 = "furnish-1"
    FURNISH_2 = "furnish-2"
    FURNISH_3 = "furnish-3"
    PAINT_1 = "paint-1"
    PAINT_2 = "paint-2"
    PAINT_3 = "paint-3"
    REPLACE_1 = "replace-1"
    REPLACE_2 = "replace-2"
    REPLACE_3 = "replace-3"


def get_example_storage_key(example_key: ExampleKey) -> str:
    return f"example-{example_key}.jpg"


EXAMPLE_PATHS_BY_STORAGE_KEY = {get_example_storage_key(key): EXAMPLES_DIRECTORY / f"{key}.jpg" for key in ExampleKey}
