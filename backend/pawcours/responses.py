from typing import Any

from fastapi import Response

PNG_CONTENT: dict[str, Any] = {
    "content": {"image/png": {"schema": {"type": "string", "format": "binary"}}}
}


class RawJsonResponse(Response):
    """A response whose content is already serialised, which FastAPI does not validate again."""

    media_type = "application/json"
