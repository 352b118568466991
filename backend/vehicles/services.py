from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.models import User
from accounts.services import lock_user
from common.errors import ConflictError, build_id_conflict
from vehicles.models import OPEN_APPLICATION_STATUSES, Vehicle, build_active_permit_filter
from vehicles.validation import build_registration_key

MAX_VEHICLES_PER_OPERATOR = 5000


def lock_vehicle(owner: User, vehicle_id: UUID) -> Vehicle:
    return get_object_or_404(Vehicle.objects.filter_by_owner(owner.pk).select_for_update(no_key=True), pk=vehicle_id)


def check_vehicle_is_unique(vehicle: Vehicle) -> None:
    matches = (
        Vehicle.objects.filter_by_owner(vehicle.owner_id)
        .filter(Q(registration_key=vehicle.registration_key) | Q(vin=vehicle.vin))
        .exclude(pk=vehicle.pk)
    )
    field_errors = {}
    for match in matches:
        if match.registration_key == vehicle.registration_key:
            field_errors["registration"] = ["You already have a vehicle with this registration."]
        if match.vin == vehicle.vin:
            field_errors["vin"] = [f"Your vehicle {match.registration} already has this VIN."]
    if field_errors:
        raise ValidationError(field_errors, code="unique")


def check_vin_is_not_in_use(vehicle: Vehicle) -> None:
    """Refuse a VIN that was edited off another vehicle whose permit or open application still holds it.

    The duplicate rule compares vehicle rows, so a second row for the same VIN would escape it.
    """
    other_vehicles = Vehicle.objects.filter_by_owner(vehicle.owner_id).exclude(pk=vehicle.pk)
    for usage_filter in (
        build_active_permit_filter(timezone.localdate()) & Q(permits__vin=vehicle.vin),
        Q(applications__status__in=OPEN_APPLICATION_STATUSES, applications__vin=vehicle.vin),
    ):
        if match := other_vehicles.filter(usage_filter).first():
            message = f"This VIN is on a permit or open application of your vehicle {match.registration}."
            raise ValidationError({"vin": [message]}, code="unique")


def save_vehicle(vehicle: Vehicle, values: dict[str, Any]) -> Vehicle:
    for field_name, value in values.items():
        setattr(vehicle, field_name, value)
    vehicle.registration_key = build_registration_key(vehicle.registration)
    check_vehicle_is_unique(vehicle)
    check_vin_is_not_in_use(vehicle)
    vehicle.save()
    return vehicle


@transaction.atomic
def create_vehicle(owner: User, values: dict[str, Any], vehicle_id: UUID | None = None) -> Vehicle:
    """Add a vehicle. A retry with the same vehicle_id updates the vehicle that the first request created."""
    lock_user(owner)
    vehicles = Vehicle.objects.filter_by_owner(owner.pk)
    if vehicle_id and Vehicle.objects.filter(pk=vehicle_id).exists():
        if not vehicles.filter(pk=vehicle_id).exists():
            raise build_id_conflict()
        return update_vehicle(owner, vehicle_id, values)
    if vehicles.count() >= MAX_VEHICLES_PER_OPERATOR:
        message = f"You can keep up to {MAX_VEHICLES_PER_OPERATOR:,} vehicles. Delete one that you no longer use."
        raise ConflictError(message, code="vehicle_limit")
    return save_vehicle(Vehicle(id=vehicle_id or uuid4(), owner=owner), values)


@transaction.atomic
def update_vehicle(owner: User, vehicle_id: UUID, values: dict[str, Any]) -> Vehicle:
    lock_user(owner)
    return save_vehicle(lock_vehicle(owner, vehicle_id), values)


@transaction.atomic
def delete_vehicle(owner: User, vehicle_id: UUID) -> None:
    vehicle = lock_vehicle(owner, vehicle_id)
    if vehicle.permits.filter_in_force_from(timezone.localdate()).exists():
        raise ConflictError("This vehicle is on an active permit, so it cannot be deleted.", code="vehicle_in_use")
    if vehicle.applications.filter(status__in=OPEN_APPLICATION_STATUSES).exists():
        raise ConflictError("This vehicle is on an open application, so it cannot be deleted.", code="vehicle_in_use")
    vehicle.deleted_at = timezone.now()
    vehicle.save(update_fields=["deleted_at"])
