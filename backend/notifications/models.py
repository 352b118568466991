import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from accounts.models import User

ALLOWED_LEAD_DAYS = (60, 30, 14, 7, 1)
DEFAULT_LEAD_DAYS = (60, 30, 7)


class Category(models.TextChoices):
    EXPIRY = "expiry"
    STATUS = "status"
    REQUIRED = "required"
    MESSAGES = "messages"


class EventType(models.TextChoices):
    PAYMENT_RECEIVED = "payment_received"
    PAYMENT_FAILED = "payment_failed"
    INFO_REQUESTED = "info_requested"
    RESUBMITTED = "resubmitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"
    REVOKED = "revoked"
    EXPIRING = "expiring"
    EXPIRED = "expired"
    MESSAGE = "message"


class TargetType(models.TextChoices):
    APPLICATION = "application"
    PERMIT = "permit"


CATEGORY_BY_EVENT_TYPE: dict[str, Category] = {
    EventType.PAYMENT_RECEIVED: Category.STATUS,
    EventType.PAYMENT_FAILED: Category.REQUIRED,
    EventType.INFO_REQUESTED: Category.REQUIRED,
    EventType.RESUBMITTED: Category.STATUS,
    EventType.APPROVED: Category.STATUS,
    EventType.REJECTED: Category.STATUS,
    EventType.CANCELLED: Category.STATUS,
    EventType.REVOKED: Category.STATUS,
    EventType.EXPIRING: Category.EXPIRY,
    EventType.EXPIRED: Category.EXPIRY,
    EventType.MESSAGE: Category.MESSAGES,
}


def get_default_lead_days() -> list[int]:
    return list(DEFAULT_LEAD_DAYS)


class NotificationPref(models.Model):
    """A user's alert settings. A user without a row has the defaults."""

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE, related_name="notification_pref")
    expiry = models.BooleanField(default=True)
    required = models.BooleanField(default=True)
    messages = models.BooleanField(default=True)
    lead_days = ArrayField(models.PositiveSmallIntegerField(), default=get_default_lead_days, blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(lead_days__contained_by=list(ALLOWED_LEAD_DAYS)), name="pref_lead_days_are_allowed"
            )
        ]

    def __str__(self) -> str:
        return f"Notification preferences of user {self.user_id}"

    def is_category_enabled(self, category: str) -> bool:
        return category == Category.STATUS or getattr(self, category)


class Notification(models.Model):
    """An inbox row. The two `is_*_pending` flags make it its own outbox entry."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="notifications", db_index=False)
    category = models.CharField(max_length=16, choices=Category)
    event_type = models.CharField(max_length=24, choices=EventType)
    title = models.TextField()
    body = models.TextField()
    email_body = models.TextField(blank=True, help_text="Replaces body in the email.")
    target_type = models.CharField(max_length=16, choices=TargetType)
    target_id = models.UUIDField()
    created_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True, blank=True)
    should_alert = models.BooleanField(default=True)
    is_publish_pending = models.BooleanField(default=False)
    is_email_pending = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at", "-id"], name="notification_inbox"),
            models.Index(fields=["user", "-created_at"], condition=models.Q(read_at=None), name="notification_unread"),
            models.Index(
                fields=["created_at"], condition=models.Q(is_publish_pending=True), name="notification_publish_pending"
            ),
            models.Index(
                fields=["created_at"], condition=models.Q(is_email_pending=True), name="notification_email_pending"
            ),
        ]

    def __str__(self) -> str:
        return self.title
