"""The client of the agency's payment gateway. docs/payment-gateway.md gives the contract.

No other module knows the gateway's protocol: adapt this one to connect a different gateway.
"""

import hashlib
import hmac
import json
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any
from urllib.parse import quote, urlsplit
from uuid import UUID

import httpx
from django.conf import settings
from django.core.validators import URLValidator
from django.http import HttpRequest
from rest_framework import serializers

from common.serializers import CamelCaseSerializer
from payments.models import MAX_GATEWAY_REF_LENGTH, MAX_URL_LENGTH, PaymentStatus

SIGNATURE_HEADER = "X-Gateway-Signature"
MAX_AMOUNT_CENTS = 2**31 - 1
# The app waits 15 s for a response, and one `pay` request makes up to two gateway calls.
TIMEOUT = httpx.Timeout(5, connect=2)


class GatewayError(Exception):
    """The gateway gave no usable response."""


class GatewayUnreachableError(GatewayError):
    """The connection failed or timed out."""


class InvalidNotificationError(Exception):
    """A notification's signature or body is invalid."""


@dataclass(frozen=True)
class GatewayPayment:
    reference: UUID
    gateway_ref: str
    status: str
    amount_cents: int
    currency: str
    payment_url: str


class GatewayPaymentSerializer(CamelCaseSerializer):
    reference = serializers.UUIDField()
    gateway_ref = serializers.CharField(max_length=MAX_GATEWAY_REF_LENGTH)
    status = serializers.ChoiceField(PaymentStatus.choices)
    amount_cents = serializers.IntegerField(min_value=0, max_value=MAX_AMOUNT_CENTS)
    currency = serializers.RegexField(r"^[A-Z]{3}\Z")
    payment_url = serializers.CharField(max_length=MAX_URL_LENGTH)

    def validate_payment_url(self, payment_url: str) -> str:
        # Plain HTTP is accepted only from a gateway that is itself reached over it.
        URLValidator(schemes=["https", urlsplit(settings.GATEWAY_URL).scheme])(payment_url)
        return payment_url


def create_payment(
    *,
    reference: UUID,
    amount_cents: int,
    currency: str,
    description: str,
    expires_at: datetime,
    return_url: str,
    notify_url: str,
) -> GatewayPayment:
    """Register a payment. The call is idempotent on reference."""
    body = {
        "reference": str(reference),
        "amountCents": amount_cents,
        "currency": currency,
        "description": description,
        "expiresAt": expires_at.isoformat(),
        "returnUrl": return_url,
        "notifyUrl": notify_url,
    }
    return request_payment("POST", "/payments", body=body, expected_reference=reference)


def get_payment(gateway_ref: str, *, expected_reference: UUID) -> GatewayPayment:
    return request_payment("GET", f"/payments/{quote(gateway_ref, safe='')}", expected_reference=expected_reference)


def parse_notification(request: HttpRequest) -> UUID:
    """Verify a notification's signature and return the reference that it names."""
    expected_signature = hmac.new(settings.GATEWAY_WEBHOOK_SECRET.encode(), request.body, hashlib.sha256).hexdigest()
    if not hmac.compare_digest(request.headers.get(SIGNATURE_HEADER, "").encode(), expected_signature.encode()):
        raise InvalidNotificationError(f"{SIGNATURE_HEADER} does not match the body")
    try:
        return UUID(str(json.loads(request.body)["reference"]))
    except (ValueError, KeyError, TypeError) as error:
        raise InvalidNotificationError("The body must be a JSON object whose reference is a UUID") from error


@cache
def get_http_client() -> httpx.Client:
    headers = {"Authorization": f"Bearer {settings.GATEWAY_API_KEY}"}
    return httpx.Client(base_url=settings.GATEWAY_URL, headers=headers, timeout=TIMEOUT)


def request_payment(
    method: str, path: str, *, body: dict[str, Any] | None = None, expected_reference: UUID
) -> GatewayPayment:
    try:
        response_body = get_http_client().request(method, path, json=body).raise_for_status().json()
    except httpx.TransportError as error:
        raise GatewayUnreachableError(f"{method} {path} failed: {error!r}") from error
    except (httpx.HTTPError, ValueError) as error:
        raise GatewayError(f"{method} {path} returned an error status or invalid JSON: {error}") from error

    serializer = GatewayPaymentSerializer(data=response_body)
    if not serializer.is_valid():
        raise GatewayError(f"{method} {path} returned invalid fields: {sorted(serializer.errors)}")
    payment = GatewayPayment(**serializer.validated_data)
    if payment.reference != expected_reference:
        raise GatewayError(f"{method} {path} returned reference {payment.reference}, expected {expected_reference}")
    return payment
