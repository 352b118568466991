from uuid import UUID

from django.conf import settings
from django.db import transaction

from accounts.models import User
from applications.models import OPEN_STATUSES, Application, Status
from applications.notifications import describe_application, notify_operator
from applications.services.renewals import convert_to_new_application, lock_permit_vehicle
from applications.transitions import apply_transition, publish_application_event
from notifications.models import EventType
from permits.models import Permit, PermitStatus
from permits.services import revoke_permit

SURRENDER_REASON = "Surrendered by the holder."


def cancel_renewal(renewal: Application, permit: Permit, actor: User) -> None:
    is_paid = renewal.status != Status.AWAITING_PAYMENT
    note = f"Permit {permit.number} was revoked, so it cannot be renewed."
    apply_transition(renewal, Status.CANCELLED, actor_id=actor.pk, note=note)
    email_body = f"Your renewal ({describe_application(renewal)}) was cancelled. {note}"
    if is_paid:
        email_body += f" {settings.AGENCY_NAME} will refund the fee."
    notify_operator(renewal, EventType.CANCELLED, "Renewal cancelled", email_body)


def close_renewal(renewal: Application, permit: Permit, actor: User) -> None:
    """Revoke an approved renewal of the revoked permit, cancel an open one, or detach a draft."""
    if renewal.status == Status.DRAFT:
        convert_to_new_application(renewal)
    elif renewal.status in OPEN_STATUSES:
        cancel_renewal(renewal, permit, actor)
    elif renewal.permit and renewal.permit.status == PermitStatus.ACTIVE:
        revoke_permit(renewal.permit, reason=permit.revocation_reason)
        publish_application_event(renewal)


def lock_and_revoke_permit(permit_id: UUID, reason: str) -> tuple[Permit, list[Application]]:
    """Return the revoked permit and its locked renewals."""
    permit = lock_permit_vehicle(permit_id)
    renewals = list(permit.renewals.select_for_update(no_key=True))
    revoke_permit(permit, reason=reason)
    for application in Application.objects.filter(permit=permit):
        publish_application_event(application)
    return permit, renewals


@transaction.atomic
def revoke_permit_and_renewals(permit_id: UUID, *, actor: User, reason: str) -> Permit:
    permit, renewals = lock_and_revoke_permit(permit_id, reason)
    for renewal in renewals:
        close_renewal(renewal, permit, actor)
    return permit


@transaction.atomic
def surrender_permit(permit_id: UUID, owner: User) -> Permit:
    """Revoke the permit of a sold vehicle. A renewal that was submitted for another vehicle is not affected."""
    permit, renewals = lock_and_revoke_permit(permit_id, SURRENDER_REASON)
    for renewal in renewals:
        if renewal.status == Status.DRAFT or renewal.vehicle_id == permit.vehicle_id:
            close_renewal(renewal, permit, owner)
    return permit
