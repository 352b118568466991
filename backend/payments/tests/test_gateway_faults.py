import socket
import time
import uuid

import httpx
import pytest

from payments import gateway
from payments.tests.fake_gateway import open_return_page, send_notification
from payments.tests.helpers import get_application_status, post_pay, post_refresh, reload_payment

pytestmark = pytest.mark.django_db

APP_TIMEOUT_SECONDS = 15
FAULTS = {
    "refused": httpx.ConnectError("connection refused"),
    "timeout": httpx.ReadTimeout("timed out"),
    "error status": httpx.Response(500),
    "redirect": httpx.Response(302, headers={"Location": "/maintenance"}),
    "html": httpx.Response(200, text="<h1>Maintenance</h1>"),
    "binary": httpx.Response(200, content=b"\xff\xfe\x00"),
    "null": httpx.Response(200, text="null"),
    "array": httpx.Response(200, json=[]),
    "missing fields": httpx.Response(200, json={"status": "paid"}),
}


@pytest.mark.parametrize("fault", FAULTS.values(), ids=FAULTS)
def test_pay_explains_a_gateway_fault(operator_client, application, fake_gateway, fault):
    fake_gateway.fault = fault

    response = post_pay(operator_client, application)

    assert (response.status_code, response.json()["code"]) == (503, "gateway_unavailable")
    assert "Your application is saved" in response.json()["message"]


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "PAID?"},
        {"amountCents": "lots"},
        {"amountCents": -1},
        {"amountCents": 2**31},
        {"currency": "rand"},
        {"paymentUrl": "javascript:void(0)"},
        {"reference": "7c9e6679-7425-40de-944b-e07fc1f90ae7"},
    ],
    ids=str,
)
def test_invalid_report_changes_nothing(operator_client, application, payment, fake_gateway, fields):
    fake_gateway.payments[payment.gateway_ref].update({"status": "paid", **fields})

    response = post_refresh(operator_client, application)

    assert (response.status_code, reload_payment(payment).status) == (503, "pending")


def test_https_gateway_cannot_send_the_payer_to_plain_http(
    operator_client, application, payment, fake_gateway, settings
):
    settings.GATEWAY_URL = "https://gateway.test"
    fake_gateway.payments[payment.gateway_ref]["paymentUrl"] = "http://gateway.test/pay"

    assert post_refresh(operator_client, application).status_code == 503


def test_retry_after_a_lost_response_reuses_the_gateways_payment(operator_client, application, fake_gateway):
    fake_gateway.is_response_lost = True
    post_pay(operator_client, application)
    fake_gateway.is_response_lost = False

    response = post_pay(operator_client, application)

    [gateway_payment] = fake_gateway.payments.values()
    assert response.json()["paymentUrl"] == gateway_payment["paymentUrl"]


def test_return_reaches_the_app_while_the_gateway_is_unreachable(application, payment, fake_gateway):
    fake_gateway.disconnect()

    assert open_return_page(payment)["Location"] == f"tsela://payment?applicationId={application.id}"


def test_notification_during_an_outage_can_be_sent_again(application, payment, fake_gateway):
    fake_gateway.set_status(payment, "paid")
    fake_gateway.disconnect()
    first_response = send_notification(payment)
    fake_gateway.reconnect()

    send_notification(payment)

    assert (first_response.status_code, get_application_status(application)) == (503, "under_review")


@pytest.fixture
def unresponsive_gateway(settings):
    """A real socket that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        settings.GATEWAY_URL = f"http://127.0.0.1:{server.getsockname()[1]}"
        gateway.get_http_client.cache_clear()
        yield server
    gateway.get_http_client.cache_clear()


def test_unresponsive_gateway_times_out_before_the_app_does(unresponsive_gateway):
    start_time = time.monotonic()

    with pytest.raises(gateway.GatewayUnreachableError):
        gateway.get_payment("GW-1", expected_reference=uuid.uuid4())

    assert time.monotonic() - start_time < APP_TIMEOUT_SECONDS
