from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.core import mail
from django.test import Client
from django.utils import timezone

from accounts.models import PendingAccountEmail, User
from accounts.tasks import redeliver_account_emails
from accounts.tests.browser import PASSWORD, get_emailed_path, get_page_text, submit_sign_in
from accounts.tests.factories import UserFactory
from common.tests.concurrency import THREAD_COUNT, run_concurrently

# Emails follow a real commit.
pytestmark = pytest.mark.django_db(transaction=True)

EMAIL = "thandi@example.test"
OTHER_PASSWORD = "another long password"


def submit_sign_up(client, email=EMAIL, password=PASSWORD, **fields):
    return client.post("/auth/sign-up", {"email": email, "password": password, **fields})


def test_sign_up_always_creates_operator(client):
    submit_sign_up(client, role="reviewer", is_staff="on")

    assert User.objects.values_list("role", "is_staff").get() == ("operator", False)


def test_sign_in_works_only_after_verification(client):
    submit_sign_up(client)
    assert submit_sign_in(client, EMAIL).status_code == 200

    client.get(get_emailed_path())

    assert submit_sign_in(client, EMAIL).status_code == 302


def test_verification_ends_with_link_to_app(client):
    submit_sign_up(client)

    assert '<a class="button" href="tsela://">Open Tsela</a>' in client.get(get_emailed_path()).text


def test_used_link_shows_confirmation_in_any_browser(client):
    submit_sign_up(client)
    client.get(get_emailed_path())

    assert "Email confirmed" in Client().get(get_emailed_path()).text


def test_verification_link_expires_after_24_hours(client, time_machine):
    submit_sign_up(client)
    time_machine.move_to(timezone.localtime() + timedelta(hours=25))

    assert "This link has expired" in client.get(get_emailed_path()).text
    assert not User.objects.get().is_email_verified


def test_resend_sends_working_link(client):
    submit_sign_up(client)

    client.post("/auth/resend", {"email": EMAIL})
    client.get(get_emailed_path(1))

    assert User.objects.get().is_email_verified


def test_second_sign_up_invalidates_first_link(client):
    submit_sign_up(client)
    submit_sign_up(client, password=OTHER_PASSWORD)

    assert client.get(get_emailed_path(0)).status_code == 400


def test_sign_up_does_not_reveal_existing_account(client):
    new_address_page = get_page_text(submit_sign_up(client))
    client.get(get_emailed_path())

    assert get_page_text(submit_sign_up(client)) == new_address_page


def test_sign_up_leaves_existing_account_unchanged(client, account):
    submit_sign_up(client, account.email, OTHER_PASSWORD)

    assert User.objects.get().check_password(PASSWORD)


def test_sign_up_with_existing_address_emails_its_owner(client, account):
    submit_sign_up(client, account.email, OTHER_PASSWORD)

    assert [message.subject for message in mail.outbox] == ["You already have an account"]


@pytest.mark.parametrize(
    ("password", "expected_error"),
    [("short", "too short"), ("password123", "too common"), ("83920174655", "entirely numeric"), (EMAIL, "similar")],
)
def test_sign_up_refuses_weak_password(client, password, expected_error):
    assert expected_error in submit_sign_up(client, password=password).text
    assert not User.objects.exists()


def test_concurrent_sign_ups_create_one_account():
    responses = run_concurrently([lambda: submit_sign_up(Client())] * THREAD_COUNT)

    assert {response.status_code for response in responses} == {200}
    assert User.objects.count() == 1


def test_one_mailbox_gets_at_most_five_emails_an_hour(client):
    for _ in range(7):
        submit_sign_up(client)

    assert len(mail.outbox) == 5


def test_sign_up_beyond_mailbox_limit_keeps_last_link_valid(client):
    for _ in range(7):
        submit_sign_up(client)

    assert "Email confirmed" in client.post(get_emailed_path(), {"password": PASSWORD}).text


@pytest.mark.parametrize("path", ["/auth/sign-up", "/auth/resend", "/auth/reset"])
def test_email_forms_are_rate_limited_by_address(client, settings, path):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "email_form": "2/hour"}

    statuses = [client.post(path, {"email": f"user{index}@example.test"}).status_code for index in range(3)]

    assert statuses == [200, 200, 429]


def test_verification_email_is_sent_after_smtp_outage(client):
    with patch("django.core.mail.message.EmailMessage.send", side_effect=SMTPServerDisconnected):
        assert submit_sign_up(client).status_code == 200

    redeliver_account_emails()

    assert [message.to for message in mail.outbox] == [[EMAIL]]
    assert not PendingAccountEmail.objects.exists()


def test_link_opened_in_another_browser_does_not_verify(client):
    submit_sign_up(client)

    Client().get(get_emailed_path())

    assert not User.objects.get().is_email_verified


def test_link_opened_in_another_browser_verifies_with_sign_up_password(client):
    submit_sign_up(client)

    Client().post(get_emailed_path(), {"password": PASSWORD})

    assert User.objects.get().is_email_verified


def test_link_does_not_verify_with_wrong_password(client):
    submit_sign_up(client)

    Client().post(get_emailed_path(), {"password": OTHER_PASSWORD})

    assert not User.objects.get().is_email_verified


def test_link_does_not_activate_password_of_later_sign_up_from_another_browser(client):
    submit_sign_up(client)
    submit_sign_up(Client(), password=OTHER_PASSWORD)

    client.get(get_emailed_path())

    assert submit_sign_in(Client(), EMAIL, OTHER_PASSWORD).status_code == 200


def test_unencodable_address_does_not_block_redelivery():
    # The form accepts this domain, but IDNA refuses a label that mixes writing directions.
    for email in ("thandi@a\u05d0.test", EMAIL):
        PendingAccountEmail.objects.create(user=UserFactory(email=email), kind="verification")

    redeliver_account_emails()

    assert [message.to for message in mail.outbox] == [[EMAIL]]
