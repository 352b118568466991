"""Reports that arrive late, twice or with the wrong amount."""

import pytest

from payments.models import Payment
from payments.services.settlement import record_failure
from payments.tests.fake_gateway import send_notification
from payments.tests.helpers import (
    get_application_status,
    list_event_types,
    post_cancel,
    post_pay,
    reload_payment,
    start_attempt,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def report_status(fake_gateway):
    def set_status_and_notify(payment, status, **fields):
        fake_gateway.set_status(payment, status, **fields)
        assert send_notification(payment).status_code == 204

    return set_status_and_notify


def test_paid_after_failed_counts(application, payment, report_status):
    report_status(payment, "failed")

    report_status(payment, "paid")

    assert (reload_payment(payment).status, get_application_status(application)) == ("paid", "under_review")


def test_failed_after_paid_changes_nothing(application, payment, report_status):
    report_status(payment, "paid")

    report_status(payment, "failed")

    assert (reload_payment(payment).status, get_application_status(application)) == ("paid", "under_review")


def test_failure_read_before_a_concurrent_confirmation_changes_nothing(payment, report_status):
    report_status(payment, "paid")

    record_failure(payment, is_settled=True)

    assert reload_payment(payment).status == "paid"


def test_second_paid_attempt_is_due_for_refund(application, payment, report_status):
    report_status(payment, "failed")
    second_payment = start_attempt(application)
    report_status(second_payment, "paid")

    report_status(payment, "paid")

    assert list(Payment.objects.filter_refundable().values_list("pk", "refund_reason")) == [
        (payment.pk, "already_paid")
    ]


def test_second_paid_attempt_does_not_answer_a_request_for_information(application, payment, report_status):
    application.status = "info_requested"
    application.save()

    report_status(payment, "paid")

    assert get_application_status(application) == "info_requested"


def test_failure_of_a_redundant_attempt_does_not_alert(application, payment, report_status):
    report_status(payment, "failed")
    second_payment = start_attempt(application)
    report_status(payment, "paid")

    report_status(second_payment, "failed")

    assert list_event_types(application) == ["payment_failed", "payment_received"]


@pytest.mark.parametrize("fields", [{"amountCents": 149_999}, {"amountCents": 150_001}, {"currency": "BWP"}])
def test_wrong_amount_does_not_pay_the_fee(application, payment, report_status, fields):
    report_status(payment, "paid", **fields)

    assert get_application_status(application) == "awaiting_payment"


def test_wrong_amount_is_recorded_for_refund(payment, report_status):
    report_status(payment, "paid", amountCents=100)

    refund = Payment.objects.filter_refundable().get()
    assert (refund.received_cents, refund.refund_reason) == (100, "wrong_amount")


def test_wrong_amount_can_be_followed_by_a_new_attempt(operator_client, application, payment, report_status):
    report_status(payment, "paid", amountCents=100)

    post_pay(operator_client, application)

    assert [row.status for row in application.payments.all()] == ["pending", "failed"]


def test_payment_after_cancellation_is_due_for_refund(operator_client, application, payment, report_status):
    post_cancel(operator_client, application)

    report_status(payment, "paid")

    assert get_application_status(application) == "cancelled"
    assert Payment.objects.filter_refundable().get().refund_reason == "application_cancelled"


def test_operator_is_notified_of_a_refund(application, payment, report_status):
    report_status(payment, "paid", amountCents=100)

    notification = application.owner.notifications.get()
    assert notification.title == "A payment will be refunded"
    assert "R 1.00" in notification.email_body
