from pydantic import Field, FilePath, HttpUrl
from pydantic_settings import BaseSettings, SettingsConfigDict

from remaison.subscriptions.models import Plan


class StoreSettings(BaseSettings):
    weekly_product_id: str = "pro_weekly"
    yearly_product_id: str = "pro_yearly"
    # A sync makes up to three calls, and the app's request times out after 15 s.
    timeout_seconds: float = Field(default=4, gt=0)

    @property
    def product_ids(self) -> dict[Plan, str]:
        return {Plan.WEEKLY: self.weekly_product_id, Plan.YEARLY: self.yearly_product_id}

    @property
    def plans(self) -> dict[str | None, Plan]:
        return {product_id: plan for plan, product_id in self.product_ids.items()}


class AppStoreSettings(StoreSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    bundle_id: str
    app_apple_id: int
    issuer_id: str
    key_id: str
    private_key_file: FilePath
    root_certificate_file: FilePath
    production_url: HttpUrl
    sandbox_url: HttpUrl


class GooglePlaySettings(StoreSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_PLAY_")

    package_name: str
    service_account_file: FilePath
    api_url: HttpUrl
