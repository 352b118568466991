import asyncio
import threading
from functools import cache
from typing import Any

from channels.layers import get_channel_layer
from django.conf import settings
from django.db import transaction

from common.circuit_breaker import redis_circuit_breaker

GroupMessage = tuple[str, dict[str, Any]]


def send_to_groups(messages: list[GroupMessage]) -> bool:
    """Send each `(group name, message)` pair in order, and return whether Redis took them all."""
    return redis_circuit_breaker.run_operation(
        lambda: asyncio.run_coroutine_threadsafe(_send_messages(messages), _get_publisher_loop()).result()
    )


def send_to_groups_on_commit(messages: list[GroupMessage]) -> None:
    transaction.on_commit(lambda: send_to_groups(messages), robust=True)


@cache
def _get_publisher_loop() -> asyncio.AbstractEventLoop:
    # channels-redis keeps one connection for each event loop. async_to_sync would reconnect on every call.
    loop = asyncio.new_event_loop()
    threading.Thread(target=loop.run_forever, name="channel-publisher", daemon=True).start()
    return loop


async def _send_messages(messages: list[GroupMessage]) -> None:
    channel_layer: Any = get_channel_layer()
    for group_name, message in messages:
        async with asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS):
            await channel_layer.group_send(group_name, message)
