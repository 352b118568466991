"""The public check, and the resources that its service worker stores for use offline."""

import hashlib
import re
from collections.abc import Callable, Mapping
from typing import Any

from csp.constants import NONCE, NONE, SELF
from csp.decorators import csp
from django.conf import settings
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.utils import timezone, translation
from django.views.decorators.cache import cache_control, never_cache
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import etag, require_safe

from permits.check_page import render_check_page
from permits.check_texts import OFFLINE_BANNERS, PERMIT_TYPE_LABELS
from permits.models import VERIFY_CODE_LENGTH, Permit, PermitStatus
from permits.signing import get_public_keys

VERIFY_CODE_PATTERN = re.compile(rf"[A-Za-z0-9]{{{VERIFY_CODE_LENGTH}}}")
CODE_HASH_LENGTH = 16
PUBLIC_FIELDS_QUERY = Permit.objects.values(
    "business_name", "registration", "permit_type", "valid_from", "valid_to", "status"
)

apply_check_policy: Callable[..., Any] = csp(
    {
        "default-src": [NONE],
        "style-src": [NONCE],
        "script-src": [NONCE],
        "worker-src": [SELF],
        "connect-src": [SELF],
        "img-src": ["data:"],
        "base-uri": [NONE],
        "form-action": [NONE],
        "frame-ancestors": [NONE],
    }
)


def select_language(request: HttpRequest) -> str:
    requested_language = request.GET.get("lang", "")
    if requested_language in dict(settings.LANGUAGES):
        return requested_language
    return translation.get_language_from_request(request)


def find_public_fields(verify_code: str) -> Mapping[str, Any] | None:
    if not VERIFY_CODE_PATTERN.fullmatch(verify_code):
        return None
    try:
        return PUBLIC_FIELDS_QUERY.get(verify_code=verify_code)
    except Permit.DoesNotExist:
        return None


def get_csp_nonce(request: HttpRequest) -> str:
    return str(request.csp_nonce)  # type: ignore[attr-defined]


@require_safe
@never_cache
@apply_check_policy
def show_public_check(request: HttpRequest, verify_code: str) -> HttpResponse:
    permit = find_public_fields(verify_code)
    language = select_language(request)
    return HttpResponse(
        render_check_page(permit, language=language, csp_nonce=get_csp_nonce(request)),
        status=200 if permit else 404,
        headers={"Content-Language": language, "X-Robots-Tag": "noindex"},
    )


@require_safe
@cache_control(no_cache=True)
@gzip_page
@apply_check_policy
def show_offline_page(request: HttpRequest) -> HttpResponse:
    context = {
        "csp_nonce": get_csp_nonce(request),
        "banners": OFFLINE_BANNERS,
        "languages": settings.LANGUAGES,
        "time_zone": settings.TIME_ZONE,
        "permit_type_labels": PERMIT_TYPE_LABELS,
    }
    return render(request, "permits/offline.html", context)


@require_safe
@cache_control(no_cache=True)
@apply_check_policy
def get_service_worker(request: HttpRequest) -> HttpResponse:
    """Serve the script from /check/, because a service worker's scope is limited to its own directory."""
    return render(request, "permits/serviceWorker.js", content_type="text/javascript")


def get_unexpired_revocations() -> QuerySet[Permit]:
    return Permit.objects.filter(status=PermitStatus.REVOKED, valid_to__gte=timezone.localdate())


def hash_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()[:CODE_HASH_LENGTH]


def calculate_verification_etag(request: HttpRequest) -> str:
    # Revocation is final, so within one day the list only grows and its length identifies it.
    return hash_text(f"{timezone.localdate()} {get_unexpired_revocations().count()} {get_public_keys()}")


@require_safe
@cache_control(no_cache=True)
@gzip_page
@etag(calculate_verification_etag)
def get_verification_data(request: HttpRequest) -> JsonResponse:
    revoked_codes = get_unexpired_revocations().values_list("verify_code", flat=True)
    return JsonResponse({"publicKeys": get_public_keys(), "revokedCodeHashes": sorted(map(hash_text, revoked_codes))})
