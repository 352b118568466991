from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import AuthorizationCode, SessionToken, User, hash_secret
from accounts.sessions import create_session, issue_authorization_code
from accounts.tasks import purge_expired_credentials
from accounts.tests.browser import CODE_CHALLENGE
from accounts.tests.clients import create_api_client
from accounts.tests.factories import OperatorFactory, ReviewerFactory, UserFactory

pytestmark = pytest.mark.django_db


def test_token_is_stored_hashed(operator):
    token = create_session(operator)

    assert SessionToken.objects.get().key == hash_secret(token) != token


def test_stored_hash_is_not_accepted_as_token(api_client, operator):
    api_client.credentials(HTTP_AUTHORIZATION=f"Bearer {hash_secret(create_session(operator))}")

    assert api_client.get("/api/me").status_code == 401


def test_sign_out_ends_only_this_device(operator):
    phone, tablet = create_api_client(operator), create_api_client(operator)

    phone.delete("/api/session")

    assert (phone.get("/api/me").status_code, tablet.get("/api/me").status_code) == (401, 200)


@pytest.mark.parametrize(
    ("user_factory", "idle_time", "expected_status"),
    [
        (OperatorFactory, timedelta(days=89), 200),
        (OperatorFactory, timedelta(days=90), 401),
        (ReviewerFactory, timedelta(hours=11), 200),
        (ReviewerFactory, timedelta(hours=12), 401),
    ],
)
def test_session_expires_when_idle(time_machine, user_factory, idle_time, expected_status):
    api_client = create_api_client(user_factory())
    time_machine.move_to(timezone.now() + idle_time)

    assert api_client.get("/api/me").status_code == expected_status


def test_use_extends_session(operator_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=80))
    operator_client.get("/api/me")
    time_machine.shift(timedelta(days=80))

    assert operator_client.get("/api/me").status_code == 200


def test_deactivated_account_is_refused(operator, operator_client):
    User.objects.filter(id=operator.id).update(is_active=False)

    assert operator_client.get("/api/me").status_code == 401


def test_authentication_takes_one_query(operator_client, django_assert_num_queries):
    # The second query reads the profile.
    with django_assert_num_queries(2):
        operator_client.get("/api/me")


def test_push_token_is_stored_with_this_device(operator, operator_client):
    create_session(operator)

    operator_client.put("/api/me/push-token", {"pushToken": "installation-1"})

    assert sorted(SessionToken.objects.values_list("push_token", flat=True)) == ["", "installation-1"]


def test_purge_removes_only_expired_credentials(operator, reviewer, time_machine):
    create_session(operator)
    create_session(reviewer)
    issue_authorization_code(operator, CODE_CHALLENGE)
    time_machine.move_to(timezone.now() + timedelta(days=1))

    purge_expired_credentials()

    assert SessionToken.objects.get().user == operator
    assert not AuthorizationCode.objects.exists()


def test_purge_removes_accounts_unverified_for_30_days():
    month_ago = timezone.now() - timedelta(days=31)
    UserFactory(is_email_verified=False, created_at=month_ago)
    expected_users = {UserFactory(is_email_verified=False), UserFactory(created_at=month_ago)}

    purge_expired_credentials()

    assert set(User.objects.all()) == expected_users
