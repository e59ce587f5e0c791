from pathlib import Path

from pydantic import Field, SecretStr

from remaison.legal.settings import OperatorSettings
from remaison.passkeys.settings import Fingerprint, PasskeySettings
from remaison.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    database_url: str = "postgresql://127.0.0.1:5432/remaison_dev"
    database_pool_size: int = 5
    redis_url: str = "redis://127.0.0.1:6379"
    redis_key_prefix: str = "remaison-dev:"
    storage_url: str = str(SERVER_DIRECTORY / ".data" / "files")
    secret_key: SecretStr = SecretStr("dev-secret-key-that-protects-nothing")
    # The tint model serves any number of requests at once, and a canceled slow design must not delay the next.
    model_concurrency: int = Field(default=4, ge=1)
    paint_concurrency: int = Field(default=1, ge=1)


class DevPasskeySettings(PasskeySettings):
    """Passkeys work in the browser preview. A phone needs a real domain in these settings."""

    rp_id: str = "localhost"
    apple_app_id: str = "0000000000.com.example.remaison"
    android_package_name: str = "com.example.remaison"
    android_fingerprints: list[Fingerprint] = Field(default=[":".join(["00"] * 32)])

    @property
    def origins(self) -> list[str]:
        return [*super().origins, "http://localhost:8081"]


class DevOperatorSettings(OperatorSettings):
    name: str = "the Remaison team"
    contact_email: str = "support@example.com"
