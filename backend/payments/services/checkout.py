"""What an operator does with an unpaid application: pay, check the payment, or cancel."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, time, timedelta
from typing import cast
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.urls import reverse
from django.utils import timezone

from applications.models import Application, Status
from applications.transitions import apply_transition, build_status_conflict, lock_application
from common.errors import ConflictError, ServiceUnavailableError
from payments import gateway
from payments.models import Payment, PaymentStatus
from payments.services.settlement import sync_application_payments, sync_payment

logger = logging.getLogger(__name__)

PAYMENT_TIMEOUT = timedelta(minutes=30)
GATEWAY_UNAVAILABLE_MESSAGE = "We cannot reach the payment service. Your application is saved. Try again in a moment."
RENEWAL_LAPSED_MESSAGE = "The permit expired before this renewal was paid. Cancel the renewal and apply again."


@contextmanager
def translate_gateway_errors() -> Iterator[None]:
    try:
        yield
    except gateway.GatewayError as error:
        logger.warning("Gateway request failed: %s", error)
        raise ServiceUnavailableError(GATEWAY_UNAVAILABLE_MESSAGE, code="gateway_unavailable") from error


@translate_gateway_errors()
def start_payment(application_id: UUID, *, return_url: str) -> Payment:
    """Return the pending attempt, or a new one, with its gateway page."""
    # The attempt is committed first, so that a retry after a lost gateway response reuses its reference.
    payment = get_or_create_pending_payment(application_id, return_url=return_url)
    if payment.is_expired:
        sync_payment(payment)
        payment = get_or_create_pending_payment(application_id, return_url=return_url)
    if not payment.gateway_ref:
        register_payment(payment)
    return payment


@transaction.atomic
def get_or_create_pending_payment(application_id: UUID, *, return_url: str) -> Payment:
    application = lock_application(application_id)
    if application.status != Status.AWAITING_PAYMENT:
        raise build_status_conflict(application)
    # The application's lock makes update_or_create's own lock and savepoints unnecessary.
    if payment := application.payments.filter(status=PaymentStatus.PENDING).first():
        payment.return_url = return_url
        payment.save(update_fields=["return_url"])
        return payment

    expires_at = calculate_payment_expiry(application)
    if expires_at <= timezone.now():
        raise ConflictError(RENEWAL_LAPSED_MESSAGE, code="renewal_lapsed")
    return application.payments.create(
        return_url=return_url,
        amount_cents=cast(int, application.fee_cents),
        currency=application.currency,
        expires_at=expires_at,
    )


def calculate_payment_expiry(application: Application) -> datetime:
    """An attempt lasts PAYMENT_TIMEOUT. A renewal's attempt also ends with the renewed permit's last day."""
    timeout_at = timezone.now() + PAYMENT_TIMEOUT
    if application.renews_permit is None:
        return timeout_at
    first_lapsed_date = application.renews_permit.valid_to + timedelta(days=1)
    return min(timeout_at, timezone.make_aware(datetime.combine(first_lapsed_date, time.min)))


def register_payment(payment: Payment) -> None:
    application = payment.application
    gateway_payment = gateway.create_payment(
        reference=payment.pk,
        amount_cents=payment.amount_cents,
        currency=payment.currency,
        description=f"{application.get_permit_type_display()} permit, {application.registration}",
        expires_at=payment.expires_at,
        return_url=f"{settings.PUBLIC_BASE_URL}{reverse('payment-return')}?reference={payment.pk}",
        notify_url=f"{settings.PUBLIC_BASE_URL}{reverse('payment-notify')}",
    )
    payment.gateway_ref = gateway_payment.gateway_ref
    payment.payment_url = gateway_payment.payment_url
    payment.save(update_fields=["gateway_ref", "payment_url"])


@translate_gateway_errors()
def refresh_payment(application: Application) -> None:
    if application.status == Status.AWAITING_PAYMENT:
        sync_application_payments(application)


def cancel_application(application: Application) -> None:
    """Cancel an unpaid application, once the gateway confirms that it is unpaid. Repeating the call is safe."""
    refresh_payment(application)
    with transaction.atomic():
        application = lock_application(application.pk)
        if application.status == Status.AWAITING_PAYMENT:
            apply_transition(application, Status.CANCELLED, actor_id=application.owner_id)
        elif application.status == Status.DRAFT:
            raise build_status_conflict(application)
        elif application.status != Status.CANCELLED:
            raise ConflictError("This application is paid, so it cannot be cancelled.", code="already_paid")
