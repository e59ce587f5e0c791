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

DAY_GRADE = Grade(key=0.22, white_balance=0, contrast=1.3, saturation=0.88)
BRIGHT_GRADE = replace(DAY_GRADE, key=0.3)
SUNLIT_GRADE = replace(BRIGHT_GRADE, contrast=1.45)
SHADED_GRADE = replace(DAY_GRADE, key=0.17)
TWILIGHT_GRADE = replace(DAY_GRADE, key=0.13, saturation=0.92)

SAMPLE_COUNTS = {"examples": 10, "showcase": 20, "styles": 10}
# Foliage compresses poorly and hides JPEG artifacts.
JPEG_QUALITY = 80


def _create_picture(name: str, build_scene: Callable[[], None], grade: Grade) -> Picture:
    return Picture(name, build_scene, grade, SAMPLE_COUNTS[name.split("/")[0]], jpeg_quality=JPEG_QUALITY)


PICTURES = [
    _create_picture("examples/exterior-1", gabled_house.build_original_house, DAY_GRADE),
    _create_picture("examples/exterior-2", plain_houses.build_brick_ranch, DAY_GRADE),
    _create_picture("examples/exterior-3", plain_houses.build_stucco_house, DAY_GRADE),
    _create_picture("examples/garden-1", fenced_yard.build_original_yard, SHADED_GRADE),
    _create_picture("examples/garden-2", bare_yards.build_dirt_yard, BRIGHT_GRADE),
    _create_picture("examples/garden-3", bare_yards.build_walled_courtyard, DAY_GRADE),
    _create_picture("showcase/exterior", gabled_house.build_renovated_house, DAY_GRADE),
    _create_picture("showcase/garden", fenced_yard.build_landscaped_yard, replace(DAY_GRADE, key=0.145)),
    _create_picture("styles/exterior-modern", contemporary_houses.build_modern_exterior, SHADED_GRADE),
    _create_picture("styles/exterior-farmhouse", traditional_houses.build_farmhouse_exterior, BRIGHT_GRADE),
    _create_picture("styles/exterior-mediterranean", contemporary_houses.build_mediterranean_exterior, SUNLIT_GRADE),
    _create_picture("styles/exterior-scandinavian", contemporary_houses.build_scandinavian_exterior, DAY_GRADE),
    _create_picture("styles/exterior-craftsman", traditional_houses.build_craftsman_exterior, DAY_GRADE),
    _create_picture("styles/exterior-colonial", traditional_houses.build_colonial_exterior, DAY_GRADE),
    _create_picture("styles/garden-cottage", temperate_gardens.build_cottage_garden, SHADED_GRADE),
    _create_picture("styles/garden-modern", temperate_gardens.build_modern_garden, TWILIGHT_GRADE),
    _create_picture("styles/garden-mediterranean", warm_climate_gardens.build_mediterranean_garden, SUNLIT_GRADE),
    _create_picture("styles/garden-zen", temperate_gardens.build_zen_garden, BRIGHT_GRADE),
    _create_picture("styles/garden-tropical", warm_climate_gardens.build_tropical_garden, DAY_GRADE),
    _create_picture("styles/garden-desert", warm_climate_gardens.build_desert_garden, SUNLIT_GRADE),
]
