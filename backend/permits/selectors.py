from functools import cache
from typing import Any
from uuid import UUID

from django.db.models import F, FilteredRelation, Q, QuerySet

from accounts.models import User
from permits.models import Permit, build_visibility_filter

# The applications app is a higher layer, so its status values cannot be imported.
OPEN_RENEWAL_STATUSES = ["draft", "awaiting_payment", "under_review", "info_requested"]


@cache
def build_base_query() -> QuerySet[Permit, Any]:
    """Built once, because resolving the joins costs more than running the query. Callers evaluate only a copy."""
    return (
        Permit.objects.annotate_is_renewed()
        .annotate(open_renewal=FilteredRelation("renewals", condition=Q(renewals__status__in=OPEN_RENEWAL_STATUSES)))
        .values(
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
            application_id=F("application__id"),
            renewal_application_id=F("open_renewal__id"),
        )
    )


def get_permit_rows(user: User) -> QuerySet[Permit, Any]:
    """Return the permits that user may see, as the dictionaries that PermitSerializer takes."""
    return build_base_query().filter(build_visibility_filter(user))


def get_permit_row(permit_id: UUID) -> dict[str, Any]:
    return build_base_query().get(id=permit_id)
