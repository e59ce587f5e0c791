"""Selects the surface at a point of a photo; see docs/paint.md."""
