import uuid
from datetime import date
from typing import Self

from django.conf import settings
from django.db import models
from django.db.models import Count, Exists, OuterRef, Q, Subquery

MIN_GVM_KG = 500
MAX_GVM_KG = 200_000
MIN_SEATS = 1
MAX_SEATS = 120
VIN_LENGTH = 17
MAX_REGISTRATION_LENGTH = 20

# Equal to applications.models.OPEN_STATUSES, which this lower layer cannot import.
OPEN_APPLICATION_STATUSES = ("awaiting_payment", "under_review", "info_requested")


class VehicleType(models.TextChoices):
    TRUCK = "truck"
    BUS = "bus"
    MINIBUS = "minibus"
    CAR = "car"


def build_active_permit_filter(today: date) -> Q:
    """Match a vehicle's permits that are neither revoked nor past valid_to, including those not yet valid."""
    return Q(permits__status="active", permits__valid_to__gte=today)


class VehicleQuerySet(models.QuerySet["Vehicle"]):
    def filter_by_owner(self, owner_id: uuid.UUID) -> Self:
        return self.filter(owner_id=owner_id, deleted_at=None)

    def annotate_usage(self, today: date) -> Self:
        # Subqueries run only for the rows of a page. A join would aggregate the whole fleet first.
        same_vehicle = Vehicle.objects.filter(pk=OuterRef("pk"))
        permit_count = same_vehicle.annotate(count=Count("permits", filter=build_active_permit_filter(today)))
        return self.annotate(
            active_permit_count=Subquery(permit_count.values("count")),
            has_open_application=Exists(same_vehicle.filter(applications__status__in=OPEN_APPLICATION_STATUSES)),
        )


class Vehicle(models.Model):
    """An operator's vehicle. Deletion sets deleted_at, so past applications and permits keep their reference."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    owner = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="vehicles")
    registration = models.CharField(max_length=MAX_REGISTRATION_LENGTH)
    registration_key = models.CharField(max_length=12, help_text="The registration's letters and digits.")
    vin = models.CharField("VIN", max_length=VIN_LENGTH)
    make = models.CharField(max_length=60)
    type = models.CharField(max_length=16, choices=VehicleType)
    gvm_kg = models.PositiveIntegerField("GVM in kg")
    seats = models.PositiveSmallIntegerField()
    created_at = models.DateTimeField(auto_now_add=True)
    deleted_at = models.DateTimeField(null=True, blank=True)

    objects = VehicleQuerySet.as_manager()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="vehicle_unique_registration", fields=("owner", "registration_key"), condition=Q(deleted_at=None)
            ),
            models.UniqueConstraint(name="vehicle_unique_vin", fields=("owner", "vin"), condition=Q(deleted_at=None)),
            models.CheckConstraint(name="vehicle_gvm_in_range", condition=Q(gvm_kg__range=(MIN_GVM_KG, MAX_GVM_KG))),
            models.CheckConstraint(name="vehicle_seats_in_range", condition=Q(seats__range=(MIN_SEATS, MAX_SEATS))),
        )

    def __str__(self) -> str:
        return self.registration
