from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services import lock_user
from applications.models import Application, Kind, Status
from applications.services.documents import lock_editable_application
from applications.services.stored_files import delete_documents
from applications.services.validation import (
    get_border_post_errors,
    get_country_error,
    get_start_date_error,
    raise_field_errors,
)
from applications.transitions import build_status_conflict, lock_application, publish_application_event
from catalog.models import DocumentKind
from common.errors import ConflictError, build_id_conflict
from permits.services import publish_permit_change
from vehicles.models import Vehicle

MAX_DRAFTS_PER_OPERATOR = 2000

# Model attribute -> key in fieldErrors.
ERROR_KEYS = {
    "permit_type": "permitType",
    "country_id": "country",
    "vehicle_id": "vehicleId",
    "entry_post_id": "entryPost",
    "exit_post_id": "exitPost",
    "start_date": "startDate",
}
BORDER_POST_FIELDS = ("entry_post_id", "exit_post_id")
ROUTE_FIELDS = {*BORDER_POST_FIELDS, "start_date"}


def check_fields_are_editable(application: Application, changed_fields: set[str]) -> None:
    errors = {}
    for field_name in changed_fields & ERROR_KEYS.keys():
        if application.status != Status.DRAFT and field_name not in ROUTE_FIELDS:
            errors[ERROR_KEYS[field_name]] = "This cannot be changed after submitting."
        elif application.kind == Kind.RENEWAL and field_name != "vehicle_id":
            errors[ERROR_KEYS[field_name]] = "A renewal keeps the type, country, route and start date."
    raise_field_errors(errors)


def check_field_values(application: Application, field_names: set[str]) -> None:
    errors = {}
    if "country_id" in field_names:
        errors["country"] = get_country_error(application.country_id)
    if "vehicle_id" in field_names and application.vehicle_id:
        is_owned = Vehicle.objects.filter_by_owner(application.owner_id).filter(pk=application.vehicle_id).exists()
        errors["vehicleId"] = None if is_owned else "Choose one of your vehicles."
    post_codes = {ERROR_KEYS[name]: getattr(application, name) for name in BORDER_POST_FIELDS if name in field_names}
    if post_codes:
        errors |= get_border_post_errors(application.country_id, post_codes)
    if "start_date" in field_names:
        errors["startDate"] = get_start_date_error(application.start_date)
    raise_field_errors(errors)


def remove_vehicle_documents(application: Application) -> None:
    delete_documents(application.documents.exclude(kind=DocumentKind.ID_COPY))
    application.pending_uploads.exclude(kind=DocumentKind.ID_COPY).delete()


def apply_fields(application: Application, fields: dict[str, Any]) -> None:
    """Validate and save fields, which is keyed by model attribute. Fields that are absent are not validated."""
    changed_fields = {name for name, value in fields.items() if getattr(application, name) != value}
    check_fields_are_editable(application, changed_fields)
    is_vehicle_replaced = "vehicle_id" in changed_fields and application.vehicle_id is not None

    if "country_id" in changed_fields:
        application.entry_post = application.exit_post = None
    for field_name, value in fields.items():
        setattr(application, field_name, value)
    if "entry_post_id" in fields:
        application.exit_post_id = application.exit_post_id or application.entry_post_id
        application.start_date = application.start_date or timezone.localdate()

    # A new draft's unchanged values are checked too: its start date may have passed since it was saved.
    is_new_draft = application.status == Status.DRAFT and application.kind == Kind.NEW
    check_field_values(application, set(fields) if is_new_draft else changed_fields)
    application.save()
    if is_vehicle_replaced:
        remove_vehicle_documents(application)


def find_retried_draft(owner: User, draft_id: UUID | None) -> Application | None:
    """Return the application that an earlier request with the same draft_id created."""
    application = Application.objects.filter(pk=draft_id).first() if draft_id else None
    if application and application.owner_id != owner.pk:
        raise build_id_conflict()
    return application


def check_draft_count(owner: User) -> None:
    if owner.applications.filter(status=Status.DRAFT).count() >= MAX_DRAFTS_PER_OPERATOR:
        message = f"You can keep up to {MAX_DRAFTS_PER_OPERATOR:,} drafts. Submit or delete one first."
        raise ConflictError(message, code="draft_limit")


@transaction.atomic
def create_draft(owner: User, fields: dict[str, Any], draft_id: UUID | None = None) -> Application:
    """Start a draft. A retry with the same draft_id updates the draft that the first request created."""
    lock_user(owner)
    if existing := find_retried_draft(owner, draft_id):
        return update_application(existing.pk, fields) if existing.status == Status.DRAFT else existing
    check_draft_count(owner)
    draft = Application(id=draft_id or uuid4(), owner=owner)
    apply_fields(draft, fields)
    return draft


@transaction.atomic
def update_application(application_id: UUID, fields: dict[str, Any]) -> Application:
    """Edit a draft, or the route and start date while information is requested."""
    application = lock_editable_application(application_id)
    apply_fields(application, fields)
    publish_application_event(application)
    return application


@transaction.atomic
def delete_draft(application_id: UUID) -> None:
    draft = lock_application(application_id)
    if draft.status != Status.DRAFT:
        raise build_status_conflict(draft)
    delete_documents(draft.documents.all())
    draft.delete()
    if draft.renews_permit:
        publish_permit_change(draft.renews_permit)
