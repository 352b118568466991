from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from notifications.delivery import publish_notifications, send_notification_email
from notifications.models import Notification

# A younger row is still with the request or the task that delivers it first.
REDELIVERY_DELAY = timedelta(seconds=30)
REDELIVERY_BATCH_SIZE = 1000


@shared_task
def send_notification_emails(notification_ids: list[str]) -> None:
    for notification_id in notification_ids:
        send_notification_email(notification_id)


@shared_task
def redeliver_notifications() -> None:
    """Deliver what a Redis or SMTP outage left pending."""
    overdue = Notification.objects.filter(created_at__lte=timezone.now() - REDELIVERY_DELAY).order_by("created_at")
    publish_notifications(list(overdue.filter(is_publish_pending=True)[:REDELIVERY_BATCH_SIZE]))
    for notification_id in overdue.filter(is_email_pending=True).values_list("id", flat=True)[:REDELIVERY_BATCH_SIZE]:
        send_notification_email(notification_id)
