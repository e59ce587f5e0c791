from structlog.processors import JSONRenderer

from remaison.auth.mailer import SmtpMailer, SmtpSettings
from remaison.flags.service import DEFAULT_FLAG_VALUES
from remaison.generation.http_image_model import HttpImageModel
from remaison.generation.image_model_settings import ImageModelSettings
from remaison.logs import configure_logging
from remaison.services import Services, create_services
from remaison.settings import Settings


def create_production_services() -> Services:
    """Raises a ValidationError that names each missing setting."""
    configure_logging(JSONRenderer())
    return create_services(
        Settings(),
        mailer=SmtpMailer(SmtpSettings()),
        image_model=HttpImageModel(ImageModelSettings()),
        flag_defaults=DEFAULT_FLAG_VALUES,
    )
