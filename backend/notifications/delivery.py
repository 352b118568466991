"""Delivers stored notifications to sockets and by email, and clears their pending flags."""

from uuid import UUID

from django.db import transaction

from common.channel_groups import send_to_groups
from common.mail import send_styled_email
from notifications.live_events import build_group_message, get_user_group_name
from notifications.models import Notification
from notifications.serializers import NotificationSerializer


def publish_notifications(notifications: list[Notification]) -> None:
    rows = NotificationSerializer(notifications, many=True).data
    messages = [
        build_group_message(get_user_group_name(item.user_id), {"type": "notification.created", "notification": row})
        for item, row in zip(notifications, rows, strict=True)
    ]
    if send_to_groups(messages):
        Notification.objects.filter(id__in=[item.id for item in notifications]).update(is_publish_pending=False)


@transaction.atomic
def send_notification_email(notification_id: UUID | str) -> None:
    """Send the email if it is still pending. The row lock stops a concurrent worker from sending it too."""
    pending = Notification.objects.filter(id=notification_id, is_email_pending=True)
    notification = pending.select_related("user").select_for_update(skip_locked=True, of=["self"]).first()
    if notification is None:
        return
    body = notification.email_body or f"{notification.body}\n\nOpen the Tsela app for the details."
    if send_styled_email(recipient=notification.user.email, subject=notification.title, body=body):
        pending.update(is_email_pending=False)
