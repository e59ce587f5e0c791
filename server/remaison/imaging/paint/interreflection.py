"""Models light that leaves the painted surface and returns to it through the room.

If a share `feedback` of the reflected light returns, the surface receives
`direct / (1 - feedback * albedo)`: the sum of all bounces. This is why a room with four dark walls
is darker, and one with four yellow walls more yellow, than the paint sample.
"""

import numpy as np

from remaison.imaging.arrays import BoolArray, FloatArray

ACCENT_WALL_FEEDBACK = 0.25
ALL_WALLS_FEEDBACK = 0.6
# Floor, furniture and windows absorb light even between perfectly white walls.
MAX_RETURNED_SHARE = 0.75
TYPICAL_WALL_COVERAGE = 0.25
# A mask that reaches both sides of the photo suggests that the walls out of view are painted too.
WIDTH_SHARE_RANGE = (0.88, 0.99)
ALL_WALLS_PROBABILITY_RANGE = (0.05, 0.85)
SUN_DILUTION = 0.7


def compute_bounce_gain(albedo: FloatArray, feedback: FloatArray | float) -> FloatArray:
    return np.asarray(1 / (1 - np.minimum(feedback * albedo, MAX_RETURNED_SHARE)))


def compute_local_feedback(feedback: float, shading: FloatArray) -> FloatArray:
    """Bounced light is most of the light in a shadow and little of it in a sun patch."""
    return feedback * (1 + SUN_DILUTION) / (1 + SUN_DILUTION * shading)


def list_feedback_hypotheses(cells: BoolArray) -> tuple[FloatArray, FloatArray]:
    """Return (feedback values, prior probabilities) for one painted wall and for all walls."""
    size_factor = min(1.0, float(cells.mean()) / TYPICAL_WALL_COVERAGE)
    columns = np.flatnonzero(cells.any(axis=0))
    width_share = (columns[-1] - columns[0] + 1) / cells.shape[1]
    all_walls_probability = np.interp(width_share, WIDTH_SHARE_RANGE, ALL_WALLS_PROBABILITY_RANGE)
    return (
        size_factor * np.array([ACCENT_WALL_FEEDBACK, ALL_WALLS_FEEDBACK], np.float32),
        np.array([1 - all_walls_probability, all_walls_probability], np.float32),
    )
