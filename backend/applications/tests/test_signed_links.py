"""The document routes against a real S3 server."""

from datetime import timedelta

import httpx
import pytest
import time_machine
from django.conf import settings as django_settings
from django.utils import timezone

from applications.file_inspection import MAX_FILE_SIZE_BYTES
from applications.models import Document
from applications.tests.factories import ApplicationFactory
from applications.tests.helpers import request_upload
from applications.tests.sample_files import build_image
from common.storage import create_download_link, create_upload_link
from common.tests.minio import run_minio
from common.tests.processes import find_free_port

pytestmark = pytest.mark.django_db

JPEG = build_image()


def override_storage_options(settings, options):
    storage = settings.STORAGES["default"]
    settings.STORAGES = {**settings.STORAGES, "default": {**storage, "OPTIONS": {**storage["OPTIONS"], **options}}}


@pytest.fixture(scope="module")
def minio_options(tmp_path_factory):
    with run_minio(tmp_path_factory.mktemp("minio"), django_settings.S3_BUCKET) as options:
        yield options


@pytest.fixture
def minio_storage(settings, minio_options):
    override_storage_options(settings, minio_options)


@pytest.fixture
def upload(minio_storage, operator_client, operator):
    return request_upload(operator_client, ApplicationFactory(owner=operator)).json()


@pytest.fixture
def document(operator_client, upload):
    send_file(upload["upload"], JPEG).raise_for_status()
    return confirm_upload(operator_client, upload).json()


def send_file(link, content, **field_overrides):
    return httpx.post(link["url"], data=link["fields"] | field_overrides, files={"file": content}, trust_env=False)


def download_file(url):
    return httpx.get(url, trust_env=False)


def confirm_upload(client, upload):
    return client.post(f"/api/documents/{upload['id']}/confirm")


def rewind_clock(minutes):
    return time_machine.travel(timezone.now() - timedelta(minutes=minutes))


def test_signed_link_serves_document_with_verified_type(document):
    response = download_file(document["url"])

    assert (response.content, response.headers["content-type"]) == (JPEG, "image/jpeg")


def test_unsigned_link_is_refused(document):
    assert download_file(document["url"].split("?")[0]).status_code == 403


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (11, 403)])
def test_download_link_expires(document, age_minutes, expected_status):
    with rewind_clock(age_minutes):
        url = create_download_link(Document.objects.get().file_key)

    assert download_file(url).status_code == expected_status


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 204), (11, 403)])
def test_upload_link_expires(minio_storage, age_minutes, expected_status):
    with rewind_clock(age_minutes):
        link = create_upload_link("incoming/expiry", MAX_FILE_SIZE_BYTES)

    assert send_file(link, JPEG).status_code == expected_status


def test_file_of_maximum_size_is_attached(operator_client, upload):
    send_file(upload["upload"], JPEG.ljust(MAX_FILE_SIZE_BYTES))

    assert confirm_upload(operator_client, upload).json()["sizeBytes"] == MAX_FILE_SIZE_BYTES


def test_file_of_maximum_size_is_stored_whole(operator_client, upload):
    content = JPEG.ljust(MAX_FILE_SIZE_BYTES)
    send_file(upload["upload"], content)

    assert download_file(confirm_upload(operator_client, upload).json()["url"]).content == content


def test_oversize_upload_is_refused(upload):
    assert "EntityTooLarge" in send_file(upload["upload"], JPEG.ljust(MAX_FILE_SIZE_BYTES + 1)).text


def test_confirm_reports_missing_object(operator_client, upload):
    assert confirm_upload(operator_client, upload).json()["code"] == "upload_missing"


def test_second_upload_does_not_replace_confirmed_document(operator_client, upload, document):
    send_file(upload["upload"], build_image("PNG")).raise_for_status()

    assert download_file(confirm_upload(operator_client, upload).json()["url"]).content == JPEG


def test_upload_link_cannot_write_another_key(upload, document):
    assert send_file(upload["upload"], b"replacement", key=Document.objects.get().file_key).status_code == 403


def test_unreachable_storage_gives_503(operator_client, operator, settings):
    override_storage_options(settings, {"endpoint_url": f"http://127.0.0.1:{find_free_port()}"})
    upload = request_upload(operator_client, ApplicationFactory(owner=operator)).json()

    response = confirm_upload(operator_client, upload)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
