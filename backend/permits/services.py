from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.db import IntegrityError, connection, transaction
from django.utils import timezone
from django.utils.crypto import get_random_string
from psycopg.errors import ExclusionViolation

from common.errors import ConflictError
from notifications.live_events import publish_to_user
from notifications.models import EventType, TargetType
from notifications.services import create_notification
from permits.models import VERIFY_CODE_LENGTH, Permit, PermitStatus
from permits.signing import sign_fragment


def calculate_valid_to(valid_from: date) -> date:
    """Add 12 months, then subtract one day. Twelve months from 29 February is 28 February."""
    return valid_from + relativedelta(months=12) - relativedelta(days=1)


def allocate_permit_number(permit_type: str) -> str:
    with connection.cursor() as cursor:
        cursor.execute("SELECT nextval('permit_serial')")
        [serial] = cursor.fetchone()
    return f"CB-{permit_type[0].upper()}-{timezone.localdate().year}-{serial:06d}"


def publish_permit_change(permit: Permit) -> None:
    publish_to_user(permit.owner_id, {"type": "permit.changed", "permitId": str(permit.id)})


@transaction.atomic
def issue_permit(
    *,
    owner_id: UUID,
    vehicle_id: UUID,
    permit_type: str,
    country_code: str,
    country_name: str,
    business_name: str,
    registration: str,
    vin: str,
    entry_post_name: str,
    exit_post_name: str,
    valid_from: date,
) -> Permit:
    """Create a signed permit.

    The caller must hold the vehicle's row lock: concurrent inserts deadlock on the exclusion constraint.
    """
    permit = Permit(
        number=allocate_permit_number(permit_type),
        owner_id=owner_id,
        vehicle_id=vehicle_id,
        permit_type=permit_type,
        country_code=country_code,
        country_name=country_name,
        business_name=business_name,
        registration=registration,
        vin=vin,
        entry_post_name=entry_post_name,
        exit_post_name=exit_post_name,
        valid_from=valid_from,
        valid_to=calculate_valid_to(valid_from),
        verify_code=get_random_string(VERIFY_CODE_LENGTH),
    )
    permit.signed_fragment = sign_fragment(permit)
    try:
        permit.save(force_insert=True)
    except IntegrityError as error:
        if isinstance(error.__cause__, ExclusionViolation):
            message = "This vehicle already has a permit for these dates"
            raise ConflictError(message, code="duplicate_application") from error
        raise
    publish_permit_change(permit)
    return permit


@transaction.atomic
def revoke_permit(permit: Permit, *, reason: str) -> Permit:
    permit.refresh_from_db(from_queryset=Permit.objects.select_for_update(no_key=True))
    if permit.status == PermitStatus.REVOKED:
        raise ConflictError("This permit has already been revoked.", code="permit_not_active")
    if permit.valid_to < timezone.localdate():
        raise ConflictError("This permit has already expired.", code="permit_not_active")

    permit.status = PermitStatus.REVOKED
    permit.revoked_at = timezone.now()
    permit.revocation_reason = reason
    permit.save(update_fields=["status", "revoked_at", "revocation_reason"])
    create_notification(
        user_id=permit.owner_id,
        event_type=EventType.REVOKED,
        title="Permit revoked",
        body=permit.summary,
        target_type=TargetType.PERMIT,
        target_id=permit.id,
        email_body=f"Permit {permit.number} ({permit.summary}) is no longer valid.\n\nReason: {reason}",
    )
    publish_permit_change(permit)
    return permit
