from datetime import UTC, date, datetime, timedelta

import pytest

from applications.tests.helpers import create_renewal
from payments.tasks import close_lapsed_renewals
from payments.tests.helpers import get_application_status, list_event_types, post_pay, start_attempt
from permits.tests.factories import PermitFactory

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("fake_gateway")]

VALID_TO = date(2027, 3, 31)
# Midnight after VALID_TO in Johannesburg.
LAPSE_TIME = datetime(2027, 3, 31, 22, 0, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _start_in_the_last_minutes(time_machine):
    time_machine.move_to(LAPSE_TIME - timedelta(minutes=10), tick=False)


def create_last_day_renewal(owner, **traits):
    permit = PermitFactory(owner=owner, valid_to=VALID_TO)
    return create_renewal(permit, **traits)


@pytest.fixture
def renewal(operator):
    return create_last_day_renewal(operator, awaiting_payment=True)


def test_attempt_ends_with_the_permits_last_day(renewal):
    assert start_attempt(renewal).expires_at == LAPSE_TIME


def test_lapsed_renewal_cannot_be_paid(operator_client, renewal, time_machine):
    time_machine.move_to(LAPSE_TIME)

    response = post_pay(operator_client, renewal)

    assert (response.status_code, response.json()["code"]) == (409, "renewal_lapsed")


def test_pending_attempt_is_not_offered_after_the_lapse(operator_client, renewal, time_machine):
    start_attempt(renewal)
    time_machine.move_to(LAPSE_TIME)

    response = post_pay(operator_client, renewal)

    assert (response.status_code, response.json()["code"]) == (409, "renewal_lapsed")


def test_unpaid_renewal_stays_open_through_the_last_day(renewal, time_machine):
    time_machine.move_to(LAPSE_TIME - timedelta(seconds=1))

    close_lapsed_renewals()

    assert get_application_status(renewal) == "awaiting_payment"


def test_unpaid_renewal_is_cancelled_after_the_last_day(renewal, time_machine):
    time_machine.move_to(LAPSE_TIME)

    close_lapsed_renewals()

    assert get_application_status(renewal) == "cancelled"


def test_operator_is_notified_of_the_cancellation_once(renewal, time_machine):
    time_machine.move_to(LAPSE_TIME)

    close_lapsed_renewals()
    close_lapsed_renewals()

    assert list_event_types(renewal) == ["cancelled"]


def test_renewal_paid_in_time_but_unconfirmed_goes_to_review(renewal, fake_gateway, time_machine):
    fake_gateway.set_status(start_attempt(renewal), "paid")
    time_machine.move_to(LAPSE_TIME)

    close_lapsed_renewals()

    assert get_application_status(renewal) == "under_review"


def test_renewal_stays_open_while_the_gateway_is_unreachable(renewal, fake_gateway, time_machine):
    start_attempt(renewal)
    fake_gateway.disconnect()
    time_machine.move_to(LAPSE_TIME)

    close_lapsed_renewals()

    assert get_application_status(renewal) == "awaiting_payment"


def test_draft_renewal_becomes_a_new_application(operator, time_machine):
    draft = create_last_day_renewal(operator)
    time_machine.move_to(LAPSE_TIME)

    close_lapsed_renewals()

    draft.refresh_from_db()
    assert (draft.kind, draft.status) == ("new", "draft")
