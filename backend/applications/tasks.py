from celery import shared_task

from applications.services.stored_files import delete_due_files, delete_expired_uploads


@shared_task
def delete_unreferenced_files() -> None:
    delete_due_files()


@shared_task
def purge_abandoned_uploads() -> None:
    delete_expired_uploads()
    delete_due_files()
