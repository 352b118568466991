from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import SessionToken, User
from accounts.sessions import issue_authorization_code
from accounts.tests.browser import (
    CODE_CHALLENGE,
    CODE_VERIFIER,
    PASSWORD,
    get_page_text,
    get_redirect_query,
    start_authorization,
    submit_sign_in,
)
from accounts.tests.factories import UserFactory
from common.tests.concurrency import THREAD_COUNT, run_concurrently

pytestmark = pytest.mark.django_db


def exchange_code(api_client, code, code_verifier=CODE_VERIFIER):
    return api_client.post("/api/session", {"code": code, "codeVerifier": code_verifier})


def fail_until_locked_out(client, email, **extra):
    for _ in range(5):
        submit_sign_in(client, email, "wrong password", **extra)


def test_sign_in_redirects_to_app_with_code_and_state(client, account):
    response = submit_sign_in(client, account.email)

    assert response["Location"].startswith("tsela://auth?code=")
    assert get_redirect_query(response)["state"] == "state-1"


def test_code_is_exchanged_for_working_token(client, api_client, account):
    code = get_redirect_query(submit_sign_in(client, account.email))["code"]

    session = exchange_code(api_client, code).json()

    assert session["user"]["email"] == account.email
    assert api_client.get("/api/me", HTTP_AUTHORIZATION=f"Bearer {session['token']}").json() == session["user"]


def test_sign_in_ignores_email_case(client, account):
    assert submit_sign_in(client, " THANDI@example.test").status_code == 302


def test_browser_session_ends_when_code_is_issued(client, account):
    submit_sign_in(client, account.email)

    assert dict(client.session) == {}


@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": "tsela://auth/other"},
        {"redirect_uri": "https://other.example/auth"},
        {"code_challenge": "short"},
        {"code_challenge_method": "plain"},
        {"state": ""},
    ],
)
def test_authorize_refuses_invalid_request(client, overrides):
    assert start_authorization(client, **overrides).status_code == 400


def test_sign_in_page_without_authorization_points_to_app(client):
    assert "Sign in from the app" in client.get("/auth/sign-in").text


def test_wrong_password_keeps_email_and_shows_error(client, account):
    response = submit_sign_in(client, account.email, "wrong password")

    assert "do not match" in response.text
    assert f'value="{account.email}"' in response.text


def test_unverified_account_gets_same_page_as_unknown_address(client):
    unknown_page = get_page_text(submit_sign_in(client, "new@example.test"))
    UserFactory(email="new@example.test", password=PASSWORD, is_email_verified=False)

    assert get_page_text(submit_sign_in(client, "new@example.test")) == unknown_page


def test_inactive_account_cannot_sign_in(client):
    user = UserFactory(password=PASSWORD, is_active=False)

    assert "do not match" in submit_sign_in(client, user.email).text


def test_reused_code_fails(api_client, account):
    code = issue_authorization_code(account, CODE_CHALLENGE)
    exchange_code(api_client, code)

    assert exchange_code(api_client, code).status_code == 400


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(59, 201), (60, 400)])
def test_code_expires_after_60_seconds(api_client, account, time_machine, age_seconds, expected_status):
    time_machine.move_to(timezone.now(), tick=False)
    code = issue_authorization_code(account, CODE_CHALLENGE)
    time_machine.shift(age_seconds)

    assert exchange_code(api_client, code).status_code == expected_status


def test_wrong_verifier_fails(api_client, account):
    code = issue_authorization_code(account, CODE_CHALLENGE)

    assert exchange_code(api_client, code, "x" * 43).status_code == 400


def test_wrong_verifier_consumes_code(api_client, account):
    code = issue_authorization_code(account, CODE_CHALLENGE)
    exchange_code(api_client, code, "x" * 43)

    assert exchange_code(api_client, code).status_code == 400


def test_code_of_account_deactivated_since_fails(api_client, account):
    code = issue_authorization_code(account, CODE_CHALLENGE)
    User.objects.update(is_active=False)

    assert exchange_code(api_client, code).status_code == 400


def test_exchange_ignores_stale_bearer_token(api_client, account):
    api_client.credentials(HTTP_AUTHORIZATION="Bearer expired")

    assert exchange_code(api_client, issue_authorization_code(account, CODE_CHALLENGE)).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_exchanges_create_one_session(account):
    code = issue_authorization_code(account, CODE_CHALLENGE)

    responses = run_concurrently([lambda: exchange_code(APIClient(), code)] * THREAD_COUNT)

    assert sorted(response.status_code for response in responses) == [201] + [400] * (THREAD_COUNT - 1)
    assert SessionToken.objects.count() == 1


def test_five_failures_lock_out_correct_password(client, account):
    fail_until_locked_out(client, account.email.upper())

    response = submit_sign_in(client, account.email)

    assert response.status_code == 429
    assert "Too many attempts" in response.text


def test_lockout_does_not_affect_other_account_at_same_address(client, account):
    fail_until_locked_out(client, "other@example.test")

    assert submit_sign_in(client, account.email).status_code == 302


def test_lockout_does_not_affect_same_account_at_other_address(client, account):
    fail_until_locked_out(client, account.email, REMOTE_ADDR="127.0.0.2")

    assert submit_sign_in(client, account.email).status_code == 302


def test_lockout_ends_after_15_minutes(client, account, time_machine):
    fail_until_locked_out(client, account.email)
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert submit_sign_in(client, account.email).status_code == 302


def test_sign_in_rate_is_limited_by_address(client, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "sign_in": "2/minute"}

    statuses = [submit_sign_in(client, f"user{index}@example.test").status_code for index in range(3)]

    assert statuses == [200, 200, 429]
