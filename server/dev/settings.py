from pathlib import Path

from pydantic import Field, SecretStr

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
