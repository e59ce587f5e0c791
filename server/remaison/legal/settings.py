from pydantic import EmailStr, Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class OperatorSettings(BaseSettings):
    """Who runs this deployment, as the legal pages name them."""

    model_config = SettingsConfigDict(env_prefix="OPERATOR_")

    name: str = Field(min_length=1)
    contact_email: EmailStr
