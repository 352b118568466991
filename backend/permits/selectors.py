from functools import cache
from typing import Any
from uuid import UUID

from django.apps import apps
from django.db.models import OuterRef, QuerySet, Subquery

from accounts.models import User
from permits.models import Permit, build_visibility_filter

# The applications app is a higher layer, so its model and status values cannot be imported.
OPEN_RENEWAL_STATUSES = ["draft", "awaiting_payment", "under_review", "info_requested"]


@cache
def build_base_query() -> QuerySet[Permit, Any]:
    """Built once, because resolving the relations costs more than running the query. Callers evaluate only a copy."""
    # PostgreSQL plans these subqueries faster than the equivalent joins.
    application_ids = apps.get_model("applications", "Application").objects.values("id")
    permits: QuerySet[Any] = Permit.objects.annotate_is_renewed()
    return permits.values(
        "id",
        "number",
        "status",
        "permit_type",
        "country_code",
        "country_name",
        "business_name",
        "vehicle_id",
        "registration",
        "entry_post_name",
        "exit_post_name",
        "valid_from",
        "valid_to",
        "issued_at",
        "revoked_at",
        "revocation_reason",
        "verify_code",
        "signed_fragment",
        "is_renewed",
        application_id=Subquery(application_ids.filter(permit=OuterRef("pk"))),
        renewal_application_id=Subquery(
            application_ids.filter(renews_permit=OuterRef("pk"), status__in=OPEN_RENEWAL_STATUSES)
        ),
    )


def get_permit_rows(user: User) -> QuerySet[Permit, Any]:
    """Return the permits that user may see, as the dictionaries that PermitSerializer takes."""
    return build_base_query().filter(build_visibility_filter(user))


def get_permit_row(permit_id: UUID) -> dict[str, Any]:
    return build_base_query().get(id=permit_id)
