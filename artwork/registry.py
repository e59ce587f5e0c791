"""Every picture that `python -m artwork` can render."""

from artwork.outdoor import pictures as outdoor
from artwork.scenes import furnish, interior, paint, replace
from artwork.scenes.styles import classic, contemporary

PICTURES = [
    *outdoor.PICTURES,
    *interior.PICTURES,
    *furnish.PICTURES,
    *paint.PICTURES,
    *replace.PICTURES,
    *contemporary.PICTURES,
    *classic.PICTURES,
]
