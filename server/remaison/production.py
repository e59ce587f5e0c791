from structlog.processors import JSONRenderer

from remaison.auth.mailer import SmtpMailer, SmtpSettings
from remaison.flags.service import DEFAULT_FLAG_VALUES
from remaison.generation.http_image_model import HttpImageModel
from remaison.generation.image_model_settings import ImageModelSettings
from remaison.legal.settings import OperatorSettings
from remaison.logs import configure_logging
from remaison.passkeys.settings import PasskeySettings
from remaison.services import Services, create_services
from remaison.settings import Settings, require_settings
from remaison.subscriptions.stores.app_store import AppStore
from remaison.subscriptions.stores.google_play import GooglePlay
from remaison.subscriptions.stores.settings import AppStoreSettings, GooglePlaySettings
from remaison.subscriptions.stores.verifier import StoreVerifiers


def create_production_services() -> Services:
    require_settings(
        Settings,
        SmtpSettings,
        ImageModelSettings,
        AppStoreSettings,
        GooglePlaySettings,
        PasskeySettings,
        OperatorSettings,
    )
    configure_logging(JSONRenderer())
    return create_services(
        Settings(),
        mailer=SmtpMailer(SmtpSettings()),
        image_model=HttpImageModel(ImageModelSettings()),
        flag_defaults=DEFAULT_FLAG_VALUES,
        stores=StoreVerifiers(app_store=AppStore(AppStoreSettings()), google_play=GooglePlay(GooglePlaySettings())),
        passkey_settings=PasskeySettings(),
        operator=OperatorSettings(),
    )
