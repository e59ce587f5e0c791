"""What the dev API and the dev workers share, kept in Redis."""

from dev.tint_image_model import TintBehavior
from remaison.auth.mailer import CODE_LIFETIME_MINUTES
from remaison.services import create_redis_client
from remaison.settings import Settings


class DevState:
    def __init__(self, settings: Settings) -> None:
        self._redis = create_redis_client(settings)
        self._key_prefix = f"{settings.redis_key_prefix}dev:"

    def get_tint_behavior(self) -> TintBehavior:
        return TintBehavior.model_validate_json(self._redis.get(f"{self._key_prefix}model") or "{}")

    def set_tint_behavior(self, behavior: TintBehavior) -> None:
        self._redis.set(f"{self._key_prefix}model", behavior.model_dump_json())

    def get_code(self, email: str) -> str | None:
        code = self._redis.get(f"{self._key_prefix}code:{email}")
        return code.decode() if isinstance(code, bytes) else None

    def set_code(self, email: str, code: str) -> None:
        self._redis.set(f"{self._key_prefix}code:{email}", code, ex=CODE_LIFETIME_MINUTES * 60)
