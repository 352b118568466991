from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from botocore.exceptions import EndpointConnectionError
from django.utils import timezone

from applications.file_inspection import MAX_FILE_SIZE_BYTES
from applications.models import Document, PendingUpload
from applications.services.stored_files import UPLOAD_LIFETIME
from applications.tasks import purge_abandoned_uploads
from applications.tests.factories import ApplicationFactory, DocumentFactory
from applications.tests.fixtures import InMemoryS3Storage
from applications.tests.helpers import get_detail, post_action, request_upload, store_upload
from applications.tests.sample_files import build_image, build_pdf
from common.errors import ServiceUnavailableError

pytestmark = pytest.mark.django_db

JPEG = build_image()


@pytest.fixture
def draft(operator):
    return ApplicationFactory(owner=operator)


@pytest.fixture
def confirm_url(operator_client, stored_objects, draft):
    return store_upload(operator_client, stored_objects, draft, JPEG)


def fail_storage(method_name):
    return patch.object(InMemoryS3Storage, method_name, side_effect=EndpointConnectionError(endpoint_url="bucket"))


def purge_after_upload_lifetime():
    with time_machine.travel(timezone.now() + UPLOAD_LIFETIME):
        purge_abandoned_uploads()


def test_missing_temporary_directory_is_not_reported_as_missing_upload(
    operator_client, confirm_url, monkeypatch, tmp_path
):
    monkeypatch.setattr("tempfile.tempdir", str(tmp_path / "missing"))
    operator_client.raise_request_exception = False

    assert operator_client.post(confirm_url).json()["code"] == "server_error"


def test_confirm_moves_bytes_out_of_upload_key(operator_client, stored_objects, confirm_url):
    operator_client.post(confirm_url)

    assert stored_objects == {Document.objects.get().file_key: JPEG}


def test_type_and_size_come_from_content(operator_client, stored_objects, draft):
    content = build_pdf()

    document = operator_client.post(store_upload(operator_client, stored_objects, draft, content)).json()

    assert (document["mime"], document["sizeBytes"]) == ("application/pdf", len(content))


def test_unconfirmed_upload_is_not_attached(operator_client, draft, confirm_url):
    assert get_detail(operator_client, draft)["documents"] == []


def test_repeated_confirm_returns_same_document(operator_client, confirm_url):
    document_ids = [operator_client.post(confirm_url).json()["id"] for _ in range(2)]

    assert document_ids == [str(Document.objects.get().id)] * 2


def test_confirm_without_upload_is_refused(operator_client, stored_objects, confirm_url):
    stored_objects.clear()

    assert operator_client.post(confirm_url).json()["code"] == "upload_missing"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [(build_image("WEBP"), "file_type"), (JPEG.ljust(MAX_FILE_SIZE_BYTES + 1), "file_too_large")],
    ids=["webp", "oversize"],
)
def test_confirm_refuses_content_that_differs_from_declaration(
    operator_client, stored_objects, draft, content, expected_code
):
    response = operator_client.post(store_upload(operator_client, stored_objects, draft, content))

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


@pytest.mark.parametrize(("field_name", "value"), [("mime", "image/heic"), ("sizeBytes", MAX_FILE_SIZE_BYTES + 1)])
def test_upload_link_is_refused_for_declared_type_or_size(operator_client, draft, field_name, value):
    assert request_upload(operator_client, draft, **{field_name: value}).json()["fieldErrors"].keys() == {field_name}


def test_sixth_document_of_a_kind_is_refused(operator_client, draft):
    DocumentFactory.create_batch(5, application=draft)

    assert request_upload(operator_client, draft).json()["code"] == "document_limit"


def test_superseded_documents_do_not_count_toward_limit(operator_client, draft):
    DocumentFactory.create_batch(5, application=draft, superseded_at=timezone.now())

    assert request_upload(operator_client, draft).status_code == 201


def test_unfinished_uploads_are_limited(operator_client, draft, confirm_url, monkeypatch):
    monkeypatch.setattr("applications.services.documents.MAX_PENDING_UPLOADS_PER_APPLICATION", 1)

    assert request_upload(operator_client, draft).json()["code"] == "upload_limit"


def test_upload_cannot_be_confirmed_after_submit(operator_client, operator, stored_objects):
    draft = ApplicationFactory(owner=operator, with_documents=True)
    confirm_url = store_upload(operator_client, stored_objects, draft, JPEG)
    post_action(operator_client, draft, "submit")

    assert operator_client.post(confirm_url).json()["code"] == "invalid_status"


def test_download_link_expires_after_ten_minutes(operator_client, draft):
    document = DocumentFactory(application=draft)

    assert "X-Amz-Expires=600" in operator_client.get(f"/api/documents/{document.id}").json()["url"]


def test_document_under_review_cannot_be_deleted(operator_client, operator):
    document = DocumentFactory(application__owner=operator, application__under_review=True)

    assert operator_client.delete(f"/api/documents/{document.id}").status_code == 409


def test_replacement_is_new_and_original_is_superseded(operator_client, reviewer_client, operator, stored_objects):
    application = ApplicationFactory(owner=operator, info_requested=True)
    original = DocumentFactory(application=application, uploaded_at=timezone.now() - timedelta(days=1))

    operator_client.delete(f"/api/documents/{original.id}")
    operator_client.post(store_upload(operator_client, stored_objects, application, JPEG))

    documents = get_detail(reviewer_client, application)["documents"]
    assert [(row["isSuperseded"], row["isNew"]) for row in documents] == [(True, False), (False, True)]


def test_document_added_since_request_is_deleted_outright(operator_client, operator):
    document = DocumentFactory(application=ApplicationFactory(owner=operator, info_requested=True))

    operator_client.delete(f"/api/documents/{document.id}")

    assert not Document.objects.exists()


@pytest.mark.parametrize("method_name", ["_open", "_save"])
def test_confirm_can_be_retried_after_storage_outage(operator_client, confirm_url, method_name):
    with fail_storage(method_name):
        response = operator_client.post(confirm_url)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert operator_client.post(confirm_url).status_code == 200


def test_confirm_succeeds_when_only_cleanup_fails(operator_client, confirm_url):
    with fail_storage("delete"):
        assert operator_client.post(confirm_url).status_code == 200


def test_purge_removes_abandoned_upload(stored_objects, confirm_url):
    purge_after_upload_lifetime()

    assert stored_objects == {}
    assert not PendingUpload.objects.exists()


def test_purge_keeps_upload_in_progress(operator_client, confirm_url):
    purge_abandoned_uploads()

    assert operator_client.post(confirm_url).status_code == 200


def test_purge_keeps_confirmed_document(operator_client, stored_objects, confirm_url):
    operator_client.post(confirm_url)

    purge_after_upload_lifetime()

    assert list(stored_objects.values()) == [JPEG]


def test_purge_removes_files_of_deleted_draft(operator_client, stored_objects, draft, confirm_url):
    operator_client.post(confirm_url)
    operator_client.delete(f"/api/applications/{draft.id}")

    purge_abandoned_uploads()

    assert stored_objects == {}


def test_purge_resumes_after_storage_outage(stored_objects, confirm_url):
    with fail_storage("delete"), pytest.raises(ServiceUnavailableError):
        purge_after_upload_lifetime()

    purge_after_upload_lifetime()

    assert stored_objects == {}
