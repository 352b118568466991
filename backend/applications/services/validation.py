"""Field rules shared by draft edits and submission. Each function returns the user's error text, or None."""

from collections.abc import Mapping
from datetime import date, timedelta

from django.utils import timezone
from rest_framework.exceptions import ValidationError

from applications.models import Application
from applications.services.document_reuse import get_required_document_kinds
from catalog.models import BorderPost, Country, DocumentKind
from vehicles.eligibility import get_unsuitability_reason

MAX_START_DELAY_DAYS = 90


def raise_field_errors(errors: Mapping[str, str | None]) -> None:
    field_errors = {field_name: [message] for field_name, message in errors.items() if message}
    if field_errors:
        raise ValidationError(field_errors)


def get_country_error(country_code: str | None) -> str | None:
    if not Country.objects.filter(pk=country_code, is_active=True).exists():
        return "Choose a destination country from the list."
    return None


def get_border_post_errors(country_code: str | None, post_codes: Mapping[str, str | None]) -> dict[str, str]:
    """Return the errors of post_codes, under the same keys."""
    active_posts = BorderPost.objects.filter(pk__in=post_codes.values(), country_id=country_code, is_active=True)
    active_codes = set(active_posts.values_list("pk", flat=True))
    message = "Choose a border post from the list for this country."
    return {key: message for key, post_code in post_codes.items() if post_code not in active_codes}


def get_start_date_error(start_date: date | None) -> str | None:
    today = timezone.localdate()
    if start_date is None:
        return "Choose a start date."
    if start_date < today:
        return "The start date has passed. Choose today or a later date."
    if start_date > today + timedelta(days=MAX_START_DELAY_DAYS):
        return f"Choose a start date within the next {MAX_START_DELAY_DAYS} days."
    return None


def get_vehicle_error(application: Application) -> str | None:
    if application.vehicle is None or application.vehicle.deleted_at:
        return "Choose a vehicle."
    return get_unsuitability_reason(application.vehicle, application.permit_type)


def get_documents_error(application: Application) -> str | None:
    attached_kinds = set(application.documents.filter(superseded_at=None).values_list("kind", flat=True))
    required_kinds = get_required_document_kinds(application.permit_type)
    missing_labels = [DocumentKind(kind).label for kind in required_kinds if kind not in attached_kinds]
    return f"Add these documents: {', '.join(missing_labels)}." if missing_labels else None
