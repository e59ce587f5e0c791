"""The files by which iOS and Android let the app use this domain's passkeys."""

from fastapi import APIRouter

from remaison.dependencies import ServicesDependency

ANDROID_RELATIONS = ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"]

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
def get_apple_association(services: ServicesDependency) -> dict[str, object]:
    return {"webcredentials": {"apps": [services.passkey_settings.apple_app_id]}}


@router.get("/assetlinks.json")
def get_android_asset_links(services: ServicesDependency) -> list[dict[str, object]]:
    target = {
        "namespace": "android_app",
        "package_name": services.passkey_settings.android_package_name,
        "sha256_cert_fingerprints": services.passkey_settings.android_fingerprints,
    }
    return [{"relation": ANDROID_RELATIONS, "target": target}]
