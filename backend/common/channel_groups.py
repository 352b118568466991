import asyncio
from typing import Any

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.conf import settings
from django.db import transaction

from common.circuit_breaker import redis_circuit_breaker

GroupMessage = tuple[str, dict[str, Any]]


def send_to_groups(messages: list[GroupMessage]) -> bool:
    """Send each `(group name, message)` pair over one connection, and return whether Redis took them all."""
    return redis_circuit_breaker.run_operation(lambda: async_to_sync(_send_messages)(messages))


def send_to_groups_on_commit(messages: list[GroupMessage]) -> None:
    transaction.on_commit(lambda: send_to_groups(messages), robust=True)


async def _send_messages(messages: list[GroupMessage]) -> None:
    channel_layer: Any = get_channel_layer()
    for group_name, message in messages:
        async with asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS):
            await channel_layer.group_send(group_name, message)
