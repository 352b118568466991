from smtplib import SMTPRecipientsRefused, SMTPServerDisconnected
from unittest.mock import patch

import pytest
from axes.models import AccessLog
from django.core import mail
from django.db import connection
from django.utils import timezone

from accounts.models import OperatorProfile, User
from accounts.tests.browser import PASSWORD, submit_sign_in
from accounts.tests.clients import create_api_client
from accounts.tests.factories import OperatorFactory
from applications.models import Application, PendingUpload, Status
from applications.tests.factories import ApplicationFactory, DocumentFactory, MessageFactory
from payments.services.checkout import start_payment
from payments.tests.factories import PaymentFactory

pytestmark = pytest.mark.django_db

EMAIL = "zanele.qwabe@example.test"
PERSONAL_TEXTS = ["zanele", "qwabe", "821119999", "5556667778", "installation-77", "127.0.0.77"]


@pytest.fixture
def requester(stored_objects):
    return OperatorFactory(
        email=EMAIL,
        password=PASSWORD,
        profile__legal_name="Zanele Qwabe",
        profile__phone="+27821119999",
        profile__tax_number="5556667778",
        profile__deletion_requested_at=timezone.now(),
    )


@pytest.fixture
def run_clearing(administrator_client, requester, django_capture_on_commit_callbacks):
    def run_action():
        form = {"action": "clear_requests", "_selected_action": requester.id, "is_confirmed": "yes"}
        with django_capture_on_commit_callbacks(execute=True):
            return administrator_client.post("/admin/privacy/deletionrequest/", form, follow=True)

    return run_action


def find_tables_containing(texts):
    table_names = set()
    with connection.cursor() as cursor:
        for table_name in connection.introspection.table_names():
            query = f'SELECT 1 FROM "{table_name}" AS source_row WHERE source_row::text ILIKE ANY(%s)'
            cursor.execute(query, [[f"%{text}%" for text in texts]])
            if cursor.fetchone():
                table_names.add(table_name)
    return table_names


def store_document(stored_objects, application, kind):
    document = DocumentFactory(application=application, kind=kind)
    stored_objects[document.file_key] = b"content"
    return document


def create_review_history(requester, reviewer_client):
    """Take an application through a request for information and messages, each naming the person, to approval."""
    operator_client = create_api_client(requester)
    operator_client.put("/api/me/push-token", {"pushToken": "installation-77"})
    application = ApplicationFactory(owner=requester, under_review=True, with_documents=True)
    path = f"/api/applications/{application.id}"
    request_body = {"expectedVersion": application.version, "text": "Zanele, send a clearer copy."}
    reviewer_client.post(f"{path}/request-info", request_body)
    for api_client in (operator_client, reviewer_client):
        api_client.post("/api/messages", {"applicationId": application.id, "body": "Qwabe is on 0821119999."})
    version = operator_client.post(f"{path}/resubmit").json()["version"]
    assert reviewer_client.post(f"{path}/approve", {"expectedVersion": version}).status_code == 200


def test_no_personal_detail_remains_in_database(requester, run_clearing, client, reviewer_client, administrator_client):
    submit_sign_in(client, EMAIL, REMOTE_ADDR="127.0.0.77")
    submit_sign_in(client, EMAIL.upper(), "wrong password", REMOTE_ADDR="127.0.0.77")
    administrator_client.post(f"/admin/accounts/user/{requester.id}/change/", {"email": EMAIL, "is_active": "on"})
    create_review_history(requester, reviewer_client)
    assert find_tables_containing(PERSONAL_TEXTS) >= {
        "accounts_sessiontoken",
        "applications_applicationevent",
        "applications_message",
        "axes_accessattempt",
        "axes_accesslog",
        "django_admin_log",
    }

    run_clearing()

    assert find_tables_containing(PERSONAL_TEXTS) == set()


def test_admin_log_of_deleted_sign_in_record_is_cleared(run_clearing, client, administrator_client):
    submit_sign_in(client, EMAIL)
    administrator_client.post(
        f"/admin/axes/accesslog/{AccessLog.objects.get(username=EMAIL).id}/delete/", {"post": "yes"}
    )
    assert "django_admin_log" in find_tables_containing([EMAIL])

    run_clearing()

    assert find_tables_containing([EMAIL]) == set()


def test_application_paid_at_gateway_blocks_clearing(requester, run_clearing, fake_gateway):
    application = ApplicationFactory(owner=requester, awaiting_payment=True)
    payment = start_payment(application.pk, return_url="tsela://payment")
    fake_gateway.set_status(payment, "paid")

    assert "A paid application is undecided" in run_clearing().text


def test_encrypted_fields_are_cleared(requester, run_clearing):
    run_clearing()

    assert OperatorProfile.objects.values_list("id_number", "reg_number").get(user=requester) == ("Deleted",) * 2


def test_bucket_keeps_only_vehicle_documents_of_submitted_applications(requester, run_clearing, stored_objects):
    approved, draft = ApplicationFactory(owner=requester, approved=True), ApplicationFactory(owner=requester)
    retained_document = store_document(stored_objects, approved, "roadworthy")
    store_document(stored_objects, approved, "id_copy")
    store_document(stored_objects, draft, "insurance")
    stored_objects[PendingUpload.objects.create(application=draft, kind="id_copy").file_key] = b"content"

    run_clearing()

    assert set(stored_objects) == {retained_document.file_key}


def test_permits_payments_and_decisions_remain(requester, run_clearing, reviewer_client):
    approved = ApplicationFactory(owner=requester, approved=True)
    payment = PaymentFactory(application=approved, paid=True)
    rejected = ApplicationFactory(owner=requester, rejected=True)

    run_clearing()

    approved_detail = reviewer_client.get(f"/api/applications/{approved.id}").json()
    assert approved_detail["permit"]["number"] == approved.permit.number
    assert approved_detail["payments"][0]["gatewayRef"] == payment.gateway_ref
    assert Application.objects.get(id=rejected.id).decision_reason == rejected.decision_reason


def test_drafts_and_their_vehicles_are_deleted(requester, run_clearing):
    ApplicationFactory(owner=requester)

    run_clearing()

    assert (requester.applications.count(), requester.vehicles.count()) == (0, 0)


def test_unpaid_application_is_cancelled(requester, run_clearing):
    ApplicationFactory(owner=requester, awaiting_payment=True)

    run_clearing()

    assert requester.applications.get().status == Status.CANCELLED


def test_other_operators_keep_their_data(run_clearing):
    message = MessageFactory()

    run_clearing()

    assert message.application.messages.count() == 1
    assert OperatorProfile.objects.get(user=message.sender).legal_name == "Thandi Mokoena"


def test_account_is_closed(requester, run_clearing, client):
    api_client = create_api_client(requester)

    run_clearing()

    assert api_client.get("/api/me").status_code == 401
    assert "do not match" in submit_sign_in(client, EMAIL).text


def test_requester_is_emailed(run_clearing):
    run_clearing()

    assert [message.to for message in mail.outbox] == [[EMAIL]]


@pytest.mark.parametrize("status", ["under_review", "info_requested"])
def test_undecided_paid_application_blocks_clearing(requester, run_clearing, status):
    ApplicationFactory(owner=requester, **{status: True})

    assert "A paid application is undecided" in run_clearing().text
    assert User.objects.get(email=EMAIL).is_active
    assert mail.outbox == []


def test_nothing_is_cleared_while_smtp_is_down(run_clearing):
    with patch("django.core.mail.message.EmailMessage.send", side_effect=SMTPServerDisconnected):
        assert "The email could not be sent" in run_clearing().text

    assert User.objects.get(email=EMAIL).profile.legal_name == "Zanele Qwabe"


def test_nonexistent_mailbox_does_not_block_clearing(run_clearing):
    with patch("django.core.mail.message.EmailMessage.send", side_effect=SMTPRecipientsRefused({EMAIL: (550, b"")})):
        run_clearing()

    assert not User.objects.filter(email=EMAIL).exists()


def test_action_asks_for_confirmation(requester, administrator_client):
    form = {"action": "clear_requests", "_selected_action": requester.id}

    assert "This cannot be undone" in administrator_client.post("/admin/privacy/deletionrequest/", form).text
    assert User.objects.get(email=EMAIL).is_active
