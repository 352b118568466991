import uuid
from datetime import date, timedelta
from typing import Self

from django.conf import settings
from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateRangeField, RangeOperators
from django.db import models
from django.db.models import Exists, F, Func, OuterRef, Q, Value
from django.db.models.functions import Concat
from django.utils import timezone

from accounts.models import User
from catalog.models import PermitType

RENEWAL_WINDOW = timedelta(days=60)
VERIFY_CODE_LENGTH = 32


class PermitStatus(models.TextChoices):
    ACTIVE = "active"
    EXPIRED = "expired"
    REVOKED = "revoked"


def build_visibility_filter(user: User) -> Q:
    return Q() if user.is_reviewer else Q(owner_id=user.pk)


class PermitQuerySet(models.QuerySet["Permit"]):
    def filter_in_force_from(self, start_date: date) -> Self:
        """Filter to unrevoked permits that are valid on start_date or later."""
        return self.filter(valid_to__gte=start_date).exclude(status=PermitStatus.REVOKED)

    def annotate_is_renewed(self) -> Self:
        """Annotate is_renewed: an approved renewal exists, and its permit is not revoked."""
        successors = Permit.objects.filter(application__renews_permit=OuterRef("pk"), revoked_at=None)
        return self.annotate(is_renewed=Exists(successors))


class Permit(models.Model):
    """An issued permit. The holder, vehicle and route fields are a snapshot taken at approval."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    number = models.CharField(max_length=24, unique=True)
    owner = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="permits", db_index=False)
    vehicle = models.ForeignKey("vehicles.Vehicle", models.PROTECT, related_name="permits")
    status = models.CharField(max_length=10, choices=PermitStatus, default=PermitStatus.ACTIVE)
    permit_type = models.CharField(max_length=10, choices=PermitType)
    country_code = models.CharField(max_length=2)
    country_name = models.TextField()
    business_name = models.TextField()
    registration = models.TextField()
    vin = models.CharField("VIN", max_length=17)
    entry_post_name = models.TextField()
    exit_post_name = models.TextField()
    valid_from = models.DateField()
    valid_to = models.DateField()
    issued_at = models.DateTimeField(default=timezone.now)
    revoked_at = models.DateTimeField(null=True, blank=True)
    revocation_reason = models.TextField(blank=True)
    verify_code = models.CharField(max_length=VERIFY_CODE_LENGTH)
    signed_fragment = models.TextField()
    # The lead time of the latest reminder. Only a shorter lead time can trigger another.
    reminded_lead_days = models.PositiveSmallIntegerField(null=True, blank=True)

    # Set by PermitQuerySet.annotate_is_renewed().
    is_renewed: bool

    objects = PermitQuerySet.as_manager()

    class Meta:
        indexes = [
            # With valid_to, a list of current or past permits skips the others without reading their rows.
            models.Index(fields=["owner", "-issued_at", "-id", "valid_to"], name="permit_owner_order_idx"),
            models.Index(fields=["vin"], name="permit_vin_idx"),
            models.Index(fields=["status", "valid_to"], name="permit_status_valid_to_idx"),
            models.Index(
                fields=["valid_to"],
                include=["verify_code"],
                condition=Q(status=PermitStatus.REVOKED),
                name="permit_revoked_code_idx",
            ),
        ]
        constraints = [
            models.UniqueConstraint(fields=["verify_code"], name="permit_unique_verify_code"),
            models.CheckConstraint(condition=Q(valid_to__gte=F("valid_from")), name="permit_validity_ordered"),
            models.CheckConstraint(
                condition=Q(status=PermitStatus.REVOKED) ^ Q(revoked_at=None), name="permit_revoked_at_matches_status"
            ),
            ExclusionConstraint(
                name="permit_no_overlap",
                expressions=[
                    ("vehicle", RangeOperators.EQUAL),
                    # As two columns, the planner would scan this whole index to filter by a rare country.
                    (Concat("permit_type", "country_code"), RangeOperators.EQUAL),
                    (
                        Func(
                            "valid_from", "valid_to", Value("[]"), function="daterange", output_field=DateRangeField()
                        ),
                        RangeOperators.OVERLAPS,
                    ),
                ],
                condition=~Q(status=PermitStatus.REVOKED),
            ),
        ]

    def __str__(self) -> str:
        return self.number

    @property
    def summary(self) -> str:
        return f"{self.country_name}, {self.registration}"

    def is_renewable_on(self, current_date: date) -> bool:
        is_in_window = self.valid_to - RENEWAL_WINDOW <= current_date <= self.valid_to
        return is_in_window and self.status != PermitStatus.REVOKED
