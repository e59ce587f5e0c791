"""Gives the PRO test login three Paint designs, so that Recents starts with real results."""

from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import exists, select

from dev.paint_examples import PAINT_EXAMPLES
from remaison.designs.creation import create_design
from remaison.designs.models import Design
from remaison.designs.options import Tool
from remaison.designs.schemas import DesignRequest
from remaison.generation.task import generate_design
from remaison.imaging.masks import encode_mask
from remaison.photos.masks import create_mask
from remaison.photos.service import get_or_create_example_photo
from remaison.services import Services

PRO_EMAIL = "pro@example.com"


@dataclass(frozen=True)
class InlineQueue:
    """Runs each design in this process, so that it has succeeded when the login returns."""

    services: Services

    def enqueue(self, design: Design) -> None:
        generate_design(self.services, design.id)


def create_sample_designs(services: Services, user_id: UUID) -> None:
    """Does nothing if the user has a design."""
    with services.database() as session:
        if session.scalar(select(exists().where(Design.user_id == user_id))):
            return
    inline_services = replace(services, queue=InlineQueue(services))
    for example in PAINT_EXAMPLES:
        photo = get_or_create_example_photo(services, user_id, example.key)
        mask = create_mask(services, user_id, photo.id, encode_mask(example.load_mask()))
        request = DesignRequest(
            tool=Tool.PAINT, source_photo_id=photo.id, mask_id=mask.id, options=example.build_options()
        )
        create_design(inline_services, user_id, request)
