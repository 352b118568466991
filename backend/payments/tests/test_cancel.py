import pytest

from applications.tests.factories import ApplicationFactory
from payments.tests.helpers import get_application_status, post_cancel

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("fake_gateway")]


def test_unpaid_application_is_cancelled(operator_client, application, payment):
    assert post_cancel(operator_client, application).json()["status"] == "cancelled"


def test_repeated_cancel_returns_the_same_record(operator_client, application):
    first_response = post_cancel(operator_client, application)

    second_response = post_cancel(operator_client, application)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


def test_cancel_is_refused_when_the_gateway_has_the_money(operator_client, application, payment, fake_gateway):
    fake_gateway.set_status(payment, "paid")

    response = post_cancel(operator_client, application)

    assert (response.status_code, response.json()["code"]) == (409, "already_paid")
    assert get_application_status(application) == "under_review"


def test_cancel_waits_while_the_gateway_is_unreachable(operator_client, application, payment, fake_gateway):
    fake_gateway.disconnect()

    response = post_cancel(operator_client, application)

    assert (response.status_code, get_application_status(application)) == (503, "awaiting_payment")


def test_cancel_needs_no_gateway_when_no_attempt_exists(operator_client, application, fake_gateway):
    fake_gateway.disconnect()

    assert post_cancel(operator_client, application).json()["status"] == "cancelled"


@pytest.mark.parametrize("status", ["draft", "under_review", "info_requested", "approved", "rejected"])
def test_only_an_unpaid_application_can_be_cancelled(operator_client, operator, status):
    application = ApplicationFactory(owner=operator, **{status: True})

    response = post_cancel(operator_client, application)

    assert (response.status_code, get_application_status(application)) == (409, status)
