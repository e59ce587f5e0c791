"""Models light that leaves the painted surface and returns to it through the room.

If a share `feedback` of the reflected light returns, the surface receives
`direct / (1 - feedback * albedo)`: the sum of all bounces. This is why a room with four dark walls
is darker, and one with four yellow walls more yellow, than the paint sample.
"""

import numpy as np

from remaison.imaging.arrays import BoolArray, FloatArray

ACCENT_WALL_FEEDBACK = 0.22
ALL_WALLS_FEEDBACK = 0.55
TYPICAL_WALL_COVERAGE = 0.25
# Share of the photo's columns above which the other walls are probably painted too.
ALL_WALLS_COLUMN_SHARE = 0.93


def compute_bounce_gain(albedo: FloatArray, feedback: FloatArray | float) -> FloatArray:
    return 1 / (1 - feedback * albedo)


def compute_local_feedback(feedback: float, shading: FloatArray) -> FloatArray:
    """Bounced light is most of the light in a shadow and little of it in a sun patch."""
    return feedback * 1.5 / (1 + 0.5 * shading)


def list_feedback_hypotheses(cells: BoolArray) -> tuple[FloatArray, FloatArray]:
    """Returns (feedback values, prior probabilities) for one painted wall and for all walls."""
    size_factor = min(1.0, float(cells.mean()) / TYPICAL_WALL_COVERAGE)
    column_share = float(cells.any(axis=0).mean())
    all_walls_probability = np.interp(
        column_share, [ALL_WALLS_COLUMN_SHARE - 0.08, ALL_WALLS_COLUMN_SHARE + 0.05], [0.1, 0.75]
    )
    return (
        size_factor * np.array([ACCENT_WALL_FEEDBACK, ALL_WALLS_FEEDBACK], np.float32),
        np.array([1 - all_walls_probability, all_walls_probability], np.float32),
    )
