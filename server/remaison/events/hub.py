"""Delivers events from any process to this process's WebSockets, over one Redis connection."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import structlog
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from remaison.errors import ServiceUnavailableError
from remaison.events.publishing import get_event_channel
from remaison.events.schemas import UserEvent
from remaison.settings import Settings

RECONNECT_DELAY_SECONDS = 0.5
PING_INTERVAL_SECONDS = 15

# None means that the Redis connection broke and events may have been missed.
EventQueue = asyncio.Queue[UserEvent | None]

logger = structlog.get_logger()


class EventHub:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._queues_by_user_id: dict[UUID, set[EventQueue]] = {}
        self._is_subscribed = asyncio.Event()

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._receive_with_reconnect())
        try:
            yield
        finally:
            # On Python 3.11, asyncio.wait_for, which the Redis client uses, can swallow a cancellation.
            while task.cancel():
                await asyncio.wait([task], timeout=0.1)

    async def wait_until_subscribed(self) -> None:
        try:
            await asyncio.wait_for(self._is_subscribed.wait(), self._settings.redis_timeout_seconds)
        except TimeoutError as error:
            raise ServiceUnavailableError("Redis is unreachable") from error

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[EventQueue]:
        queue = EventQueue()
        user_queues = self._queues_by_user_id.setdefault(user_id, set())
        user_queues.add(queue)
        try:
            yield queue
        finally:
            user_queues.remove(queue)
            if not user_queues:
                del self._queues_by_user_id[user_id]

    async def _receive_with_reconnect(self) -> None:
        while True:
            try:
                await self._receive_events()
            except Exception as error:
                logger.warning("event_subscription_lost", error=str(error))
            self._is_subscribed.clear()
            for user_queues in self._queues_by_user_id.values():
                for queue in user_queues:
                    queue.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_events(self) -> None:
        # The client's own retries would reconnect silently and hide the gap.
        client = Redis.from_url(
            self._settings.redis_url,
            socket_connect_timeout=self._settings.redis_timeout_seconds,
            retry=Retry(NoBackoff(), 0),
        )
        async with client, client.pubsub() as pubsub:
            await pubsub.subscribe(get_event_channel(self._settings))
            while True:
                message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None:
                    await pubsub.ping()
                elif message["type"] == "subscribe":
                    self._is_subscribed.set()
                elif message["type"] == "message":
                    event = UserEvent.model_validate_json(message["data"])
                    for queue in self._queues_by_user_id.get(event.user_id, ()):
                        queue.put_nowait(event)
