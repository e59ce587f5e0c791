"""The pictures of the Exterior and Garden tools."""

from collections.abc import Callable
from dataclasses import replace

from artwork.outdoor.scenes import (
    bare_yards,
    contemporary_houses,
    fenced_yard,
    gabled_house,
    plain_houses,
    temperate_gardens,
    traditional_houses,
    warm_climate_gardens,
)
from artwork.rendering.grading import Grade
from artwork.rendering.picture import Picture

DAY = Grade(key=0.22, white_balance=0, contrast=1.3, saturation=0.88)
BRIGHT = replace(DAY, key=0.3)
SUNLIT = replace(BRIGHT, contrast=1.45)
SHADED = replace(DAY, key=0.17)
TWILIGHT = replace(DAY, key=0.13, saturation=0.92)

SAMPLE_COUNTS = {"examples": 10, "showcase": 20, "styles": 10}
# Foliage compresses poorly and hides JPEG artifacts.
JPEG_QUALITY = 80


def _create_picture(name: str, build_scene: Callable[[], None], grade: Grade) -> Picture:
    return Picture(name, build_scene, grade, SAMPLE_COUNTS[name.split("/")[0]], jpeg_quality=JPEG_QUALITY)


PICTURES = [
    _create_picture("examples/exterior-1", gabled_house.build_before, DAY),
    _create_picture("examples/exterior-2", plain_houses.build_brick_ranch, DAY),
    _create_picture("examples/exterior-3", plain_houses.build_stucco_house, DAY),
    _create_picture("examples/garden-1", fenced_yard.build_before, SHADED),
    _create_picture("examples/garden-2", bare_yards.build_dirt_yard, BRIGHT),
    _create_picture("examples/garden-3", bare_yards.build_walled_courtyard, DAY),
    _create_picture("showcase/exterior", gabled_house.build_after, DAY),
    _create_picture("showcase/garden", fenced_yard.build_after, replace(DAY, key=0.145)),
    _create_picture("styles/exterior-modern", contemporary_houses.build_modern, SHADED),
    _create_picture("styles/exterior-farmhouse", traditional_houses.build_farmhouse, BRIGHT),
    _create_picture("styles/exterior-mediterranean", contemporary_houses.build_mediterranean, SUNLIT),
    _create_picture("styles/exterior-scandinavian", contemporary_houses.build_scandinavian, DAY),
    _create_picture("styles/exterior-craftsman", traditional_houses.build_craftsman, DAY),
    _create_picture("styles/exterior-colonial", traditional_houses.build_colonial, DAY),
    _create_picture("styles/garden-cottage", temperate_gardens.build_cottage, SHADED),
    _create_picture("styles/garden-modern", temperate_gardens.build_modern, TWILIGHT),
    _create_picture("styles/garden-mediterranean", warm_climate_gardens.build_mediterranean, SUNLIT),
    _create_picture("styles/garden-zen", temperate_gardens.build_zen, BRIGHT),
    _create_picture("styles/garden-tropical", warm_climate_gardens.build_tropical, DAY),
    _create_picture("styles/garden-desert", warm_climate_gardens.build_desert, SUNLIT),
]
