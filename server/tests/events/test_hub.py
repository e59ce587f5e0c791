import asyncio
from contextlib import suppress

from remaison.events.hub import EventHub


def test_hub_stops_although_the_redis_client_swallows_a_cancellation(settings, monkeypatch):
    steps = []

    async def receive_events(hub):
        with suppress(asyncio.CancelledError):
            await asyncio.Event().wait()
        steps.append("swallowed")
        await asyncio.Event().wait()

    async def start_and_stop():
        async with EventHub(settings).listen():
            await asyncio.sleep(0)
        steps.append(f"stopped with {len(asyncio.all_tasks()) - 1} other tasks")

    monkeypatch.setattr(EventHub, "_receive_events", receive_events)

    asyncio.run(start_and_stop())

    assert steps == ["swallowed", "stopped with 0 other tasks"]
