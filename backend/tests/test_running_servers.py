"""Redis outages and log contents, observed on real server processes."""

import json

import httpx
import pytest
from celery import Celery
from django.db.models import F
from redis import Redis
from websockets.sync.client import connect

from accounts.sessions import create_session
from accounts.tests.factories import PROFILE_BODY
from applications.tests.factories import ApplicationFactory
from common.tests.processes import wait_until
from notifications.live_events import get_user_group_name
from notifications.models import Notification
from notifications.tasks import REDELIVERY_DELAY, redeliver_notifications
from tests.servers import ServerStack

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 60
MAX_WRITE_SECONDS = 2


@pytest.fixture(scope="module")
def servers(django_db_setup, tmp_path_factory):
    with ServerStack(tmp_path_factory.mktemp("servers")) as stack:
        stack.start_servers()
        yield stack


@pytest.fixture
def http_client(servers, reviewer):
    """A reviewer's client. Its first request waits for the worker process to load."""
    with create_http_client(servers.http_port, create_session(reviewer)) as client:
        client.get("/api/me").raise_for_status()
        yield client


@pytest.fixture
def operator_socket(servers, operator):
    with connect(f"ws://127.0.0.1:{servers.socket_port}/ws/events", proxy=None) as socket:
        socket.send(json.dumps({"type": "authenticate", "token": create_session(operator)}))
        assert json.loads(socket.recv(TIMEOUT_SECONDS)) == {"type": "ready"}
        yield socket


@pytest.fixture(params=["stop_redis", "freeze_redis"])
def interrupt_redis(request, servers):
    return getattr(servers, request.param)


def create_http_client(port, token):
    headers = {"Authorization": f"Bearer {token}"}
    return httpx.Client(base_url=f"http://127.0.0.1:{port}", headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False)


def approve_application(http_client, owner):
    application = ApplicationFactory(owner=owner, under_review=True)
    body = {"expectedVersion": application.version}
    return http_client.post(f"/api/applications/{application.id}/approve", json=body)


def receive_notification(socket):
    while True:
        event = json.loads(socket.recv(TIMEOUT_SECONDS))
        if event["type"] == "notification.created":
            return event["notification"]


def run_next_redelivery(servers):
    """Do what Beat does on its next run, without waiting for it."""
    Notification.objects.update(created_at=F("created_at") - REDELIVERY_DELAY)
    with Celery(broker=servers.variables["REDIS_URL"], set_as_current=False, fixups=[]) as beat_app:
        beat_app.send_task(redeliver_notifications.name)


def is_subscribed(servers, user):
    with Redis(port=servers.redis_port, host="127.0.0.1") as redis:
        return bool(redis.pubsub_channels(f"*{get_user_group_name(user.id)}"))


def test_decision_reaches_socket_and_mailbox(servers, http_client, operator, operator_socket):
    approve_application(http_client, operator)

    assert receive_notification(operator_socket)["eventType"] == "approved"
    wait_until(lambda: operator.email in servers.read_mail())


def test_alert_from_redis_outage_arrives_afterwards(servers, http_client, operator, operator_socket, interrupt_redis):
    with interrupt_redis():
        response = approve_application(http_client, operator)
    assert response.status_code == 200
    assert response.elapsed.total_seconds() < MAX_WRITE_SECONDS
    wait_until(lambda: is_subscribed(servers, operator))

    run_next_redelivery(servers)

    assert receive_notification(operator_socket)["eventType"] == "approved"
    wait_until(lambda: operator.email in servers.read_mail())


def test_reads_and_public_check_work_without_redis(http_client, interrupt_redis):
    permit = ApplicationFactory(approved=True).permit

    with interrupt_redis():
        responses = [http_client.get(path) for path in ("/api/applications", f"/check/{permit.verify_code}")]

    assert [response.status_code for response in responses] == [200, 200]


@pytest.mark.parametrize("port_name", ["http_port", "socket_port"])
def test_logs_hold_no_token_verify_code_or_profile_field(servers, operator, port_name):
    token, verify_code = create_session(operator), ApplicationFactory(approved=True).permit.verify_code

    with create_http_client(getattr(servers, port_name), token) as client:
        client.put("/api/profile", json=PROFILE_BODY)
        client.get(f"/check/{verify_code}")
        client.get(f"/check/{verify_code}x")
        client.get(f"/auth/reset/MQ/{token}")
        client.get("/api/applications", params={"search": "Maloti"})
        client.get(f"/end-of-{port_name}")
    wait_until(lambda: f"GET /end-of-{port_name}" in servers.read_log())

    secrets = [token, verify_code, "Maloti", *PROFILE_BODY.values()]
    assert [secret for secret in secrets if secret in servers.read_log()] == []
