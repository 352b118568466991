from datetime import timedelta

import pytest

from applications.tests.factories import ApplicationFactory
from payments.tasks import reconcile_payments
from payments.tests.factories import PaymentFactory
from payments.tests.helpers import get_application_status, list_event_types, reload_payment, start_attempt

pytestmark = pytest.mark.django_db


@pytest.fixture
def timed_out_payment(payment, time_machine):
    time_machine.move_to(payment.expires_at)
    reconcile_payments()
    return payment


def test_payment_is_confirmed_when_neither_return_nor_notification_arrives(application, payment, fake_gateway):
    fake_gateway.set_status(payment, "paid")

    reconcile_payments()

    assert get_application_status(application) == "under_review"


def test_abandoned_payment_stays_pending_until_its_expiry(payment, time_machine):
    time_machine.move_to(payment.expires_at - timedelta(seconds=1), tick=False)

    reconcile_payments()

    assert reload_payment(payment).status == "pending"


def test_abandoned_payment_fails_at_its_expiry(timed_out_payment):
    assert reload_payment(timed_out_payment).status == "failed"


def test_timeout_alerts_the_operator_once(application, timed_out_payment):
    reconcile_payments()

    assert list_event_types(application) == ["payment_failed"]


def test_expired_payment_that_was_paid_never_fails(application, payment, fake_gateway, time_machine):
    fake_gateway.set_status(payment, "paid")
    time_machine.move_to(payment.expires_at)

    reconcile_payments()

    assert list_event_types(application) == ["payment_received"]


def test_expired_payment_stays_pending_while_the_gateway_is_unreachable(payment, fake_gateway, time_machine):
    fake_gateway.disconnect()
    time_machine.move_to(payment.expires_at)

    reconcile_payments()

    assert reload_payment(payment).status == "pending"


def test_timed_out_payment_is_polled_until_it_is_paid(application, timed_out_payment, fake_gateway):
    fake_gateway.set_status(timed_out_payment, "paid")

    reconcile_payments()

    assert get_application_status(application) == "under_review"


@pytest.mark.parametrize("final_status", ["paid", "failed"])
def test_polling_ends_at_the_gateways_final_status(timed_out_payment, fake_gateway, final_status):
    fake_gateway.set_status(timed_out_payment, final_status)
    reconcile_payments()
    fake_gateway.requests.clear()

    reconcile_payments()

    assert fake_gateway.requests == []


def test_attempt_that_never_reached_the_gateway_fails_at_its_expiry(fake_gateway, time_machine):
    payment = PaymentFactory(gateway_ref="")
    time_machine.move_to(payment.expires_at)

    reconcile_payments()

    assert reload_payment(payment).status == "failed"


def test_payment_unknown_to_the_gateway_does_not_block_the_others(application, fake_gateway):
    PaymentFactory(gateway_ref="GW-unknown")
    fake_gateway.set_status(start_attempt(application), "paid")

    reconcile_payments()

    assert get_application_status(application) == "under_review"


def test_each_run_during_an_outage_makes_one_request_for_a_different_payment(payment, fake_gateway):
    other_payment = start_attempt(ApplicationFactory(awaiting_payment=True))
    fake_gateway.disconnect()
    fake_gateway.requests.clear()

    reconcile_payments()
    reconcile_payments()

    expected_paths = [f"/payments/{payment.gateway_ref}", f"/payments/{other_payment.gateway_ref}"]
    assert [request.url.path for request in fake_gateway.requests] == expected_paths
