"""Every picture that `python -m artwork` can render."""

from artwork.rendering.picture import Picture

PICTURES: list[Picture] = []
