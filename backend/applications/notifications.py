"""Inbox notifications about an application."""

from uuid import UUID

from accounts.models import Role
from applications.models import Application
from notifications.models import TargetType
from notifications.services import create_notification


def describe_application(application: Application) -> str:
    return f"{application.country}, {application.registration}"


def notify_operator(application: Application, event_type: str, title: str, email_body: str = "") -> None:
    create_notification(
        user_id=application.owner_id,
        event_type=event_type,
        title=title,
        body=describe_application(application),
        target_type=TargetType.APPLICATION,
        target_id=application.pk,
        email_body=email_body,
    )


def find_involved_reviewer_ids(application: Application) -> set[UUID]:
    events = application.events.filter(actor__role=Role.REVIEWER)
    messages = application.messages.filter(sender__role=Role.REVIEWER)
    return {*events.values_list("actor__id", flat=True), *messages.values_list("sender_id", flat=True)}


def notify_involved_reviewers(application: Application, event_type: str, title: str) -> None:
    """Notify each reviewer who has changed the application's status or written in its thread."""
    for reviewer_id in find_involved_reviewer_ids(application):
        create_notification(
            user_id=reviewer_id,
            event_type=event_type,
            title=title,
            body=describe_application(application),
            target_type=TargetType.APPLICATION,
            target_id=application.pk,
        )
