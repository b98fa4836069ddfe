"""Writes backend/openapi.json: `python -m pawcours.export_openapi`."""

import json
from pathlib import Path
from typing import Any

from pawcours.application import create_api
from pawcours.schemas.events import EventsAuthMessage, ServerEvent

OPENAPI_FILE = Path(__file__).parent.parent / "openapi.json"


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    # OpenAPI has no WebSocket operations, but the app's types include the messages.
    for model in (EventsAuthMessage, ServerEvent):
        document["components"]["schemas"][model.__name__] = model.model_json_schema()
    return document


if __name__ == "__main__":
    OPENAPI_FILE.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
