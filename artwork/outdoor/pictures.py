"""The pictures of the Exterior and Garden tools."""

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
BRIGHT = replace(DAY, key=0.32)
SHADED = replace(DAY, key=0.17)
EVENING = replace(DAY, key=0.2, saturation=0.92)

PICTURES = [
    Picture("examples/exterior-1", gabled_house.build_before, DAY, 10),
    Picture("examples/exterior-2", plain_houses.build_brick_ranch, DAY, 10),
    Picture("examples/exterior-3", plain_houses.build_stucco_house, DAY, 10),
    Picture("examples/garden-1", fenced_yard.build_before, SHADED, 10),
    Picture("examples/garden-2", bare_yards.build_dirt_yard, BRIGHT, 10),
    Picture("examples/garden-3", bare_yards.build_walled_courtyard, DAY, 10),
    Picture("showcase/exterior", gabled_house.build_after, EVENING, 24),
    Picture("showcase/garden", fenced_yard.build_after, SHADED, 24),
    Picture("styles/exterior-modern", contemporary_houses.build_modern, EVENING, 10),
    Picture("styles/exterior-farmhouse", traditional_houses.build_farmhouse, BRIGHT, 10),
    Picture("styles/exterior-mediterranean", contemporary_houses.build_mediterranean, BRIGHT, 10),
    Picture("styles/exterior-scandinavian", contemporary_houses.build_scandinavian, DAY, 10),
    Picture("styles/exterior-craftsman", traditional_houses.build_craftsman, DAY, 10),
    Picture("styles/exterior-colonial", traditional_houses.build_colonial, DAY, 10),
    Picture("styles/garden-cottage", temperate_gardens.build_cottage, DAY, 10),
    Picture("styles/garden-modern", temperate_gardens.build_modern, SHADED, 10),
    Picture("styles/garden-mediterranean", warm_climate_gardens.build_mediterranean, BRIGHT, 10),
    Picture("styles/garden-zen", temperate_gardens.build_zen, DAY, 10),
    Picture("styles/garden-tropical", warm_climate_gardens.build_tropical, DAY, 10),
    Picture("styles/garden-desert", warm_climate_gardens.build_desert, BRIGHT, 10),
]
