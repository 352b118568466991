"""The three triggers that the outside world has: the browser's return, the notification and refresh-payment."""

import json
import uuid

import pytest

from payments.tests.fake_gateway import open_return_page, post_signed_body, send_notification
from payments.tests.helpers import get_application_status, list_event_types, post_refresh, reload_payment

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("trigger_check", [open_return_page, send_notification])
def test_paid_payment_moves_the_application_to_review(application, payment, fake_gateway, trigger_check):
    fake_gateway.set_status(payment, "paid")

    trigger_check(payment)

    assert (reload_payment(payment).status, get_application_status(application)) == ("paid", "under_review")


@pytest.mark.parametrize("trigger_check", [open_return_page, send_notification])
def test_failed_payment_keeps_the_application_awaiting_payment(application, payment, fake_gateway, trigger_check):
    fake_gateway.set_status(payment, "failed")

    trigger_check(payment)

    assert (reload_payment(payment).status, get_application_status(application)) == ("failed", "awaiting_payment")


def test_refresh_returns_the_paid_application_with_its_reference(operator_client, application, payment, fake_gateway):
    fake_gateway.set_status(payment, "paid")

    detail = post_refresh(operator_client, application).json()

    assert detail["status"] == "under_review"
    assert [(row["status"], row["gatewayRef"]) for row in detail["payments"]] == [("paid", payment.gateway_ref)]


def test_return_redirects_to_the_app_without_a_result(application, payment, fake_gateway):
    fake_gateway.set_status(payment, "paid")

    response = open_return_page(payment)

    assert response["Location"] == f"tsela://payment?applicationId={application.id}"


def test_double_return_confirms_once(application, payment, fake_gateway):
    fake_gateway.set_status(payment, "paid")

    open_return_page(payment)
    open_return_page(payment)

    assert application.payments.count() == 1
    assert application.events.count() == 1
    assert list_event_types(application) == ["payment_received"]


def test_repeated_failure_notifies_once(application, payment, fake_gateway):
    fake_gateway.set_status(payment, "failed")

    send_notification(payment)
    open_return_page(payment)

    assert list_event_types(application) == ["payment_failed"]


def test_return_that_claims_paid_is_ignored_while_the_gateway_says_pending(application, payment):
    open_return_page(payment, status="paid", paymentStatus="paid")

    assert (reload_payment(payment).status, get_application_status(application)) == ("pending", "awaiting_payment")


def test_notification_that_claims_paid_is_ignored_while_the_gateway_says_pending(payment):
    post_signed_body(json.dumps({"reference": str(payment.pk), "status": "paid"}).encode())

    assert reload_payment(payment).status == "pending"


@pytest.mark.parametrize("reference", ["", "not-a-uuid", "\x00", "7c9e6679-7425-40de-944b-e07fc1f90ae7"])
def test_return_with_an_unknown_reference_is_not_found(client, reference):
    assert client.get("/payments/return", {"reference": reference}).status_code == 404


def test_notification_with_a_wrong_signature_is_refused(payment, fake_gateway):
    fake_gateway.set_status(payment, "paid")

    response = send_notification(payment, secret="another-secret")

    assert (response.status_code, reload_payment(payment).status) == (400, "pending")


@pytest.mark.parametrize("headers", [{}, {"X-Gateway-Signature": "é"}], ids=["absent", "non-ascii"])
def test_notification_with_a_malformed_signature_is_refused(client, payment, headers):
    response = client.post("/payments/notify", {"reference": str(payment.pk)}, "application/json", headers=headers)

    assert response.status_code == 400


@pytest.mark.parametrize("body", [b"", b"\xff", b"[]", b"{}", b'{"reference": null}', b'{"reference": "x"}'])
def test_signed_notification_with_an_invalid_body_is_refused(body):
    assert post_signed_body(body).status_code == 400


def test_notification_for_an_unknown_reference_is_not_found():
    assert post_signed_body(json.dumps({"reference": str(uuid.uuid4())}).encode()).status_code == 404


def test_operator_gets_a_receipt_by_email(
    application, payment, fake_gateway, mailoutbox, django_capture_on_commit_callbacks
):
    fake_gateway.set_status(payment, "paid")

    with django_capture_on_commit_callbacks(execute=True):
        send_notification(payment)

    [receipt] = mailoutbox
    assert receipt.to == [application.owner.email]
    assert "R 1,500.00" in receipt.body
    assert payment.gateway_ref in receipt.body
