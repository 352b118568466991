from typing import cast
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import OperatorProfile
from applications.models import OPEN_STATUSES, Application, Kind, Status
from applications.notifications import notify_involved_reviewers
from applications.services.renewals import convert_to_new_application, is_lapsed_renewal
from applications.services.validation import (
    get_border_post_errors,
    get_country_error,
    get_documents_error,
    get_start_date_error,
    get_vehicle_error,
    raise_field_errors,
)
from applications.transitions import (
    apply_transition,
    build_status_conflict,
    check_transition,
    lock_application_with_vehicle,
)
from catalog.models import Tariff
from common.errors import ConflictError
from notifications.models import EventType
from vehicles.eligibility import DUPLICATE_MESSAGE, find_duplicate_vehicle_ids
from vehicles.models import Vehicle


def check_fields(application: Application) -> None:
    errors = {
        "permitType": None if application.permit_type else "Choose a permit type.",
        "vehicleId": get_vehicle_error(application),
        "documents": get_documents_error(application),
    }
    # A renewal cannot change its route, so a post that has closed since does not block it.
    if application.kind == Kind.NEW:
        post_codes = {"entryPost": application.entry_post_id, "exitPost": application.exit_post_id}
        errors |= get_border_post_errors(application.country_id, post_codes)
    if application.status == Status.DRAFT:
        errors["country"] = get_country_error(application.country_id)
        # Not checked on resubmit: the date may pass during review, and the permit then starts at approval.
        errors["startDate"] = get_start_date_error(application.start_date)
    raise_field_errors(errors)


def check_is_not_duplicate(application: Application, vehicle: Vehicle) -> None:
    if find_duplicate_vehicle_ids(
        [vehicle.pk],
        permit_type=application.permit_type,
        country_code=application.country_id,
        application_id=application.pk,
        renews_permit_id=application.renews_permit_id,
    ):
        raise ConflictError(DUPLICATE_MESSAGE, code="duplicate_application")


def copy_snapshot(application: Application, vehicle: Vehicle) -> None:
    profile = OperatorProfile.objects.only("business_name").filter(user_id=application.owner_id).first()
    if profile is None:
        raise ConflictError("Complete your profile before you submit an application.", code="profile_required")
    application.business_name = profile.business_name
    application.registration = vehicle.registration
    application.vin = vehicle.vin
    application.make = vehicle.make
    application.vehicle_type = vehicle.type
    application.gvm_kg = vehicle.gvm_kg
    application.seats = vehicle.seats


def prepare_for_review(application: Application) -> None:
    check_fields(application)
    vehicle = cast(Vehicle, application.vehicle)
    check_is_not_duplicate(application, vehicle)
    copy_snapshot(application, vehicle)


@transaction.atomic
def submit_application(application_id: UUID) -> Application:
    """Validate a draft and fix its fee. Repeating the call on an open application changes nothing."""
    application = lock_application_with_vehicle(application_id)
    if application.status in OPEN_STATUSES:
        return application
    check_transition(application, Status.AWAITING_PAYMENT)
    if is_lapsed_renewal(application):
        convert_to_new_application(application)
    prepare_for_review(application)
    application.fee_cents = Tariff.objects.get(pk=application.permit_type).fee_cents
    application.submitted_at = timezone.now()
    apply_transition(application, Status.AWAITING_PAYMENT, actor_id=application.owner_id)
    return application


@transaction.atomic
def resubmit_application(application_id: UUID) -> Application:
    """Return an application to review. Repeating the call changes nothing."""
    application = lock_application_with_vehicle(application_id)
    if application.status == Status.UNDER_REVIEW and application.info_requested_at:
        return application
    # The transition table also admits awaiting_payment -> under_review, which only a payment may trigger.
    if application.status != Status.INFO_REQUESTED:
        raise build_status_conflict(application)
    prepare_for_review(application)
    apply_transition(application, Status.UNDER_REVIEW, actor_id=application.owner_id)
    notify_involved_reviewers(application, EventType.RESUBMITTED, "Application resubmitted")
    return application
