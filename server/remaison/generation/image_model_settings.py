from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class ImageModelSettings(BaseSettings):
    """How to call the operator's model server. docs/image-models.md has the values for each server."""

    model_config = SettingsConfigDict(env_prefix="IMAGE_MODEL_", hide_input_in_errors=True)

    url: HttpUrl
    name: str = ""
    api_key: SecretStr | None = None
    mask_field: str = "mask"
    seed_in_prompt: bool = False
    pixel_count: int = Field(default=1024 * 1024, ge=256 * 256)
    extra_fields: dict[str, str | int | float] = {}
