"""Separates the ceiling from a wall that it has merged with through a gap in the cornice."""

import cv2
import numpy as np

from remaison.imaging.arrays import IndexArray, erode_mask, find_cells_above, get_size, upsample_mask
from remaison.imaging.selection.region_graph import sample_cells

GAP_RADIUS_CELLS = 3
MIN_OVERHEAD_SHARE = 0.5


def separate_ceiling(labels: IndexArray) -> IndexArray:
    """Split the top row's main region at its narrow passages, and relabel the top part if it lies above the rest."""
    region = labels == np.bincount(labels[0]).argmax()
    cores = erode_mask(sample_cells(region), GAP_RADIUS_CELLS)
    if not cores[0].any():
        return labels
    _, parts = cv2.distanceTransformWithLabels((~cores).view(np.uint8), cv2.DIST_L2, 3, labelType=cv2.DIST_LABEL_CCOMP)
    top_part = parts == np.bincount(np.asarray(parts[0][cores[0]], np.intp)).argmax()
    if find_cells_above(cores & ~top_part)[cores & top_part].mean() < MIN_OVERHEAD_SHARE:
        return labels
    return np.where(region & upsample_mask(top_part, get_size(labels)), labels.max() + 1, labels)
