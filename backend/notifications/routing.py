from typing import Any

from django.urls import path

from notifications.consumers import EventConsumer

websocket_urlpatterns: list[Any] = [path("ws/events", EventConsumer.as_asgi())]  # type: ignore[arg-type]
