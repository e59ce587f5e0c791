"""Rooms rendered with several wall paints: the ground truth of the Paint benchmark."""
