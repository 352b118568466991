"""Request rate limits. The rates are in `settings.RATE_LIMITS`."""

import ipaddress
from typing import Any

from django.conf import settings
from django.core.cache import caches
from django.http import HttpRequest
from django.utils.crypto import salted_hmac
from rest_framework.throttling import BaseThrottle, SimpleRateThrottle, UserRateThrottle


def get_client_ip(request: HttpRequest) -> str | None:
    """Return the address that the outermost trusted proxy saw, or None if it is malformed."""
    try:
        return str(ipaddress.ip_address(BaseThrottle().get_ident(request)))  # type: ignore[arg-type]
    except ValueError:
        return None


class ApiRateThrottle(UserRateThrottle):
    """Counts by user, or by IP address before sign-in, in the memory of each web process."""

    scope = "api"

    def get_rate(self) -> str:
        return settings.RATE_LIMITS["api"]


class SharedRateThrottle(SimpleRateThrottle):
    """Counts by `identifier` in the database, across all processes. The identifier is stored as an HMAC."""

    def __init__(self, scope: str, identifier: str) -> None:
        self.cache = caches["shared"]
        self.rate = settings.RATE_LIMITS[scope]
        self.cache_key = f"{scope}:{salted_hmac(scope, identifier, algorithm='sha256').hexdigest()}"
        super().__init__()

    def get_cache_key(self, request: Any, view: Any) -> str:
        return self.cache_key


def consume_rate_limit(scope: str, identifier: str) -> bool:
    """Count one use by `identifier`, and return whether it is within the limit of `scope`."""
    return SharedRateThrottle(scope, identifier).allow_request(None, None)  # type: ignore[arg-type]
