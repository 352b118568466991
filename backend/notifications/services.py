from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from common.tasks import enqueue_on_commit
from notifications.delivery import publish_notifications
from notifications.models import CATEGORY_BY_EVENT_TYPE, Notification, NotificationPref
from notifications.tasks import send_notification_emails


def create_notification(
    *, user_id: UUID, event_type: str, title: str, body: str, target_type: str, target_id: UUID, email_body: str = ""
) -> None:
    """Write an inbox row in the caller's transaction. The socket event and the email follow the commit."""
    notification = Notification(
        user_id=user_id,
        event_type=event_type,
        title=title,
        body=body,
        target_type=target_type,
        target_id=target_id,
        email_body=email_body,
    )
    create_notifications([notification])


def create_notifications(notifications: list[Notification]) -> None:
    """The bulk form of `create_notification`, for unsaved rows. Rows for a closed account are dropped."""
    prefs_by_user_id = _get_prefs_of_active_users({notification.user_id for notification in notifications})
    notifications = [notification for notification in notifications if notification.user_id in prefs_by_user_id]
    if not notifications:
        return
    for notification in notifications:
        notification.category = CATEGORY_BY_EVENT_TYPE[notification.event_type]
        notification.should_alert = prefs_by_user_id[notification.user_id].is_category_enabled(notification.category)
        notification.is_email_pending = notification.should_alert
        notification.is_publish_pending = True
    Notification.objects.bulk_create(notifications)

    transaction.on_commit(lambda: publish_notifications(notifications), robust=True)
    if email_ids := [str(notification.id) for notification in notifications if notification.is_email_pending]:
        enqueue_on_commit(send_notification_emails, email_ids)


def _get_prefs_of_active_users(user_ids: set[UUID]) -> dict[UUID, NotificationPref]:
    users = (
        User.objects.filter(id__in=user_ids, is_active=True)
        .select_related("notification_pref")
        .only("notification_pref")
    )
    return {user.id: get_prefs(user) for user in users}


def get_prefs(user: User) -> NotificationPref:
    return getattr(user, "notification_pref", None) or NotificationPref(user=user)


def save_prefs(user: User, fields: dict[str, Any]) -> NotificationPref:
    prefs, _ = NotificationPref.objects.update_or_create(user=user, defaults=fields)
    return prefs


def count_unread_notifications(user: User) -> int:
    return user.notifications.filter(read_at=None).count()


def mark_notifications_read(user: User, notification_ids: list[UUID] | None) -> None:
    """Mark the user's notifications in `notification_ids` as read, or all of them if it is None."""
    notifications = user.notifications.filter(read_at=None)
    if notification_ids is not None:
        notifications = notifications.filter(id__in=notification_ids)
    notifications.update(read_at=timezone.now())
