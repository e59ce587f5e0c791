"""Imports every table, so that `metadata` is complete for Alembic."""

from remaison.auth import models as auth_models
from remaison.database import Model
from remaison.designs import models as design_models
from remaison.files import models as file_models
from remaison.flags import models as flag_models
from remaison.passkeys import models as passkey_models
from remaison.photos import models as photo_models
from remaison.rate_limits import models as rate_limit_models
from remaison.subscriptions import models as subscription_models

__all__ = [
    "auth_models",
    "design_models",
    "file_models",
    "flag_models",
    "metadata",
    "passkey_models",
    "photo_models",
    "rate_limit_models",
    "subscription_models",
]

metadata = Model.metadata
