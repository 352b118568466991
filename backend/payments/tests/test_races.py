from functools import partial

import pytest

from accounts.tests.clients import create_api_client
from common.tests.concurrency import THREAD_COUNT, run_concurrently
from payments.models import Payment
from payments.tasks import reconcile_payments
from payments.tests.fake_gateway import open_return_page, send_notification
from payments.tests.helpers import get_application_status, list_event_types, post_cancel, post_pay, start_attempt

pytestmark = pytest.mark.django_db(transaction=True)

HALF_THREAD_COUNT = THREAD_COUNT // 2


def build_requests(post_request, application, count):
    return [partial(post_request, create_api_client(application.owner), application) for _ in range(count)]


def test_parallel_pay_calls_share_one_pending_payment(application, fake_gateway):
    responses = run_concurrently(build_requests(post_pay, application, THREAD_COUNT))

    payment = Payment.objects.get(status="pending")
    assert [response.json() for response in responses] == [{"paymentUrl": payment.payment_url}] * THREAD_COUNT
    assert list(fake_gateway.payments) == [payment.gateway_ref]


@pytest.mark.parametrize(
    ("gateway_status", "expected_event_count", "expected_event_type"),
    [("paid", 1, "payment_received"), ("failed", 0, "payment_failed")],
)
def test_parallel_returns_and_notifications_apply_once(
    application, payment, fake_gateway, gateway_status, expected_event_count, expected_event_type
):
    fake_gateway.set_status(payment, gateway_status)
    triggers = [partial(open_return_page, payment), partial(send_notification, payment)] * HALF_THREAD_COUNT

    responses = run_concurrently(triggers)

    assert [response.status_code for response in responses] == [302, 204] * HALF_THREAD_COUNT
    assert application.events.count() == expected_event_count
    assert list_event_types(application) == [expected_event_type]


def test_parallel_reconciliation_runs_apply_once(application, payment, fake_gateway):
    fake_gateway.set_status(payment, "paid")

    results = run_concurrently([reconcile_payments] * THREAD_COUNT)

    assert results == [None] * THREAD_COUNT
    assert list_event_types(application) == ["payment_received"]


def test_two_attempts_paid_at_once_leave_one_refund(application, payment, fake_gateway):
    fake_gateway.set_status(payment, "failed")
    send_notification(payment)
    payments = [payment, start_attempt(application)]
    for attempt in payments:
        fake_gateway.set_status(attempt, "paid")

    responses = run_concurrently(partial(send_notification, attempt) for attempt in payments * HALF_THREAD_COUNT)

    assert {response.status_code for response in responses} == {204}
    assert sorted(Payment.objects.values_list("status", "refund_reason")) == [("paid", ""), ("paid", "already_paid")]


def test_cancel_against_payment_applies_or_refunds_the_money(application, payment, fake_gateway):
    def pay_and_notify():
        fake_gateway.set_status(payment, "paid")
        return send_notification(payment)

    cancel_requests = build_requests(post_cancel, application, HALF_THREAD_COUNT)

    responses = run_concurrently([*cancel_requests, *[pay_and_notify] * HALF_THREAD_COUNT])

    assert {response.status_code for response in responses} <= {200, 204, 409}
    outcome = (get_application_status(application), Payment.objects.filter_refundable().count())
    assert outcome in {("under_review", 0), ("cancelled", 1)}
