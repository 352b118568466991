from uuid import UUID

from django.db import transaction

from accounts.models import User
from applications.models import OPEN_STATUSES, Application, Status
from applications.notifications import describe_application, notify_operator
from applications.services.renewals import convert_to_new_application, lock_permit_vehicle
from applications.transitions import apply_transition, publish_application_event
from permits.models import Permit, PermitStatus
from permits.services import revoke_permit

SURRENDER_REASON = "Surrendered by the holder."


def cancel_renewal(renewal: Application, permit: Permit, actor: User) -> None:
    note = f"Permit {permit.number} was revoked, so it cannot be renewed."
    apply_transition(renewal, Status.CANCELLED, actor=actor, note=note)
    email_body = f"Your renewal ({describe_application(renewal)}) was cancelled. {note}"
    notify_operator(renewal, "cancelled", "Renewal cancelled", email_body)


@transaction.atomic
def revoke_permit_and_renewals(permit_id: UUID, *, actor: User, reason: str) -> Permit:
    """Revoke the permit and an approved renewal, cancel an open renewal, and detach a renewal draft."""
    permit = lock_permit_vehicle(permit_id)
    renewals = list(permit.renewals.select_for_update(no_key=True))
    revoke_permit(permit, reason=reason)
    for application in Application.objects.filter(permit=permit):
        publish_application_event(application)

    for renewal in renewals:
        if renewal.status == Status.DRAFT:
            convert_to_new_application(renewal)
        elif renewal.status in OPEN_STATUSES:
            cancel_renewal(renewal, permit, actor)
        elif renewal.permit and renewal.permit.status == PermitStatus.ACTIVE:
            revoke_permit(renewal.permit, reason=reason)
            publish_application_event(renewal)
    return permit


def surrender_permit(permit_id: UUID, owner: User) -> Permit:
    return revoke_permit_and_renewals(permit_id, actor=owner, reason=SURRENDER_REASON)
