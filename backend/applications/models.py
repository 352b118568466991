import uuid
from typing import Self

from django.conf import settings
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q
from django.db.models.functions import Concat
from django.utils import timezone

from accounts.models import User
from applications.search import SearchSubstrings, build_search_token
from catalog.models import CURRENCY, BorderPost, Country, DocumentKind, PermitType
from permits.models import Permit
from vehicles.models import MAX_REGISTRATION_LENGTH, VIN_LENGTH, Vehicle, VehicleType

DRAFT_STEP_COUNT = 5
MAX_TEXT_LENGTH = 2000


class Status(models.TextChoices):
    DRAFT = "draft", "Draft"
    AWAITING_PAYMENT = "awaiting_payment", "Awaiting payment"
    UNDER_REVIEW = "under_review", "Under review"
    INFO_REQUESTED = "info_requested", "Info requested"
    APPROVED = "approved", "Approved"
    REJECTED = "rejected", "Rejected"
    CANCELLED = "cancelled", "Cancelled"


class Kind(models.TextChoices):
    NEW = "new"
    RENEWAL = "renewal"


OPEN_STATUSES = (Status.AWAITING_PAYMENT, Status.UNDER_REVIEW, Status.INFO_REQUESTED)
CURRENT_STATUSES = (Status.DRAFT, *OPEN_STATUSES)
EDITABLE_STATUSES = (Status.DRAFT, Status.INFO_REQUESTED)


class ApplicationQuerySet(models.QuerySet["Application"]):
    def filter_visible_to(self, user: User) -> Self:
        if user.is_reviewer:
            return self.exclude(status=Status.DRAFT)
        return self.filter(owner_id=user.pk)


class Application(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="applications", db_index=False
    )
    kind = models.CharField(max_length=8, choices=Kind, default=Kind.NEW)
    status = models.CharField(max_length=16, choices=Status, default=Status.DRAFT)
    version = models.PositiveIntegerField(default=1, help_text="Incremented by each status change.")
    draft_step = models.PositiveSmallIntegerField(default=1)

    permit_type = models.CharField(max_length=16, choices=PermitType, blank=True)
    country = models.ForeignKey(Country, models.PROTECT, null=True, blank=True, related_name="+", db_index=False)
    vehicle = models.ForeignKey(Vehicle, models.PROTECT, null=True, blank=True, related_name="applications")
    entry_post = models.ForeignKey(BorderPost, models.PROTECT, null=True, blank=True, related_name="+", db_index=False)
    exit_post = models.ForeignKey(BorderPost, models.PROTECT, null=True, blank=True, related_name="+", db_index=False)
    start_date = models.DateField(null=True, blank=True)
    renews_permit = models.ForeignKey(Permit, models.PROTECT, null=True, blank=True, related_name="renewals")

    # Copied at submit, so that later edits to the profile, the vehicle or the tariff do not change the record.
    business_name = models.CharField(max_length=120, blank=True)
    registration = models.CharField(max_length=MAX_REGISTRATION_LENGTH, blank=True)
    vin = models.CharField("VIN", max_length=VIN_LENGTH, blank=True)
    make = models.CharField(max_length=60, blank=True)
    vehicle_type = models.CharField(max_length=16, choices=VehicleType, blank=True)
    gvm_kg = models.PositiveIntegerField("GVM in kg", null=True, blank=True)
    seats = models.PositiveSmallIntegerField(null=True, blank=True)
    fee_cents = models.PositiveIntegerField(null=True, blank=True)
    currency = models.CharField(max_length=3, default=CURRENCY)

    reviewer = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, null=True, blank=True, related_name="+")
    info_request = models.TextField(blank=True)
    info_requested_at = models.DateTimeField(null=True, blank=True)
    decision_reason = models.TextField(blank=True)
    permit = models.OneToOneField(Permit, models.PROTECT, null=True, blank=True, related_name="application")
    permit_number = models.CharField(max_length=32, blank=True)

    has_unread_for_operator = models.BooleanField(default=False)
    has_unread_for_reviewer = models.BooleanField(default=False)
    search_text = models.GeneratedField(
        expression=Concat(
            build_search_token("business_name"),
            build_search_token("registration"),
            build_search_token("permit_number"),
            output_field=models.TextField(),
        ),
        output_field=models.TextField(),
        db_persist=True,
    )

    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(auto_now=True)
    submitted_at = models.DateTimeField(null=True, blank=True)
    decided_at = models.DateTimeField(null=True, blank=True)

    objects = ApplicationQuerySet.as_manager()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="application_unique_open",
                fields=("vehicle", "permit_type", "country"),
                condition=Q(status__in=OPEN_STATUSES),
            ),
            models.UniqueConstraint(
                name="application_unique_renewal", fields=("renews_permit",), condition=Q(status__in=CURRENT_STATUSES)
            ),
            models.CheckConstraint(
                name="application_complete_when_submitted",
                condition=Q(status=Status.DRAFT)
                | Q(
                    permit_type__in=PermitType.values,
                    country__isnull=False,
                    vehicle__isnull=False,
                    entry_post__isnull=False,
                    exit_post__isnull=False,
                    start_date__isnull=False,
                    fee_cents__isnull=False,
                    submitted_at__isnull=False,
                ),
            ),
            models.CheckConstraint(
                name="application_renewal_has_permit",
                condition=Q(kind=Kind.RENEWAL, renews_permit__isnull=False) | Q(kind=Kind.NEW, renews_permit=None),
            ),
            models.CheckConstraint(
                name="application_permit_when_approved",
                condition=Q(status=Status.APPROVED, permit__isnull=False)
                | (~Q(status=Status.APPROVED) & Q(permit=None)),
            ),
            models.CheckConstraint(
                name="application_rejection_has_reason", condition=~Q(status=Status.REJECTED, decision_reason="")
            ),
        )
        indexes = (
            models.Index(name="application_owner_created", fields=("owner", "created_at")),
            # With id, this is the queue's whole order. Otherwise the planner prefers the next index, and filters.
            models.Index(name="application_status_order", fields=("status", "submitted_at", "id")),
            models.Index(name="application_submitted", fields=("submitted_at",)),
            models.Index(name="application_vin", fields=("vin",)),
            GinIndex(name="application_search", fields=("search_text",), opclasses=("gin_trgm_ops",)),
            # Every search reads the whole list of pending entries, so its limit is far below the default of 4,096 kB.
            GinIndex(SearchSubstrings("search_text"), name="application_search_substrings", gin_pending_list_limit=64),
        )

    def __str__(self) -> str:
        return str(self.id)


class ApplicationEvent(models.Model):
    """One status change. The rows of an application are its timeline."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    application = models.ForeignKey(Application, on_delete=models.CASCADE, related_name="events", db_index=False)
    version = models.PositiveIntegerField(help_text="The application's version after the change.")
    status = models.CharField(max_length=16, choices=Status)
    actor = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, null=True, blank=True, related_name="+")
    note = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ("version",)
        constraints = (models.UniqueConstraint(name="event_unique_version", fields=("application", "version")),)

    def __str__(self) -> str:
        return self.get_status_display()


class Document(models.Model):
    """A verified file on an application. A reused document shares its file_key with the original."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    application = models.ForeignKey(Application, on_delete=models.CASCADE, related_name="documents")
    kind = models.CharField(max_length=32, choices=DocumentKind)
    file_key = models.CharField(max_length=100)
    mime = models.CharField(max_length=32)
    size_bytes = models.PositiveIntegerField()
    is_reused = models.BooleanField(default=False)
    uploaded_at = models.DateTimeField(default=timezone.now, help_text="A reused document keeps the original's value.")
    superseded_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        ordering = ("uploaded_at", "id")
        indexes = (models.Index(name="document_file_key", fields=("file_key",)),)

    def __str__(self) -> str:
        return self.get_kind_display()


class PendingUpload(models.Model):
    """An issued upload link. Confirming it creates a Document with the same id."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    application = models.ForeignKey(Application, on_delete=models.CASCADE, related_name="pending_uploads")
    kind = models.CharField(max_length=32, choices=DocumentKind)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.file_key

    @property
    def file_key(self) -> str:
        return f"incoming/{self.id}"


class FileDeletion(models.Model):
    """A stored file to delete at due_at, unless a Document refers to it then."""

    file_key = models.CharField(max_length=100)
    due_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.file_key


class Message(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    application = models.ForeignKey(Application, on_delete=models.CASCADE, related_name="messages", db_index=False)
    sender = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="sent_messages")
    body = models.CharField(max_length=MAX_TEXT_LENGTH)
    sent_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = (models.Index(name="message_application_sent", fields=("application", "sent_at")),)

    def __str__(self) -> str:
        return str(self.id)
