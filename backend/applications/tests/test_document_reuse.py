import pytest
from dateutil.relativedelta import relativedelta
from django.utils import timezone

from applications.models import Document
from applications.services.stored_files import delete_due_files
from applications.tests.factories import ApplicationFactory, DocumentFactory
from applications.tests.helpers import get_detail, post_action

pytestmark = pytest.mark.django_db

GOODS_DOCUMENT_KINDS = {"vehicle_registration", "roadworthy", "id_copy", "insurance"}


@pytest.fixture
def previous(operator):
    return ApplicationFactory(owner=operator, approved=True, with_documents=True)


@pytest.fixture
def draft(previous):
    return ApplicationFactory(owner=previous.owner, vehicle=previous.vehicle, country_id="NA")


def get_reusable_kinds(client, draft):
    return {document["kind"] for document in get_detail(client, draft)["reusableDocuments"]}


def test_same_vehicle_is_offered_every_document(operator_client, draft):
    assert get_reusable_kinds(operator_client, draft) == GOODS_DOCUMENT_KINDS


def test_other_vehicle_is_offered_only_id_copy(operator_client, previous):
    assert get_reusable_kinds(operator_client, ApplicationFactory(owner=previous.owner)) == {"id_copy"}


def test_another_operators_documents_are_not_offered(operator_client, operator):
    ApplicationFactory(approved=True, with_documents=True)

    assert get_reusable_kinds(operator_client, ApplicationFactory(owner=operator)) == set()


def test_attached_superseded_and_unrequired_kinds_are_not_offered(operator_client, previous, draft):
    DocumentFactory(application=draft, kind="insurance")
    previous.documents.filter(kind="roadworthy").update(superseded_at=timezone.now())
    DocumentFactory(application=previous, kind="operating_licence")

    assert get_reusable_kinds(operator_client, draft) == {"vehicle_registration", "id_copy"}


def test_reused_documents_satisfy_submit(operator_client, draft):
    post_action(operator_client, draft, "reuse-documents")

    assert post_action(operator_client, draft, "submit").status_code == 200


def test_repeated_reuse_attaches_once(operator_client, draft):
    post_action(operator_client, draft, "reuse-documents")

    assert len(post_action(operator_client, draft, "reuse-documents").json()["documents"]) == len(GOODS_DOCUMENT_KINDS)


def test_deleting_copies_keeps_shared_files(operator_client, draft, stored_objects):
    stored_objects.update(dict.fromkeys(Document.objects.values_list("file_key", flat=True), b"content"))
    post_action(operator_client, draft, "reuse-documents")

    operator_client.delete(f"/api/applications/{draft.id}")
    delete_due_files()

    assert len(stored_objects) == len(GOODS_DOCUMENT_KINDS)


@pytest.mark.parametrize(("extra_days", "expected_kinds"), [(-1, set()), (1, {"roadworthy", "insurance"})])
def test_annual_documents_are_possibly_outdated_after_11_months(operator_client, draft, extra_days, expected_kinds):
    Document.objects.update(uploaded_at=timezone.now() - relativedelta(months=11, days=extra_days))

    documents = post_action(operator_client, draft, "reuse-documents").json()["documents"]

    assert {document["kind"] for document in documents if document["isPossiblyOutdated"]} == expected_kinds
