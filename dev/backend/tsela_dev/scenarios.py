"""What the end-to-end tests can ask for. e2e/support/scenarioClient.js documents the options."""

import secrets
from collections.abc import Callable
from datetime import timedelta
from typing import Any

from django.utils import timezone

from accounts.models import OperatorProfile, Role, User
from accounts.sessions import create_session
from applications.models import Application
from applications.selectors import get_application_detail
from applications.serializers.applications import ApplicationDetailSerializer
from applications.services.revocation import revoke_permit_and_renewals
from catalog.models import PermitType
from common.serializers import convert_to_camel_case
from payments.models import Payment
from payments.tasks import reconcile_payments
from permits import nightly_job
from permits.models import Permit
from permits.selectors import get_permit_row
from permits.serializers import PermitSerializer
from privacy.tasks import send_deletion_reminders
from tsela_dev.sample_data.applications import create_sample_application, create_sample_permit, get_sample_reviewer
from tsela_dev.sample_data.documents import store_required_certificates
from tsela_dev.sample_data.operators import create_sample_profile, create_sample_vehicle
from tsela_dev.sent_mail import list_emails
from vehicles.models import Vehicle

JsonObject = dict[str, Any]

DEFAULT_DAYS_LEFT = 300
VEHICLE_FIELDS = ("id", "registration", "vin", "make", "type", "gvm_kg", "seats")


def create_account(role: Role) -> tuple[User, JsonObject]:
    password = secrets.token_urlsafe(12)
    user = User.objects.create_user(f"{role}-{secrets.token_hex(6)}@example.test", password, role=role)
    return user, {"id": user.pk, "role": role, "email": user.email, "password": password, "token": create_session(user)}


def create_operator(*, has_profile: bool = True, **profile_fields: Any) -> JsonObject:
    user, account = create_account(Role.OPERATOR)
    profile = create_sample_profile(user, **profile_fields) if has_profile else None
    return {**account, "businessName": profile and profile.business_name}


def create_reviewer() -> JsonObject:
    return create_account(Role.REVIEWER)[1]


def create_vehicle(*, owner_id: str, **fields: Any) -> JsonObject:
    vehicle = create_sample_vehicle(User.objects.get(pk=owner_id), **fields)
    return {convert_to_camel_case(name): getattr(vehicle, name) for name in VEHICLE_FIELDS}


def get_or_create_vehicle(owner_id: str, vehicle_id: str | None) -> Vehicle:
    owner = User.objects.get(pk=owner_id)
    return owner.vehicles.get(pk=vehicle_id) if vehicle_id else create_sample_vehicle(owner)


def get_application(*, application_id: str) -> JsonObject:
    application = Application.objects.get(pk=application_id)
    return ApplicationDetailSerializer(get_application_detail(application.pk, application.owner)).data


def create_application(
    *,
    owner_id: str,
    status: str,
    vehicle_id: str | None = None,
    reviewer_id: str | None = None,
    has_documents: bool = True,
    **options: Any,
) -> JsonObject:
    application = create_sample_application(
        get_or_create_vehicle(owner_id, vehicle_id),
        status,
        files=None if has_documents else [],
        reviewer=User.objects.get(pk=reviewer_id) if reviewer_id else None,
        **options,
    )
    return get_application(application_id=str(application.pk))


def serialize_permit(permit: Permit) -> JsonObject:
    return PermitSerializer(get_permit_row(permit.pk)).data


def create_permit(
    *,
    owner_id: str,
    vehicle_id: str | None = None,
    days_left: int = DEFAULT_DAYS_LEFT,
    is_revoked: bool = False,
    **options: Any,
) -> JsonObject:
    permit = create_sample_permit(get_or_create_vehicle(owner_id, vehicle_id), days_left=days_left, **options)
    if is_revoked:
        reason = "The roadworthy certificate was withdrawn."
        revoke_permit_and_renewals(permit.pk, actor=get_sample_reviewer(), reason=reason)
    return serialize_permit(permit)


def create_permits(*, owner_id: str, count: int) -> list[JsonObject]:
    """Create count trucks with a permit each. They share one set of files, because drawing them is the slow part."""
    owner = User.objects.get(pk=owner_id)
    vehicles = [create_sample_vehicle(owner) for _ in range(count)]
    files = store_required_certificates(vehicles[0], PermitType.GOODS)
    permits = [create_sample_permit(vehicle, days_left=DEFAULT_DAYS_LEFT, files=files) for vehicle in vehicles]
    return [serialize_permit(permit) for permit in permits]


def expire_pending_payment(*, application_id: str) -> None:
    Payment.objects.filter(application_id=application_id).update(expires_at=timezone.now() - timedelta(seconds=1))
    reconcile_payments()


def send_deletion_reminder(*, owner_id: str, age_days: int) -> None:
    requested_at = timezone.now() - timedelta(days=age_days)
    OperatorProfile.objects.filter(user_id=owner_id).update(deletion_requested_at=requested_at)
    send_deletion_reminders()


def run_nightly_job() -> None:
    nightly_job.run_nightly_job()


SCENARIO_FUNCTIONS: tuple[Callable[..., Any], ...] = (
    create_operator,
    create_reviewer,
    create_vehicle,
    create_application,
    get_application,
    create_permit,
    create_permits,
    expire_pending_payment,
    send_deletion_reminder,
    run_nightly_job,
    list_emails,
)
SCENARIOS_BY_NAME = {convert_to_camel_case(function.__name__): function for function in SCENARIO_FUNCTIONS}
