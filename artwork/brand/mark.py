"""Outline of the mark: a letter R with a pitched roof and an arched window as its counter.

Coordinates span 0 to `MARK_HEIGHT` on both axes, with y pointing down.
"""

import math

Point = tuple[float, float]

MARK_HEIGHT = 100
CURVE_SEGMENT_COUNT = 48

# Each corner is (x, y, distance from the corner at which its curve starts).
LETTER_CORNERS = (
    (10, 100, 3),
    (10, 31, 6),
    (49, -2, 7),
    (88, 31, 6),
    (88, 63, 18),
    (69, 70, 1),
    (93, 100, 3),
    (64, 100, 3),
    (44, 74, 1.5),
    (34, 74, 1.5),
    (34, 100, 3),
)
WINDOW_CENTER = (49, 39)
WINDOW_RADIUS = 12.5
WINDOW_SILL_Y = 55


def compute_point_toward(start: Point, end: Point, distance: float) -> Point:
    fraction = distance / math.dist(start, end)
    return (start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction)


def sample_quadratic_curve(start: Point, control: Point, end: Point) -> list[Point]:
    fractions = (index / CURVE_SEGMENT_COUNT for index in range(CURVE_SEGMENT_COUNT + 1))
    return [
        (
            (1 - t) ** 2 * start[0] + 2 * t * (1 - t) * control[0] + t**2 * end[0],
            (1 - t) ** 2 * start[1] + 2 * t * (1 - t) * control[1] + t**2 * end[1],
        )
        for t in fractions
    ]


def compute_letter_outline() -> list[Point]:
    outline: list[Point] = []
    for index, (x, y, distance) in enumerate(LETTER_CORNERS):
        previous_corner = LETTER_CORNERS[index - 1][:2]
        next_corner = LETTER_CORNERS[(index + 1) % len(LETTER_CORNERS)][:2]
        start = compute_point_toward((x, y), previous_corner, distance)
        end = compute_point_toward((x, y), next_corner, distance)
        outline += sample_quadratic_curve(start, (x, y), end)
    return outline


def compute_window_outline() -> list[Point]:
    x, y = WINDOW_CENTER
    angles = (math.pi * index / CURVE_SEGMENT_COUNT for index in range(CURVE_SEGMENT_COUNT + 1))
    arch = [(x + WINDOW_RADIUS * math.cos(angle), y - WINDOW_RADIUS * math.sin(angle)) for angle in angles]
    return [*arch, (x - WINDOW_RADIUS, WINDOW_SILL_Y), (x + WINDOW_RADIUS, WINDOW_SILL_Y)]
