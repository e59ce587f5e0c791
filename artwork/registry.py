"""Every picture that `python -m artwork` can render."""

from artwork.scenes import interior, paint

PICTURES = [
    *interior.PICTURES,
    *paint.PICTURES,
]
