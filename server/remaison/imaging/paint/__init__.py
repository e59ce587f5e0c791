"""Repaints a marked surface under the light of its photo; see docs/paint.md."""
