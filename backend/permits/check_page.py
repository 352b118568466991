"""The HTML of the online check."""

from collections.abc import Mapping
from functools import cache
from string import Template
from typing import Any

from django.conf import settings
from django.template.loader import render_to_string
from django.utils import dateformat, timezone, translation
from django.utils.html import escape

from permits.check_texts import NOT_FOUND_BANNER, ONLINE_BANNERS, PERMIT_TYPE_LABELS
from permits.validity import Validity, get_permit_validity

DATE_FORMAT = "j F Y"
PLACEHOLDER_NAMES = ("csp_nonce", "checked_at", "registration", "business_name", "type_label", "valid_from", "valid_to")


@cache
def build_page_template(language: str, validity: Validity | None) -> Template:
    """Render the parts that every permit of this validity shares, with a $placeholder for each of the others."""
    context = {
        **{name: f"${{{name}}}" for name in PLACEHOLDER_NAMES},
        "has_permit": validity is not None,
        "banner": ONLINE_BANNERS[validity] if validity else NOT_FOUND_BANNER,
        "language": language,
        "languages": settings.LANGUAGES,
    }
    with translation.override(language):
        return Template(render_to_string("permits/check.html", context))


def format_permit_fields(permit: Mapping[str, Any]) -> dict[str, str]:
    return {
        "registration": permit["registration"],
        "business_name": permit["business_name"],
        "type_label": str(PERMIT_TYPE_LABELS[permit["permit_type"]]),
        "valid_from": dateformat.format(permit["valid_from"], DATE_FORMAT),
        "valid_to": dateformat.format(permit["valid_to"], DATE_FORMAT),
    }


def render_check_page(permit: Mapping[str, Any] | None, *, language: str, csp_nonce: str) -> str:
    checked_at = timezone.localtime()
    validity = None
    with translation.override(language):
        values = {"csp_nonce": csp_nonce, "checked_at": dateformat.format(checked_at, f"{DATE_FORMAT}, H:i")}
        if permit:
            values |= format_permit_fields(permit)
            validity = get_permit_validity(
                status=permit["status"],
                valid_from=permit["valid_from"],
                valid_to=permit["valid_to"],
                current_date=checked_at.date(),
            )
    escaped_values = {name: escape(value) for name, value in values.items()}
    # safe_substitute leaves the dollar signs of the page's own script and styles as they are.
    return build_page_template(language, validity).safe_substitute(escaped_values)
