"""Removes files from the bucket.

Documents can share a file, and the bucket takes no part in a transaction. So a deletion is first recorded as a
FileDeletion row, and is carried out later only if no Document refers to the file.
"""

from collections.abc import Iterable
from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from applications.models import Document, FileDeletion, PendingUpload
from common.storage import delete_file

UPLOAD_LIFETIME = timedelta(hours=2)


def schedule_file_deletion(file_keys: Iterable[str], delay: timedelta = timedelta()) -> None:
    due_at = timezone.now() + delay
    FileDeletion.objects.bulk_create(FileDeletion(file_key=file_key, due_at=due_at) for file_key in file_keys)


@transaction.atomic
def delete_documents(documents: QuerySet[Document]) -> None:
    # Locks in id order, as copy_documents does.
    file_keys = documents.select_for_update(of=("self",)).order_by("pk").values_list("file_key", flat=True)
    schedule_file_deletion(set(file_keys))
    documents.delete()


def delete_due_files() -> None:
    """Delete each due file that no Document refers to. Safe to interrupt and to repeat."""
    for deletion in FileDeletion.objects.filter(due_at__lte=timezone.now()).iterator():
        if not Document.objects.filter(file_key=deletion.file_key).exists():
            delete_file(deletion.file_key)
        deletion.delete()


def delete_expired_uploads() -> None:
    PendingUpload.objects.filter(created_at__lte=timezone.now() - UPLOAD_LIFETIME).delete()
