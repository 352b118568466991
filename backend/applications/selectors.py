"""Builds the dictionaries that the application serializers take."""

from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.db.models import Case, F, OuterRef, QuerySet, Subquery, When
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import OperatorProfile, User
from applications.models import (
    CURRENT_STATUSES,
    EDITABLE_STATUSES,
    OPEN_STATUSES,
    Application,
    ApplicationQuerySet,
    Document,
    Status,
)
from applications.search import filter_by_search_term
from applications.services.document_reuse import find_reusable_documents
from applications.services.review import calculate_valid_from
from catalog.models import DocumentKind, Tariff
from permits.models import Permit
from permits.selectors import get_permit_row
from permits.services import calculate_valid_to

ANNUAL_DOCUMENT_KINDS = (DocumentKind.ROADWORTHY, DocumentKind.INSURANCE)
OUTDATED_DOCUMENT_AGE = relativedelta(months=11)
MAX_VIN_CONFLICTS_PER_TYPE = 20

SUMMARY_FIELDS = (
    "id",
    "kind",
    "status",
    "permit_type",
    "country_id",
    "country_name",
    "current_registration",
    "business_name",
    "draft_step",
    "submitted_at",
    "updated_at",
    "permit_id",
    "has_unread_messages",
    "renewed_permit_valid_to",
)
DETAIL_FIELDS = (
    "version",
    "entry_post_id",
    "exit_post_id",
    "entry_post_name",
    "exit_post_name",
    "start_date",
    "currency",
    "decided_at",
    "decision_reason",
    "info_request",
    "renews_permit_id",
)
EVENT_FIELDS = ("id", "status", "note", "created_at")
PAYMENT_FIELDS = ("id", "status", "amount_cents", "gateway_ref", "updated_at")


def annotate_applications(*, is_reviewer: bool) -> ApplicationQuerySet:
    live_registration = When(status__in=EDITABLE_STATUSES, vehicle__deleted_at=None, then="vehicle__registration")
    return Application.objects.annotate(
        country_name=F("country__name"),
        current_registration=F("registration") if is_reviewer else Case(live_registration, default="registration"),
        has_unread_messages=F("has_unread_for_reviewer" if is_reviewer else "has_unread_for_operator"),
        # A join would also read the permits of the matches that are not on the page.
        renewed_permit_valid_to=Subquery(Permit.objects.filter(pk=OuterRef("renews_permit")).values("valid_to")),
    )


@cache
def build_list_query(*, is_reviewer: bool) -> ApplicationQuerySet:
    """Built once, because resolving the joins costs more than running the query. Callers evaluate only a copy."""
    # The cursor of an operator's list holds created_at.
    field_names = SUMMARY_FIELDS if is_reviewer else (*SUMMARY_FIELDS, "created_at")
    return annotate_applications(is_reviewer=is_reviewer).values(*field_names)


@cache
def build_detail_query(*, is_reviewer: bool) -> ApplicationQuerySet:
    """Built once, as build_list_query is."""
    return (
        annotate_applications(is_reviewer=is_reviewer)
        .annotate(entry_post_name=F("entry_post__name"), exit_post_name=F("exit_post__name"))
        .select_related("vehicle")
    )


def get_application_rows(
    user: User, *, scope: str = "", status: str = "", min_age_days: int = 0, search: str = ""
) -> QuerySet[Application, Any]:
    applications = build_list_query(is_reviewer=user.is_reviewer).filter_visible_to(user)
    if scope == "current":
        applications = applications.filter(status__in=CURRENT_STATUSES)
    elif scope == "past":
        applications = applications.exclude(status__in=CURRENT_STATUSES)
    if status:
        applications = applications.filter(status=status)
    if min_age_days:
        applications = applications.filter(submitted_at__lte=timezone.now() - timedelta(days=min_age_days))
    if search:
        applications = filter_by_search_term(applications, search)

    if user.is_operator:
        ordering = ("-created_at", "-id")
    else:
        ordering = ("submitted_at", "id") if status in OPEN_STATUSES else ("-submitted_at", "-id")
    return applications.order_by(*ordering)


def count_queue() -> dict[str, int]:
    return {
        status.value: Application.objects.filter(status=status).count()
        for status in (Status.UNDER_REVIEW, Status.INFO_REQUESTED)
    }


def build_document_row(document: Document) -> dict[str, Any]:
    info_requested_at = document.application.info_requested_at
    is_old = document.uploaded_at < timezone.now() - OUTDATED_DOCUMENT_AGE
    return {
        "id": document.pk,
        "kind": document.kind,
        "mime": document.mime,
        "size_bytes": document.size_bytes,
        "uploaded_at": document.uploaded_at,
        "is_superseded": document.superseded_at is not None,
        "is_new": info_requested_at is not None and document.uploaded_at > info_requested_at,
        "is_reused": document.is_reused,
        "is_possibly_outdated": is_old and document.kind in ANNUAL_DOCUMENT_KINDS,
    }


def build_vehicle_details(application: Application, user: User) -> dict[str, Any] | None:
    """Return the vehicle's current values while its owner can edit the application, and otherwise the snapshot."""
    vehicle = application.vehicle
    is_live = user.is_operator and application.status in EDITABLE_STATUSES
    if vehicle is None or (is_live and vehicle.deleted_at):
        return None
    source = vehicle if is_live else application
    return {
        "registration": source.registration,
        "vin": source.vin,
        "make": source.make,
        "type": vehicle.type if is_live else application.vehicle_type,
        "gvm_kg": source.gvm_kg,
        "seats": source.seats,
    }


def calculate_proposed_validity(application: Application) -> dict[str, Any] | None:
    if application.status != Status.UNDER_REVIEW:
        return None
    valid_from = calculate_valid_from(application)
    return {"valid_from": valid_from, "valid_to": calculate_valid_to(valid_from)}


def find_vin_conflicts(application: Application) -> list[dict[str, str]]:
    """Return other operators' active permits and open applications that carry the same VIN."""
    records_by_type: dict[str, QuerySet[Any]] = {
        "permit": Permit.objects.filter_in_force_from(timezone.localdate()),
        "application": Application.objects.filter(status__in=OPEN_STATUSES),
    }
    return [
        {**row, "record_type": record_type}
        for record_type, records in records_by_type.items()
        for row in records.filter(vin=application.vin)
        .exclude(owner_id=application.owner_id)
        .values("business_name", "registration")
        .distinct()[:MAX_VIN_CONFLICTS_PER_TYPE]
    ]


def get_applicant(application: Application) -> OperatorProfile | None:
    return OperatorProfile.objects.select_related("user").filter(user_id=application.owner_id).first()


def get_application_detail(application_id: UUID, user: User) -> dict[str, Any]:
    """Return the application as user may see it. Raises Http404 if it is not visible to them."""
    applications = build_detail_query(is_reviewer=user.is_reviewer).filter_visible_to(user)
    application = get_object_or_404(applications, pk=application_id)
    is_draft = application.status == Status.DRAFT
    tariff = Tariff.objects.filter(pk=application.permit_type).first()
    required_kinds = tariff.required_document_kinds if tariff else []
    vehicle = build_vehicle_details(application, user)
    return {
        **{name: getattr(application, name) for name in (*SUMMARY_FIELDS, *DETAIL_FIELDS)},
        "vehicle_id": application.vehicle_id if vehicle else None,
        "vehicle": vehicle,
        "fee_cents": tariff.fee_cents if is_draft and tariff else application.fee_cents,
        "required_document_kinds": required_kinds,
        "events": application.events.values(*EVENT_FIELDS),
        "documents": [build_document_row(document) for document in application.documents.all()],
        "reusable_documents": find_reusable_documents(application, required_kinds) if is_draft else [],
        "payments": [] if is_draft else application.payments.order_by("-created_at").values(*PAYMENT_FIELDS),
        "permit": get_permit_row(application.permit_id) if application.permit_id else None,
        "proposed_validity": calculate_proposed_validity(application),
        "applicant": get_applicant(application) if user.is_reviewer else None,
        "vin_conflicts": find_vin_conflicts(application) if user.is_reviewer else [],
    }
