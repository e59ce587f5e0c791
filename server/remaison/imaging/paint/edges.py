"""Blends the pixels at the mask's edge, which show both the surface and an object before it."""

import cv2
import numpy as np

from remaison.imaging.arrays import BoolArray, ByteArray, FloatArray, IndexArray

# Below this distance between surface and object, in code values, color cannot tell them apart.
MIN_CONTRAST = 14.0


def blend_edge(
    photo: ByteArray,
    old_surface: ByteArray,
    new_surface: ByteArray,
    mask: BoolArray,
    edge_indices: IndexArray,
    edge_width: int,
) -> ByteArray:
    """Returns the new colors of the pixels at the flat edge_indices.

    Solves pixel = alpha * old_surface + (1 - alpha) * object for alpha, then replaces only the
    surface's share. A leaf's outline thus keeps its green and loses the old wall's color.
    """

    def gather(image: ByteArray) -> FloatArray:
        return image.reshape(mask.size, -1).take(edge_indices, axis=0).astype(np.float32)

    pixels, old_colors = gather(photo), gather(old_surface)
    unmarked = (~mask).view(np.uint8)
    window = (2 * edge_width + 5, 2 * edge_width + 5)
    object_sums = cv2.boxFilter(cv2.copyTo(photo, unmarked), cv2.CV_16U, window, normalize=False)
    object_counts = cv2.boxFilter(unmarked, -1, window, normalize=False)
    object_colors = gather(object_sums) / gather(object_counts)

    # Where color gives no evidence, the mask's smoothed outline removes its stair steps.
    unmarked_share = gather(cv2.boxFilter(unmarked, -1, (3, 3), normalize=False)) / 9
    outline_alpha = 1 - unmarked_share

    contrast = old_colors - object_colors
    projection = ((pixels - object_colors) * contrast).sum(axis=1, keepdims=True)
    squared_contrast = (contrast * contrast).sum(axis=1, keepdims=True)
    alpha = (projection + MIN_CONTRAST**2 * outline_alpha) / (squared_contrast + MIN_CONTRAST**2)
    alpha = np.clip(alpha, 0, 1)

    residual = pixels - (object_colors + alpha * contrast)
    blended = alpha * gather(new_surface) + (1 - alpha) * (object_colors + residual)
    return np.asarray(np.clip(np.rint(blended), 0, 255).astype(np.uint8))
