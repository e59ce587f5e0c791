"""The worker's job: takes one design from queued to a final status."""

from uuid import UUID

import structlog
from PIL import Image
from sqlalchemy import exists, select
from sqlalchemy.exc import SQLAlchemyError

from remaison.clock import get_current_time
from remaison.designs import transitions
from remaison.designs.models import IS_ACTIVE, Design, DesignErrorCode
from remaison.designs.options import DesignOptions, Tool
from remaison.errors import StorageError, UnauthorizedError
from remaison.files.service import read_file, store_files
from remaison.generation.image_model import ContentRefusedError, EditCanceledError, EditRequest, ImageModelTimeoutError
from remaison.generation.instructions import build_instruction
from remaison.imaging.compositing import composite_masked, restore_size
from remaison.imaging.encoding import decode_image, encode_jpeg, encode_photo_png, encode_thumbnail
from remaison.imaging.masks import decode_mask
from remaison.services import Services

logger = structlog.get_logger()


class DesignEndedError(Exception):
    """The design was canceled, deleted or timed out while it was running."""


def generate_design(services: Services, design_id: UUID) -> None:
    """Does nothing unless the design is queued, so a repeated message is harmless."""
    design = transitions.start_design(services, design_id)
    if design is not None:
        run_started_design(services, design)


def run_started_design(services: Services, design: Design) -> None:
    try:
        _store_result(services, design, _edit_photo(services, design))
    except (DesignEndedError, EditCanceledError, UnauthorizedError):
        logger.info("result_discarded")
    except Exception as error:
        logger.warning("generation_failed", exc_info=True)
        transitions.fail_design(services, design.id, _get_error_code(error))
    else:
        return
    transitions.expire_overdue_designs(services, Design.id == design.id)


def _edit_photo(services: Services, design: Design) -> Image.Image:
    options = DesignOptions.model_validate(design.options)
    instruction = build_instruction(design.tool, options)
    photo = decode_image(read_file(services, design.source_photo_key))
    mask = decode_mask(read_file(services, design.mask_key), photo.size) if design.mask_key else None
    model = services.paint_model if design.tool == Tool.PAINT else services.image_model
    edited_photo = model.edit_photo(
        EditRequest(
            tool=design.tool,
            photo=photo,
            instruction=instruction,
            options=options,
            mask=mask,
            timeout_seconds=(design.deadline_at - get_current_time()).total_seconds(),
            is_canceled=lambda: _has_design_ended(services, design.id),
        )
    )
    return restore_size(edited_photo, photo.size) if mask is None else composite_masked(photo, edited_photo, mask)


def _has_design_ended(services: Services, design_id: UUID) -> bool:
    try:
        with services.database() as session:
            return not session.scalar(select(exists().where(Design.id == design_id, IS_ACTIVE)))
    except SQLAlchemyError:
        # PostgreSQL may be available again by the time the model responds.
        return False


def _store_result(services: Services, design: Design, result: Image.Image) -> None:
    # JPEG would change pixels outside the mask.
    suffix, encode_result = (".png", encode_photo_png) if design.mask_key else (".jpg", encode_jpeg)
    result_key, thumbnail_key = f"result-{design.id}{suffix}", f"result-{design.id}-thumbnail.jpg"
    contents_by_key = {result_key: encode_result(result), thumbnail_key: encode_thumbnail(result)}
    with store_files(services, design.user_id, contents_by_key) as session:
        succeeded_design = transitions.mark_design_succeeded(session, design.id, result_key, thumbnail_key)
        if succeeded_design is None:
            raise DesignEndedError
    transitions.announce_status(services, succeeded_design)


def _get_error_code(error: Exception) -> DesignErrorCode:
    match error:
        case ContentRefusedError():
            return DesignErrorCode.CONTENT_REFUSED
        case ImageModelTimeoutError():
            return DesignErrorCode.TIMEOUT
        case StorageError() | SQLAlchemyError():
            return DesignErrorCode.STORAGE_ERROR
        case _:
            return DesignErrorCode.MODEL_ERROR
