from uuid import UUID, uuid4

from django.db import transaction

from accounts.models import User
from applications.models import Application, Message, Status
from applications.notifications import notify_involved_reviewers, notify_operator
from applications.transitions import build_status_conflict, lock_application, publish_application_event
from common.errors import ConflictError, build_id_conflict
from notifications.models import EventType

MAX_MESSAGES_PER_APPLICATION = 1000


@transaction.atomic
def send_message(application_id: UUID, *, sender: User, body: str, message_id: UUID | None = None) -> Message:
    """Append to the application's thread. A retry with the same message_id returns the first message."""
    application = lock_application(application_id)
    if application.status == Status.DRAFT:
        raise build_status_conflict(application)
    if message_id and (existing := Message.objects.filter(pk=message_id).first()):
        if (existing.application_id, existing.sender_id) != (application.pk, sender.pk):
            raise build_id_conflict()
        return existing
    if application.messages.count() >= MAX_MESSAGES_PER_APPLICATION:
        raise ConflictError("This conversation is full. Contact the agency directly.", code="message_limit")

    message = Message.objects.create(id=message_id or uuid4(), application=application, sender=sender, body=body)
    rows = Application.objects.filter(pk=application.pk)
    if sender.pk == application.owner_id:
        rows.update(has_unread_for_reviewer=True)
        notify_involved_reviewers(application, EventType.MESSAGE, "New message")
    else:
        rows.update(has_unread_for_operator=True)
        notify_operator(application, EventType.MESSAGE, "New message")
    publish_application_event(application, "message.created")
    return message


def mark_messages_read(application: Application, reader: User) -> None:
    """Clear the unread flag of the reader's side. All reviewers share one flag."""
    flag_name = "has_unread_for_operator" if reader.pk == application.owner_id else "has_unread_for_reviewer"
    if Application.objects.filter(pk=application.pk, **{flag_name: True}).update(**{flag_name: False}):
        publish_application_event(application)
