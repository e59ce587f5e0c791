"""Writes server/openapi.json: `python -m remaison.export_openapi`."""

import json
from pathlib import Path
from typing import Any

from pydantic.json_schema import models_json_schema

from remaison.app import create_app_without_services
from remaison.events.schemas import AuthenticationMessage, DesignMessage, ReadyMessage

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def build_openapi_document() -> dict[str, Any]:
    document = create_app_without_services().openapi()
    # OpenAPI cannot describe a WebSocket route, but the app needs the types of its messages.
    _, message_schemas = models_json_schema(
        [(model, "serialization") for model in (AuthenticationMessage, ReadyMessage, DesignMessage)],
        ref_template="#/components/schemas/{model}",
    )
    schemas = message_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
