import hmac

from remaison.settings import Settings


def compute_keyed_hash(settings: Settings, value: str) -> str:
    """Hash with the secret key, so that a database dump cannot be searched for short values such as codes."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), value.encode(), "sha256").hex()
