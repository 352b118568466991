"""Drafts that are pre-filled from an earlier application: renewals and repeat applications."""

from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.services import lock_user
from applications.models import CURRENT_STATUSES, Application, Kind, Status
from applications.services.document_reuse import copy_documents
from applications.services.drafts import check_draft_count, find_retried_draft
from applications.transitions import build_status_conflict
from catalog.models import DocumentKind
from common.errors import ConflictError
from permits.models import RENEWAL_WINDOW, Permit, PermitStatus
from permits.services import publish_permit_change
from vehicles.models import Vehicle

VEHICLE_STEP = 2


def lock_permit_vehicle(permit_id: UUID) -> Permit:
    """Lock the permit's vehicle, which serializes renewal and revocation, and return the permit's current state."""
    get_object_or_404(Vehicle.objects.select_for_update(no_key=True, of=("self",)), permits__id=permit_id)
    return Permit.objects.get(pk=permit_id)


def get_renewal_refusal(permit: Permit) -> str | None:
    today = timezone.localdate()
    if permit.status == PermitStatus.REVOKED:
        return "A revoked permit cannot be renewed."
    if permit.valid_to < today:
        return "This permit has expired. Apply for a new one."
    if not permit.is_renewable_on(today):
        return f"You can renew this permit from {RENEWAL_WINDOW.days} days before it expires."
    if permit.renewals.filter(status=Status.APPROVED, permit__revoked_at=None).exists():
        return "This permit has already been renewed."
    return None


def create_prefilled_draft(source: Application, *, draft_id: UUID | None, renews_permit: Permit | None) -> Application:
    has_vehicle = source.vehicle is not None and source.vehicle.deleted_at is None
    draft = Application.objects.create(
        id=draft_id or uuid4(),
        owner_id=source.owner_id,
        kind=Kind.RENEWAL if renews_permit else Kind.NEW,
        renews_permit=renews_permit,
        permit_type=source.permit_type,
        country_id=source.country_id,
        vehicle_id=source.vehicle_id if has_vehicle else None,
        entry_post_id=source.entry_post_id,
        exit_post_id=source.exit_post_id,
        start_date=renews_permit.valid_to + timedelta(days=1) if renews_permit else timezone.localdate(),
        draft_step=VEHICLE_STEP,
    )
    documents = source.documents.filter(superseded_at=None)
    copy_documents(documents if has_vehicle else documents.filter(kind=DocumentKind.ID_COPY), draft)
    return draft


@transaction.atomic
def renew_permit(permit_id: UUID, *, source: Application | None = None, draft_id: UUID | None = None) -> Application:
    """Return the permit's current renewal, or start one from source (by default, the permit's own application)."""
    permit = lock_permit_vehicle(permit_id)
    if current_renewal := permit.renewals.filter(status__in=CURRENT_STATUSES).first():
        return current_renewal
    if refusal := get_renewal_refusal(permit):
        raise ConflictError(refusal, code="not_renewable")
    source = source or get_object_or_404(Application, permit=permit)
    publish_permit_change(permit)
    return create_prefilled_draft(source, draft_id=draft_id, renews_permit=permit)


def check_can_apply_again(source: Application) -> None:
    if source.status in CURRENT_STATUSES:
        raise build_status_conflict(source)
    permit = source.permit
    if permit and permit.status != PermitStatus.REVOKED and permit.valid_to >= timezone.localdate():
        raise ConflictError("This permit is still valid. Renew it instead.", code="permit_still_valid")


@transaction.atomic
def apply_again(source: Application, draft_id: UUID | None = None) -> Application:
    """Start a draft from a closed application: a renewal where one is still possible, otherwise a new application."""
    lock_user(source.owner)
    if existing := find_retried_draft(source.owner, draft_id):
        return existing
    check_can_apply_again(source)
    if source.renews_permit and get_renewal_refusal(source.renews_permit) is None:
        return renew_permit(source.renews_permit.pk, source=source, draft_id=draft_id)
    check_draft_count(source.owner)
    return create_prefilled_draft(source, draft_id=draft_id, renews_permit=None)


def is_lapsed_renewal(application: Application) -> bool:
    return application.renews_permit is not None and application.renews_permit.valid_to < timezone.localdate()


def convert_to_new_application(draft: Application) -> None:
    """Detach a locked renewal draft from its permit, keeping the vehicle, route and documents."""
    if draft.renews_permit:
        publish_permit_change(draft.renews_permit)
    draft.kind = Kind.NEW
    draft.renews_permit = None
    draft.start_date = timezone.localdate()
    draft.save()


@transaction.atomic
def convert_lapsed_renewal_drafts() -> None:
    """Convert the renewal drafts of permits that are past valid_to."""
    drafts = (
        Application.objects.filter(status=Status.DRAFT, renews_permit__valid_to__lt=timezone.localdate())
        .select_related("renews_permit")
        .select_for_update(no_key=True, of=("self",), skip_locked=True)
    )
    for draft in drafts:
        convert_to_new_application(draft)
