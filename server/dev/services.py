import os
from dataclasses import replace

from structlog.dev import ConsoleRenderer

from dev.failing_storage import FailingResultStorage
from dev.fake_store import FAKE_STORES
from dev.log_mailer import LogMailer
from dev.settings import DevOperatorSettings, DevPasskeySettings, DevSettings
from dev.state import DevState
from dev.tint_image_model import TintImageModel
from remaison.flags.service import DEFAULT_FLAG_VALUES, Flag
from remaison.generation.http_image_model import HttpImageModel
from remaison.generation.image_model import ImageModel
from remaison.generation.image_model_settings import ImageModelSettings
from remaison.logs import configure_logging
from remaison.services import Services, create_services
from remaison.settings import Settings

# Browser tests request all their codes from one address.
DEV_FLAG_VALUES = {**DEFAULT_FLAG_VALUES, Flag.CODE_LIMIT_PER_CLIENT: 100_000}


def create_dev_services(settings: Settings, *, image_model: ImageModel | None = None) -> Services:
    """Build the services with the stand-ins. `image_model` defaults to the tint model."""
    state = DevState(settings)
    services = create_services(
        settings,
        mailer=LogMailer(state),
        image_model=image_model or TintImageModel(state.get_tint_behavior),
        flag_defaults=DEV_FLAG_VALUES,
        stores=FAKE_STORES,
        passkey_settings=DevPasskeySettings(),
        operator=DevOperatorSettings(),
    )
    return replace(services, storage=FailingResultStorage(services.storage, state))


def create_dev_services_from_environment() -> Services:
    configure_logging(ConsoleRenderer(colors=False))
    image_model = HttpImageModel(ImageModelSettings()) if os.environ.get("IMAGE_MODEL_URL") else None
    return create_dev_services(DevSettings(), image_model=image_model)
