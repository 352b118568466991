"""Decides whether a vehicle can be put on an application."""

from collections.abc import Collection
from uuid import UUID

from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from catalog.models import PermitType
from vehicles.models import OPEN_APPLICATION_STATUSES, Vehicle, build_active_permit_filter

GOODS_GVM_THRESHOLD_KG = 3500
MIN_PASSENGER_SEATS = 9
DUPLICATE_MESSAGE = "This vehicle already has a permit or open application"


def get_unsuitability_reason(vehicle: Vehicle, permit_type: str) -> str | None:
    if permit_type == PermitType.GOODS and vehicle.gvm_kg <= GOODS_GVM_THRESHOLD_KG:
        return f"A goods permit needs a GVM above {GOODS_GVM_THRESHOLD_KG:,} kg"
    if permit_type == PermitType.PASSENGER and vehicle.seats < MIN_PASSENGER_SEATS:
        return f"A passenger permit needs at least {MIN_PASSENGER_SEATS} seats"
    return None


def find_duplicate_vehicle_ids(
    vehicle_ids: Collection[UUID],
    *,
    permit_type: str,
    country_code: str | None,
    application_id: UUID,
    renews_permit_id: UUID | None,
) -> set[UUID]:
    """Return the vehicle_ids that have an active permit or an open application for this type and country.

    The application itself and the permit that it renews are not duplicates.
    """
    vehicles = Vehicle.objects.filter(pk__in=vehicle_ids)
    permit_rows = vehicles.filter(
        build_active_permit_filter(timezone.localdate())
        & Q(permits__permit_type=permit_type, permits__country_code=country_code)
    ).values_list("pk", "permits__id")
    application_rows = vehicles.filter(
        applications__status__in=OPEN_APPLICATION_STATUSES,
        applications__permit_type=permit_type,
        applications__country=country_code,
    ).values_list("pk", "applications__id")
    return {
        vehicle_id
        for vehicle_id, record_id in permit_rows.union(application_rows)
        if record_id not in (application_id, renews_permit_id)
    }


def get_unavailable_reasons(vehicles: Collection[Vehicle], *, owner: User, application_id: UUID) -> dict[UUID, str]:
    """Map the id of each vehicle that the owner's application cannot use to the reason."""
    application = get_object_or_404(owner.applications, pk=application_id)
    duplicate_ids = find_duplicate_vehicle_ids(
        [vehicle.pk for vehicle in vehicles],
        permit_type=application.permit_type,
        country_code=application.country_id,
        application_id=application.pk,
        renews_permit_id=application.renews_permit_id,
    )
    reasons = dict.fromkeys(duplicate_ids, DUPLICATE_MESSAGE)
    for vehicle in vehicles:
        if reason := get_unsuitability_reason(vehicle, application.permit_type):
            reasons[vehicle.pk] = reason
    return reasons
