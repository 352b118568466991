from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet, Subquery

from applications.models import Application, Document, Status
from applications.transitions import build_status_conflict, lock_application
from catalog.models import DocumentKind, Tariff


def get_required_document_kinds(permit_type: str) -> list[str]:
    return Tariff.objects.get(pk=permit_type).required_document_kinds if permit_type else []


def find_reusable_documents(draft: Application, required_kinds: list[str]) -> QuerySet[Document]:
    """Return the vehicle's last submitted documents and the owner's last ID copy, for the kinds that draft lacks."""
    submitted = Application.objects.filter(owner_id=draft.owner_id).exclude(status=Status.DRAFT)
    last_for_owner = submitted.order_by("-created_at").values("pk")[:1]
    sources = Q(application=Subquery(last_for_owner), kind=DocumentKind.ID_COPY)
    if draft.vehicle_id:
        last_for_vehicle = submitted.filter(vehicle_id=draft.vehicle_id).order_by("-submitted_at").values("pk")[:1]
        sources |= Q(application=Subquery(last_for_vehicle)) & ~Q(kind=DocumentKind.ID_COPY)
    return Document.objects.filter(sources, kind__in=required_kinds, superseded_at=None).exclude(
        kind__in=draft.documents.values("kind")
    )


def copy_documents(documents: QuerySet[Document], draft: Application) -> None:
    """Attach the same stored files to draft.

    The source rows stay locked until the copies are committed, so their files are never unreferenced in between.
    """
    Document.objects.bulk_create(
        Document(
            application=draft,
            kind=document.kind,
            file_key=document.file_key,
            mime=document.mime,
            size_bytes=document.size_bytes,
            uploaded_at=document.uploaded_at,
            is_reused=True,
        )
        for document in documents.select_for_update(of=("self",)).order_by("pk")
    )


@transaction.atomic
def reuse_documents(application_id: UUID) -> Application:
    draft = lock_application(application_id)
    if draft.status != Status.DRAFT:
        raise build_status_conflict(draft)
    copy_documents(find_reusable_documents(draft, get_required_document_kinds(draft.permit_type)), draft)
    return draft
