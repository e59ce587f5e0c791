"""Blends the pixels at the mask's edge, which show both the surface and an object before it."""

import cv2
import numpy as np

from remaison.imaging.arrays import BoolArray, ByteArray, FloatArray, IndexArray

# Below this distance between surface and object, in code values, color cannot tell them apart.
MIN_CONTRAST = 30.0
MIN_OUTLINE_ALPHA = 0.15
LONG_SIDE_PER_EDGE_PIXEL = 400


def choose_edge_width(photo: ByteArray) -> int:
    """Return how many pixels inside a mask can show an object. Selection overlaps objects more on a large photo."""
    return max(2, round(max(photo.shape) / LONG_SIDE_PER_EDGE_PIXEL))


def blend_edge(
    photo: ByteArray,
    painted: ByteArray,
    mask: BoolArray,
    edge_indices: IndexArray,
    old_colors: ByteArray,
    edge_width: int,
) -> ByteArray:
    """Return the new colors of the pixels at the flat `edge_indices`.

    Solves pixel = alpha * old color + (1 - alpha) * object color for alpha, then replaces only the surface's share.
    A leaf's outline thus keeps its green and loses the old wall's color.
    """

    def gather_pixels(image: ByteArray) -> FloatArray:
        return image.reshape(mask.size, -1).take(edge_indices, axis=0).astype(np.float32)

    unmarked = (~mask).view(np.uint8)
    window = (2 * edge_width + 3, 2 * edge_width + 3)
    object_sums = cv2.boxFilter(cv2.copyTo(photo, unmarked), cv2.CV_16U, window, normalize=False)
    object_colors = gather_pixels(object_sums) / gather_pixels(cv2.boxFilter(unmarked, -1, window, normalize=False))
    # Where color gives no evidence, the mask's smoothed outline removes its stair steps.
    outline_alpha = np.maximum(
        1 - 2 * gather_pixels(cv2.boxFilter(unmarked, -1, (3, 3), normalize=False)) / 9, MIN_OUTLINE_ALPHA
    )

    pixels, contrast = gather_pixels(photo), old_colors - object_colors
    projection = np.einsum("pc,pc->p", pixels - object_colors, contrast)[:, None]
    squared_contrast = np.einsum("pc,pc->p", contrast, contrast)[:, None]
    alpha = np.clip((projection + MIN_CONTRAST**2 * outline_alpha) / (squared_contrast + MIN_CONTRAST**2), 0, 1)

    blended = alpha * gather_pixels(painted) + (1 - alpha) * (pixels - alpha * contrast)
    return np.asarray(np.clip(np.rint(blended), 0, 255), np.uint8)
