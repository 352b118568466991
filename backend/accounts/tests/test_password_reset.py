import pytest
from django.core import mail

from accounts.models import User
from accounts.sessions import issue_authorization_code
from accounts.tests.browser import CODE_CHALLENGE, get_emailed_path, get_page_text, submit_sign_in
from accounts.tests.clients import create_api_client
from accounts.tests.factories import UserFactory

# Emails follow a real commit.
pytestmark = pytest.mark.django_db(transaction=True)

NEW_PASSWORD = "gravel road to maseru"


def reset_password(client, email):
    client.post("/auth/reset", {"email": email})
    form_path = client.get(get_emailed_path())["Location"]
    return client.post(form_path, {"new_password1": NEW_PASSWORD, "new_password2": NEW_PASSWORD}, follow=True)


def test_reset_sets_new_password(client, account):
    assert "Password changed" in reset_password(client, account.email).text
    assert submit_sign_in(client, account.email, NEW_PASSWORD).status_code == 302


def test_reset_ends_every_session(client, account):
    api_clients = [create_api_client(account), create_api_client(account)]

    reset_password(client, account.email)

    assert [api_client.get("/api/me").status_code for api_client in api_clients] == [401, 401]


def test_reset_invalidates_unused_sign_in_code(client, account):
    issue_authorization_code(account, CODE_CHALLENGE)

    reset_password(client, account.email)

    assert not account.authorization_codes.exists()


def test_reset_link_works_once(client, account):
    reset_password(client, account.email)

    assert "This link has expired" in client.get(get_emailed_path(), follow=True).text


def test_reset_lifts_lockout(client, account):
    for _ in range(5):
        submit_sign_in(client, account.email, "wrong password")

    reset_password(client, account.email)

    assert submit_sign_in(client, account.email, NEW_PASSWORD).status_code == 302


def test_reset_verifies_email(client):
    user = UserFactory(is_email_verified=False)

    reset_password(client, user.email)

    assert User.objects.get().is_email_verified


@pytest.mark.parametrize("path", ["/auth/reset", "/auth/resend"])
def test_page_does_not_reveal_whether_address_has_account(client, path):
    unknown_address_page = get_page_text(client.post(path, {"email": "new@example.test"}))
    UserFactory(email="new@example.test", is_email_verified=False)

    assert get_page_text(client.post(path, {"email": "new@example.test"})) == unknown_address_page
    assert len(mail.outbox) == 1


def test_inactive_account_gets_no_reset_email(client):
    client.post("/auth/reset", {"email": UserFactory(is_active=False).email})

    assert mail.outbox == []
