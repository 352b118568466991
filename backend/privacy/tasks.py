from datetime import timedelta

from celery import shared_task
from django.conf import settings
from django.urls import reverse
from django.utils import timezone

from accounts.models import User
from common.dates import format_date
from common.mail import send_styled_email
from privacy.models import DeletionRequest

REMINDER_LEAD_TIME = timedelta(days=7)


@shared_task(autoretry_for=(OSError,), retry_backoff=60, max_retries=5)
def send_deletion_reminders() -> None:
    """Email the administrators while any request is overdue or due within REMINDER_LEAD_TIME."""
    due_requests = DeletionRequest.objects.filter_due_by(timezone.localdate() + REMINDER_LEAD_TIME)
    oldest_request = due_requests.order_by("deletion_requested_at").first()
    if oldest_request is None:
        return
    body = (
        f"Data deletion requests that are overdue or due within {REMINDER_LEAD_TIME.days} days: "
        f"{due_requests.count()}. The earliest due date is {format_date(oldest_request.due_date)}."
    )
    for email in User.objects.filter(is_staff=True, is_active=True).values_list("email", flat=True):
        send_styled_email(
            recipient=email,
            subject="Data deletion requests are due",
            body=body,
            action_label="Open the requests",
            action_url=settings.PUBLIC_BASE_URL + reverse("admin:privacy_deletionrequest_changelist"),
        )
