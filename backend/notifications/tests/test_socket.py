from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.utils import timezone

from accounts.models import SessionToken, hash_secret
from accounts.sessions import create_session, end_sessions
from config.asgi import application
from notifications.live_events import publish_to_reviewers, publish_to_user
from notifications.tests.factories import notify_user

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10
EVENT = {"type": "application.changed", "applicationId": "1"}
MARKER_EVENT = {"type": "permit.changed", "permitId": "2"}


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/ws/events")
    yield communicator
    await communicator.disconnect()


async def authenticate_socket(socket, user):
    token = await database_sync_to_async(create_session)(user)
    await socket.connect(TIMEOUT_SECONDS)
    await socket.send_json_to({"type": "authenticate", "token": token})
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}
    return SessionToken.objects.filter(key=hash_secret(token))


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def test_notification_arrives_in_inbox_format(socket, operator, operator_client):
    await authenticate_socket(socket, operator)

    await database_sync_to_async(notify_user)(operator)

    inbox = await database_sync_to_async(operator_client.get)("/api/notifications")
    expected_event = {"type": "notification.created", "notification": inbox.json()["results"][0]}
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == expected_event


async def test_reviewer_receives_queue_events(socket, reviewer):
    await authenticate_socket(socket, reviewer)

    await database_sync_to_async(publish_to_reviewers)(EVENT)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == EVENT


async def test_operator_receives_only_own_events(socket, operator, reviewer):
    await authenticate_socket(socket, operator)

    await database_sync_to_async(publish_to_reviewers)(EVENT)
    await database_sync_to_async(publish_to_user)(reviewer.id, EVENT)
    await database_sync_to_async(publish_to_user)(operator.id, MARKER_EVENT)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == MARKER_EVENT


async def test_ping_is_answered(socket, operator):
    await authenticate_socket(socket, operator)

    await socket.send_json_to({"type": "ping"})

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "pong"}


@pytest.mark.parametrize(
    "text",
    [
        '{"type": "authenticate", "token": "unknown"}',
        '{"type": "authenticate", "token": 1}',
        '{"type": "authenticate", "token": "\\ud800"}',
        '{"type": "ping"}',
        "[]",
        "not json",
    ],
)
async def test_bad_first_message_closes_socket(socket, text):
    await socket.connect(TIMEOUT_SECONDS)

    await socket.send_to(text)

    assert await receive_close_code(socket) == 4401


async def test_silent_socket_times_out(socket, monkeypatch):
    monkeypatch.setattr("notifications.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    await socket.connect(TIMEOUT_SECONDS)

    assert await receive_close_code(socket) == 4408


async def test_sign_out_closes_socket(socket, operator):
    sessions = await authenticate_socket(socket, operator)

    await database_sync_to_async(end_sessions)(sessions)

    assert await receive_close_code(socket) == 4401


async def test_expiry_closes_socket(socket, operator, monkeypatch):
    monkeypatch.setattr("notifications.consumers.SESSION_CHECK_INTERVAL_SECONDS", 0.01)
    sessions = await authenticate_socket(socket, operator)

    await sessions.aupdate(expires_at=timezone.now() - timedelta(seconds=1))

    assert await receive_close_code(socket) == 4401
