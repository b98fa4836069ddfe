"""The WebSocket that tells a user's devices when to pull."""

import asyncio
import time
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from pawcours.routes.dependencies import AppContext, Context
from pawcours.schemas.events import EventsAuthMessage, ServerEvent
from pawcours.services import access_tokens
from pawcours.services.access_tokens import AccessClaims, InvalidTokenError
from pawcours.services.notifications import Channel

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
INVALID_TOKEN_CLOSE_CODE = 4401


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            claims = access_tokens.decode_access_token(
                context.settings, await receive_token(websocket)
            )
            await send_events_until_disconnect(websocket, context, claims)
        except (InvalidTokenError, ValidationError, TimeoutError):
            await websocket.close(INVALID_TOKEN_CLOSE_CODE)
        except SQLAlchemyError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_text(websocket: WebSocket) -> str:
    """Like WebSocket.receive_text, but return "" for a binary message instead of failing."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        return EventsAuthMessage.model_validate_json(await receive_text(websocket)).token


async def discard_messages(websocket: WebSocket) -> None:
    while True:
        await receive_text(websocket)


async def send_events_until_disconnect(
    websocket: WebSocket, context: AppContext, claims: AccessClaims
) -> None:
    """Raise TimeoutError when the token expires, and InvalidTokenError when it is revoked."""
    try:
        async with asyncio.timeout(claims.expires_at - time.time()), asyncio.TaskGroup() as tasks:
            tasks.create_task(discard_messages(websocket))
            tasks.create_task(send_events(websocket, context, claims))
    except ExceptionGroup as errors:
        raise errors.exceptions[0] from None


async def send_events(websocket: WebSocket, context: AppContext, claims: AccessClaims) -> None:
    # Subscribing before the check leaves no interval in which a revocation could be missed.
    with context.listener.subscribe(claims.user_id) as notifications:
        await verify_not_revoked(context, claims)
        await websocket.send_text(ServerEvent(type="ready").model_dump_json())
        while True:
            try:
                async with asyncio.timeout(context.settings.ping_interval_seconds):
                    channel = await notifications.get()
            except TimeoutError:
                await websocket.send_text(ServerEvent(type="ping").model_dump_json())
                continue
            if channel is Channel.TOKENS_REVOKED:
                await verify_not_revoked(context, claims)
            else:
                await websocket.send_text(ServerEvent(type="changed").model_dump_json())


async def verify_not_revoked(context: AppContext, claims: AccessClaims) -> None:
    # A session per check, so that an open socket holds no database connection.
    async with context.session_factory() as session:
        await access_tokens.verify_not_revoked(session, claims)
