import pytest
from axes.models import AccessLog
from django.core import mail

from accounts.models import User
from accounts.tests.browser import PASSWORD, get_emailed_path, submit_sign_in

pytestmark = pytest.mark.django_db


def invite_reviewer(client, capture_callbacks):
    with capture_callbacks(execute=True):
        return client.post("/admin/accounts/user/add/", {"email": "Naledi@example.test"})


def test_adding_user_creates_reviewer_without_admin_access(administrator_client, django_capture_on_commit_callbacks):
    invite_reviewer(administrator_client, django_capture_on_commit_callbacks)

    user = User.objects.get(email="naledi@example.test")
    assert (user.role, user.is_staff, user.has_usable_password()) == ("reviewer", False, False)


def test_invited_reviewer_chooses_password(administrator_client, client, django_capture_on_commit_callbacks):
    invite_reviewer(administrator_client, django_capture_on_commit_callbacks)

    client.post(client.get(get_emailed_path())["Location"], {"new_password1": PASSWORD, "new_password2": PASSWORD})

    assert mail.outbox[0].subject == "Your reviewer account is ready"
    assert submit_sign_in(client, "naledi@example.test").status_code == 302


def test_inviting_existing_address_shows_error(administrator_client, operator):
    response = administrator_client.post("/admin/accounts/user/add/", {"email": operator.email.upper()})

    assert "already exists" in response.text


def test_reviewer_cannot_open_admin(client, reviewer):
    client.force_login(reviewer, backend="accounts.backends.VerifiedEmailBackend")

    assert client.get("/admin/accounts/user/add/")["Location"].startswith("/admin/login/")


def test_deactivating_user_ends_sessions(administrator_client, reviewer, reviewer_client):
    administrator_client.post(f"/admin/accounts/user/{reviewer.id}/change/", {"email": reviewer.email})

    assert not reviewer.session_tokens.exists()


def test_sign_out_action_ends_sessions(administrator_client, operator, operator_client):
    administrator_client.post("/admin/accounts/user/", {"action": "sign_out_users", "_selected_action": operator.id})

    assert operator_client.get("/api/me").status_code == 401


def test_user_list_finds_operator_by_business_name(administrator_client, operator):
    assert operator.email in administrator_client.get("/admin/accounts/user/", {"q": "karoo"}).text


def test_changing_email_deletes_sign_in_records_of_old_address(administrator_client, operator):
    AccessLog.objects.create(username=operator.email)

    body = {"email": "new-address@example.test", "is_active": "on"}
    administrator_client.post(f"/admin/accounts/user/{operator.id}/change/", body)

    assert not AccessLog.objects.filter(username=operator.email).exists()
