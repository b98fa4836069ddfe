from starlette.datastructures import Headers
from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pawcours.errors import ApiError
from pawcours.limits import MAX_REQUEST_BYTES, MAX_THUMBNAIL_BYTES
from pawcours.schemas.errors import ErrorCode


class BodyLimitMiddleware:
    """Refuses an oversized body with an ErrorResponse, where Starlette's limit sends plain text.

    A route starts only after its body has arrived, so a slow upload holds no database connection.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        try:
            body = await read_limited_body(scope, receive)
        except ClientDisconnect:
            return
        except ApiError as error:
            await error.build_response()(scope, receive, send)
            return

        buffered_messages: list[Message] = [{"type": "http.request", "body": body}]

        async def receive_buffered() -> Message:
            return buffered_messages.pop() if buffered_messages else await receive()

        await self.app(scope, receive_buffered, send)


async def read_limited_body(scope: Scope, receive: Receive) -> bytes:
    limit = MAX_THUMBNAIL_BYTES if scope["path"].endswith("/thumbnail") else MAX_REQUEST_BYTES
    validate_size(int(Headers(scope=scope).get("content-length", 0)), limit)
    body = bytearray()
    # A chunked request has no Content-Length.
    async for chunk in Request(scope, receive).stream():
        body += chunk
        validate_size(len(body), limit)
    return bytes(body)


def validate_size(byte_count: int, limit: int) -> None:
    if byte_count > limit:
        message = f"request body must be at most {limit} bytes"
        raise ApiError(ErrorCode.REQUEST_TOO_LARGE, message, limit=limit)
