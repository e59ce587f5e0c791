import sys

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """All that migrations and operator commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    """Read from the environment variables of the same names, which docs/deployment.md describes."""

    redis_url: str = Field(pattern=r"^rediss?://")
    redis_key_prefix: str = "remaison:"
    redis_timeout_seconds: float = Field(default=2, gt=0)
    storage_url: str = Field(default=".data/files", min_length=1)
    secret_key: SecretStr = Field(min_length=32)

    design_timeout_seconds: float = Field(default=120, gt=0)
    recovery_interval_seconds: float = Field(default=10, gt=0)
    model_concurrency: int = Field(default=1, ge=1)
    paint_concurrency: int = Field(default=2, ge=1)

    api_host: str = "127.0.0.1"
    api_port: int = 8000
    api_process_count: int = Field(default=1, ge=1)
    trusted_proxies: str = ""


def require_settings(*settings_types: type[BaseSettings]) -> None:
    """Exit with one line for each environment variable that is missing or invalid."""
    messages = []
    for settings_type in settings_types:
        prefix = settings_type.model_config["env_prefix"]
        try:
            settings_type()
        except ValidationError as error:
            for detail in error.errors():
                variable = prefix + "".join(map(str, detail["loc"][:1]))
                messages.append(f"{variable.upper()}: {detail['msg']}")
    if messages:
        sys.exit("\n".join(messages))
