import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from accounts.authentication import find_session
from notifications.live_events import REVIEWERS_GROUP_NAME, get_user_group_name

UNAUTHORIZED_CLOSE_CODE = 4401
TIMEOUT_CLOSE_CODE = 4408
AUTHENTICATION_TIMEOUT_SECONDS = 10.0
# Sign-out closes a socket at once. This check covers expiry, and a sign-out while Redis was down.
SESSION_CHECK_INTERVAL_SECONDS = 60.0


class EventConsumer(AsyncWebsocketConsumer):
    """Streams a user's live events. The first message carries the token, which keeps it out of URLs and logs."""

    token = ""
    watchdog: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        self.groups = []
        await self.accept()
        self.watchdog = asyncio.create_task(self.close_after_timeout())

    async def disconnect(self, code: int) -> None:
        self.cancel_watchdog()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        message = _parse_message(text_data)
        if not self.token:
            await self.authenticate_socket(message)
        elif message.get("type") == "ping":
            await self.send(json.dumps({"type": "pong"}))

    async def authenticate_socket(self, message: dict[str, Any]) -> None:
        token = message.get("token")
        if message.get("type") != "authenticate" or not isinstance(token, str) or not token.isascii():
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        session = await database_sync_to_async(find_session)(token)
        if session is None:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return

        self.token = token
        # The base class leaves these groups on disconnect.
        self.groups = [get_user_group_name(session.user_id), session.group_name]
        if session.user.is_reviewer:
            self.groups.append(REVIEWERS_GROUP_NAME)
        for group_name in self.groups:
            await self.channel_layer.group_add(group_name, self.channel_name)
        self.cancel_watchdog()
        self.watchdog = asyncio.create_task(self.close_after_session_ends())
        await self.send(json.dumps({"type": "ready"}))

    async def event_published(self, message: dict[str, Any]) -> None:
        await self.send(message["text"])

    async def session_ended(self, message: dict[str, Any]) -> None:
        self.cancel_watchdog()
        await self.close(UNAUTHORIZED_CLOSE_CODE)

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(TIMEOUT_CLOSE_CODE)

    async def close_after_session_ends(self) -> None:
        while True:
            await asyncio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
            if await database_sync_to_async(find_session)(self.token) is None:
                await self.close(UNAUTHORIZED_CLOSE_CODE)
                return

    def cancel_watchdog(self) -> None:
        if self.watchdog:
            self.watchdog.cancel()


def _parse_message(text: str | None) -> dict[str, Any]:
    try:
        message = json.loads(text or "")
    except (ValueError, RecursionError):
        return {}
    return message if isinstance(message, dict) else {}
