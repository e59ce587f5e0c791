"""Every picture that `python -m artwork` can render."""

from artwork.scenes import furnish, interior, paint, replace
from artwork.scenes.styles import classic, contemporary

PICTURES = [
    *interior.PICTURES,
    *furnish.PICTURES,
    *paint.PICTURES,
    *replace.PICTURES,
    *contemporary.PICTURES,
    *classic.PICTURES,
]
