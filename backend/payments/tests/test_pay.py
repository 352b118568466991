from datetime import datetime, timedelta

import pytest
from django.db import IntegrityError
from django.utils import timezone

from applications.tests.factories import ApplicationFactory
from catalog.models import Tariff
from payments.tests.factories import PaymentFactory
from payments.tests.fake_gateway import send_notification
from payments.tests.helpers import get_application_status, post_pay, reload_payment

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("fake_gateway")]


def test_pay_returns_the_gateway_page(operator_client, application, fake_gateway):
    response = post_pay(operator_client, application)

    [gateway_payment] = fake_gateway.payments.values()
    assert response.json() == {"paymentUrl": gateway_payment["paymentUrl"]}


def test_pay_leaves_the_application_awaiting_payment(operator_client, application):
    post_pay(operator_client, application)

    assert get_application_status(application) == "awaiting_payment"


def test_pay_charges_the_fee_fixed_at_submit(operator_client, application, fake_gateway):
    Tariff.objects.update(fee_cents=999_900)

    post_pay(operator_client, application)

    [gateway_payment] = fake_gateway.payments.values()
    assert (gateway_payment["amountCents"], gateway_payment["currency"]) == (150_000, "ZAR")


def test_gateway_receives_the_return_and_notification_urls(payment, fake_gateway, settings):
    gateway_payment = fake_gateway.payments[payment.gateway_ref]

    assert gateway_payment["returnUrl"] == f"{settings.PUBLIC_BASE_URL}/payments/return?reference={payment.pk}"
    assert gateway_payment["notifyUrl"] == f"{settings.PUBLIC_BASE_URL}/payments/notify"


def test_attempt_expires_at_the_gateway_after_30_minutes(operator_client, application, fake_gateway, time_machine):
    time_machine.move_to(timezone.now(), tick=False)

    post_pay(operator_client, application)

    [gateway_payment] = fake_gateway.payments.values()
    assert datetime.fromisoformat(gateway_payment["expiresAt"]) == timezone.now() + timedelta(minutes=30)


def test_pay_returns_the_pending_attempt_again(operator_client, application, payment):
    response = post_pay(operator_client, application)

    assert response.json()["paymentUrl"] == payment.payment_url
    assert application.payments.count() == 1


def test_pending_attempt_returns_to_the_latest_return_url(operator_client, application, payment, settings):
    settings.PAYMENT_RETURN_URLS = ["tsela-staging://payment"]

    post_pay(operator_client, application, "tsela-staging://payment")

    assert reload_payment(payment).return_url == "tsela-staging://payment"


def test_pay_starts_a_new_attempt_after_a_failure(operator_client, application, payment, fake_gateway):
    fake_gateway.set_status(payment, "failed")
    send_notification(payment)

    response = post_pay(operator_client, application)

    assert response.json()["paymentUrl"] != payment.payment_url
    assert [row.status for row in application.payments.all()] == ["pending", "failed"]


def test_pay_replaces_an_expired_attempt(operator_client, application, payment, time_machine):
    time_machine.move_to(payment.expires_at)

    post_pay(operator_client, application)

    assert [row.status for row in application.payments.all()] == ["pending", "failed"]


def test_pay_starts_no_attempt_when_the_expired_one_was_paid(
    operator_client, application, payment, fake_gateway, time_machine
):
    fake_gateway.set_status(payment, "paid")
    time_machine.move_to(payment.expires_at)

    response = post_pay(operator_client, application)

    assert response.status_code == 409
    assert [row.status for row in application.payments.all()] == ["paid"]


@pytest.mark.parametrize("status", ["draft", "under_review", "info_requested", "approved", "rejected", "cancelled"])
def test_pay_is_refused_unless_awaiting_payment(operator_client, operator, status):
    application = ApplicationFactory(owner=operator, **{status: True})

    response = post_pay(operator_client, application)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_status")


@pytest.mark.parametrize("return_url", ["https://other.example.test/payment", "tsela://payment/extra", "", None])
def test_return_url_must_be_in_the_allowlist(operator_client, application, return_url):
    response = post_pay(operator_client, application, return_url)

    assert response.status_code == 400
    assert "returnUrl" in response.json()["fieldErrors"]


@pytest.mark.parametrize("traits", [{}, {"paid": True}], ids=["pending", "paid"])
def test_database_refuses_a_second_pending_or_applied_payment(application, traits):
    PaymentFactory(application=application, **traits)

    with pytest.raises(IntegrityError):
        PaymentFactory(application=application, **traits)
