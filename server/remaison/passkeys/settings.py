from typing import Annotated

from pydantic import Field, StringConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict
from webauthn.helpers import bytes_to_base64url

Fingerprint = Annotated[str, StringConstraints(pattern=r"^[0-9A-Fa-f]{2}(:[0-9A-Fa-f]{2}){31}$", to_upper=True)]


class PasskeySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="PASSKEY_")

    rp_id: str = Field(pattern=r"^[a-z0-9.-]+$")
    # <team id>.<bundle id>
    apple_app_id: str = Field(pattern=r"^[A-Z0-9]{10}\..+$")
    android_package_name: str
    # SHA-256 fingerprints of the Android app's signing certificates.
    android_fingerprints: list[Fingerprint] = Field(min_length=1)

    @property
    def origins(self) -> list[str]:
        """The origins that iOS and Android put in a ceremony's client data."""
        key_hashes = [bytes.fromhex(fingerprint.replace(":", "")) for fingerprint in self.android_fingerprints]
        android_origins = [f"android:apk-key-hash:{bytes_to_base64url(key_hash)}" for key_hash in key_hashes]
        return [f"https://{self.rp_id}", *android_origins]
