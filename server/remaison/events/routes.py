import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from remaison.auth.access_tokens import AccessClaims, decode_access_token
from remaison.auth.sessions import verify_session
from remaison.clock import get_current_time
from remaison.dependencies import ServicesDependency
from remaison.errors import ServiceUnavailableError, UnauthorizedError
from remaison.events.hub import EventHub, EventQueue
from remaison.events.schemas import AuthenticationMessage, DesignMessage, ReadyMessage
from remaison.services import Services
from remaison.web.error_handlers import CONNECTION_ERRORS

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


@router.websocket("/ws/designs")
async def watch_designs(websocket: WebSocket, services: ServicesDependency) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_connection(websocket, services)
        except (UnauthorizedError, ValidationError, TimeoutError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, UnauthorizedError.code)
        except (ServiceUnavailableError, *CONNECTION_ERRORS):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, ServiceUnavailableError.code)


async def _serve_connection(websocket: WebSocket, services: Services) -> None:
    first_message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if first_message["type"] == "websocket.disconnect":
        return
    authentication = AuthenticationMessage.model_validate_json(first_message.get("text") or "")
    claims = decode_access_token(services.settings, authentication.access_token)
    event_hub: EventHub = websocket.app.state.event_hub
    await event_hub.wait_until_subscribed()
    with event_hub.subscribe(claims.user_id) as queue:
        # Checked after subscribing, so that no sign-out falls between the two.
        await run_in_threadpool(verify_session, services, claims)
        await websocket.send_text(ReadyMessage(type="ready").model_dump_json())
        tasks = [
            asyncio.create_task(_forward_events(websocket, queue, claims)),
            asyncio.create_task(_wait_for_disconnect(websocket)),
        ]
        try:
            async with asyncio.timeout(claims.expiry_timestamp - get_current_time().timestamp()):
                await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()


async def _forward_events(websocket: WebSocket, queue: EventQueue, claims: AccessClaims) -> None:
    while event := await queue.get():
        if event.design is not None:
            await websocket.send_text(DesignMessage(type="design", design=event.design).model_dump_json(by_alias=True))
        elif event.ended_session_id in (None, claims.session_id):
            raise UnauthorizedError(f"session {claims.session_id} has ended")
    raise ServiceUnavailableError("the Redis subscription was lost")


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
