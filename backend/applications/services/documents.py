from contextlib import suppress
from tempfile import TemporaryFile
from typing import TypedDict
from uuid import UUID, uuid4

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from applications.file_inspection import FILE_EXTENSIONS, MAX_FILE_SIZE_BYTES, InvalidFileError, inspect_file
from applications.models import EDITABLE_STATUSES, Application, Document, PendingUpload
from applications.services.stored_files import UPLOAD_LIFETIME, delete_documents, schedule_file_deletion
from applications.transitions import build_status_conflict, lock_application, publish_application_event
from common.errors import ConflictError, ServiceUnavailableError
from common.storage import FileTooLargeError, MissingFileError, delete_file, download_file, save_file

MAX_DOCUMENTS_PER_KIND = 5
MAX_PENDING_UPLOADS_PER_APPLICATION = 100


class StoredFile(TypedDict):
    file_key: str
    mime: str
    size_bytes: int


def lock_editable_application(application_id: UUID) -> Application:
    application = lock_application(application_id)
    if application.status not in EDITABLE_STATUSES:
        raise build_status_conflict(application)
    return application


def check_document_count(application: Application, kind: str) -> None:
    if application.documents.filter(kind=kind, superseded_at=None).count() >= MAX_DOCUMENTS_PER_KIND:
        message = f"You can attach up to {MAX_DOCUMENTS_PER_KIND} files for each document. Remove one first."
        raise ConflictError(message, code="document_limit")


@transaction.atomic
def start_upload(application_id: UUID, kind: str) -> PendingUpload:
    application = lock_editable_application(application_id)
    check_document_count(application, kind)
    if application.pending_uploads.count() >= MAX_PENDING_UPLOADS_PER_APPLICATION:
        raise ConflictError("Too many uploads were left unfinished. Try again in a few hours.", code="upload_limit")
    upload = PendingUpload.objects.create(application=application, kind=kind)
    # The link outlives confirmation and can write the key again, so this deletion is never withdrawn.
    schedule_file_deletion([upload.file_key], UPLOAD_LIFETIME)
    return upload


@transaction.atomic
def attach_document(upload: PendingUpload, *, file_key: str, mime: str, size_bytes: int) -> Document:
    application = lock_editable_application(upload.application_id)
    deleted_count, _ = PendingUpload.objects.filter(pk=upload.pk).delete()
    if not deleted_count:
        # A concurrent request confirmed the upload, or a change of vehicle discarded it.
        return get_object_or_404(Document, pk=upload.pk)
    check_document_count(application, upload.kind)
    publish_application_event(application)
    return Document.objects.create(
        id=upload.pk, application=application, kind=upload.kind, file_key=file_key, mime=mime, size_bytes=size_bytes
    )


def store_verified_copy(upload: PendingUpload) -> StoredFile:
    # On disk, because a worker thread keeps the memory of the largest file that it has read.
    with TemporaryFile() as file:
        try:
            size_bytes = download_file(upload.file_key, file, MAX_FILE_SIZE_BYTES)
        except FileTooLargeError as error:
            raise InvalidFileError("file_too_large") from error
        mime = inspect_file(file)
        file_key = f"documents/{uuid4()}.{FILE_EXTENSIONS[mime]}"
        # Takes effect only if the file is never attached.
        schedule_file_deletion([file_key], UPLOAD_LIFETIME)
        save_file(file_key, file, mime)
    return {"file_key": file_key, "mime": mime, "size_bytes": size_bytes}


def confirm_document_upload(owner: User, upload_id: UUID) -> Document:
    """Verify the uploaded bytes and attach them under a key that no upload link can write. Safe to repeat.

    No row is locked while the bucket is read or written.
    """
    confirmed_documents = Document.objects.filter(pk=upload_id, application__owner=owner)
    upload = PendingUpload.objects.filter(pk=upload_id, application__owner=owner).first()
    if upload is None:
        return get_object_or_404(confirmed_documents)

    try:
        stored_file = store_verified_copy(upload)
    except MissingFileError as error:
        # A concurrent confirmation removes the incoming file after it commits.
        if document := confirmed_documents.first():
            return document
        raise ConflictError("The file did not arrive. Upload it again.", code="upload_missing") from error
    document = attach_document(upload, **stored_file)
    with suppress(ServiceUnavailableError):
        delete_file(upload.file_key)
    return document


@transaction.atomic
def remove_document(document: Document) -> None:
    """Delete the document, or mark it superseded if a reviewer has seen it."""
    application = lock_editable_application(document.application_id)
    documents = application.documents.filter(pk=document.pk, superseded_at=None)
    if application.info_requested_at and document.uploaded_at <= application.info_requested_at:
        documents.update(superseded_at=timezone.now())
    else:
        delete_documents(documents)
    publish_application_event(application)
