from uuid import UUID

import numpy as np
import pytest
from PIL import Image
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from dev.state import DevState
from dev.tint_image_model import TintBehavior
from remaison.generation.image_model import ContentRefusedError, ImageModelError, ImageModelTimeoutError
from remaison.generation.task import generate_design
from tests.support.api_user import OPTIONS_BY_TOOL, ApiUser
from tests.support.images import PHOTO_SIZE


@pytest.mark.parametrize("tool", OPTIONS_BY_TOOL)
def test_each_tool_produces_a_result_of_the_photo_size(user, services, tool):
    design = user.generate_design(services, user.build_request(tool))

    assert design["status"] == "succeeded"
    assert user.download_image(design["resultKey"]).size == PHOTO_SIZE


@pytest.mark.parametrize("tool", ["paint", "replace"])
def test_masked_tool_changes_only_pixels_inside_the_mask(user, services, tool):
    design = user.generate_design(services, user.build_request(tool))

    result, photo, mask = (
        np.asarray(user.download_image(design[name])) for name in ("resultKey", "sourcePhotoKey", "maskKey")
    )
    is_changed = (result != photo).any(axis=2)
    assert not is_changed[~mask].any()
    assert is_changed[mask].mean() > 0.9


def test_paint_does_not_call_the_image_model(user, services):
    user.generate_design(services, user.build_request("paint"))

    assert services.image_model.requests == []


def test_result_of_another_size_is_restored_to_the_photo_size(user, services):
    services.image_model.result = Image.new("RGB", (256, 256))

    design = user.generate_design(services)

    assert user.download_image(design["resultKey"]).size == PHOTO_SIZE


def test_design_is_running_while_the_model_works(user, services):
    design = user.create_design()
    statuses = []
    services.image_model.on_edit = lambda request: statuses.append(user.get_design(design)["status"])

    services.queue.run_all(services)

    assert [design["status"], *statuses] == ["queued", "running"]


@pytest.mark.parametrize("end_design", [ApiUser.cancel_design, ApiUser.delete_design])
def test_edit_is_canceled_once_its_design_has_ended(user, services, end_design):
    design = user.create_design()
    canceled_states = []

    def end_design_during_edit(request):
        canceled_states.append(request.is_canceled())
        end_design(user, design)
        canceled_states.append(request.is_canceled())

    services.image_model.on_edit = end_design_during_edit

    services.queue.run_all(services)

    assert canceled_states == [False, True]


def test_database_outage_does_not_cancel_an_edit(user, services, monkeypatch):
    def raise_outage(*arguments):
        raise OperationalError(None, None, ConnectionError())

    def poll_during_outage(request):
        with monkeypatch.context() as patch:
            patch.setattr(Session, "scalar", raise_outage)
            assert not request.is_canceled()

    services.image_model.on_edit = poll_during_outage

    assert user.generate_design(services)["status"] == "succeeded"


@pytest.mark.parametrize(
    ("error", "error_code"),
    [
        (ImageModelError(), "model_error"),
        (ImageModelTimeoutError(), "timeout"),
        (ContentRefusedError(), "content_refused"),
        (ZeroDivisionError(), "model_error"),
    ],
)
def test_model_exception_fails_the_design_with_its_error_code(user, services, error, error_code):
    services.image_model.error = error

    design = user.generate_design(services)

    assert (design["status"], design["errorCode"], design["resultKey"]) == ("failed", error_code, None)


def test_refused_replacement_text_never_reaches_the_model(user, services):
    design = user.generate_design(services, user.build_request("replace", replacementText="a nude woman"))

    assert (design["errorCode"], services.image_model.requests) == ("content_refused", [])


def test_failed_write_fails_the_design_with_storage_error(user, services):
    DevState(services.settings).set_tint_behavior(TintBehavior(error_code="storage_error"))

    assert user.generate_design(services)["errorCode"] == "storage_error"


def test_repeated_message_does_not_run_the_model_again(user, services):
    design = user.generate_design(services)

    generate_design(services, UUID(design["id"]))

    assert len(services.image_model.requests) == 1
    assert user.get_design(design) == design
