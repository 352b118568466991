from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone

from accounts.tests.clients import create_api_client
from accounts.tests.factories import OperatorFactory, UserFactory
from privacy.tasks import send_deletion_reminders

pytestmark = pytest.mark.django_db


def create_requester(days_ago, **fields):
    return OperatorFactory(profile__deletion_requested_at=timezone.now() - timedelta(days=days_ago), **fields)


def test_request_persists_on_profile(operator_client):
    requested_at = operator_client.post("/api/deletion-request").json()["deletionRequestedAt"]

    assert operator_client.get("/api/me").json()["profile"]["deletionRequestedAt"] == requested_at


def test_repeated_request_keeps_first_time(operator_client):
    first_body = operator_client.post("/api/deletion-request").json()

    assert operator_client.post("/api/deletion-request").json() == first_body


def test_request_without_profile_is_refused():
    assert create_api_client(UserFactory()).post("/api/deletion-request").json()["code"] == "profile_required"


def test_admin_lists_only_pending_requests_with_due_date(administrator_client, operator):
    requester = OperatorFactory(profile__deletion_requested_at="2027-03-01T22:30Z")

    page = administrator_client.get("/admin/privacy/deletionrequest/").text

    assert requester.email in page
    assert "April 1, 2027" in page
    assert operator.email not in page


@pytest.mark.parametrize(("days_ago", "expected_email_count"), [(22, 0), (23, 1), (40, 1)])
def test_administrators_are_reminded_from_seven_days_before(reviewer, days_ago, expected_email_count):
    administrator = UserFactory(is_staff=True)
    create_requester(days_ago)

    send_deletion_reminders()

    assert [message.to for message in mail.outbox] == [[administrator.email]] * expected_email_count


def test_completed_request_sends_no_reminder():
    UserFactory(is_staff=True)
    create_requester(29, profile__cleared_at=timezone.now())

    send_deletion_reminders()

    assert mail.outbox == []


def test_privacy_notice_names_agency(client, settings):
    assert settings.AGENCY_NAME in client.get("/privacy").text


def test_sign_up_page_links_to_privacy_notice(client):
    assert '<a href="/privacy">privacy notice</a>' in client.get("/auth/sign-up").text
