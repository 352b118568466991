from datetime import timedelta

from axes.models import AccessAttempt, AccessLog
from celery import shared_task
from django.contrib.sessions.models import Session
from django.utils import timezone

from accounts.emails import send_pending_email
from accounts.models import AuthorizationCode, PendingAccountEmail, SessionToken, User

UNVERIFIED_ACCOUNT_RETENTION = timedelta(days=30)
SIGN_IN_LOG_RETENTION = timedelta(days=90)


@shared_task
def send_account_email(pending_email_id: int) -> None:
    send_pending_email(pending_email_id)


@shared_task
def redeliver_account_emails() -> None:
    """Send what a Redis or SMTP outage left pending."""
    for pending_email_id in PendingAccountEmail.objects.order_by("id").values_list("id", flat=True):
        send_pending_email(pending_email_id)


@shared_task
def purge_expired_credentials() -> None:
    now = timezone.now()
    SessionToken.objects.filter(expires_at__lte=now).delete()
    AuthorizationCode.objects.filter(expires_at__lte=now).delete()
    Session.objects.filter(expire_date__lte=now).delete()
    AccessAttempt.objects.filter(attempt_time__lte=now - SIGN_IN_LOG_RETENTION).delete()
    AccessLog.objects.filter(attempt_time__lte=now - SIGN_IN_LOG_RETENTION).delete()
    User.objects.filter(
        is_email_verified=False, last_login=None, created_at__lte=now - UNVERIFIED_ACCOUNT_RETENTION
    ).delete()
