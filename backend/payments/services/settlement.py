"""Applies the gateway's status to a payment. The gateway is never called while a row is locked."""

from django.db import transaction

from applications.models import Application, Status
from applications.transitions import apply_transition, lock_application, publish_application_event
from payments import gateway
from payments.models import Payment, PaymentStatus, RefundReason
from payments.notifications import notify_payment_failed, notify_payment_received, notify_refund_due


def sync_payment(payment: Payment) -> None:
    """Ask the gateway for the payment's status and record it. Raises GatewayError and then changes nothing."""
    if payment.received_cents is not None:
        return
    # Read before the call, so that only a status obtained after the expiry can time the attempt out.
    is_expired = payment.is_expired
    report = gateway.get_payment(payment.gateway_ref, expected_reference=payment.pk) if payment.gateway_ref else None

    if report and report.status == PaymentStatus.PAID:
        record_money_received(payment, report)
    elif report and report.status == PaymentStatus.FAILED:
        record_failure(payment, is_settled=True)
    elif is_expired:
        record_failure(payment, is_settled=False)


def sync_application_payments(application: Application) -> None:
    for payment in application.payments.filter_unsettled():
        sync_payment(payment)


def lock_payment(payment: Payment) -> tuple[Application, Payment]:
    """Lock the application, then the payment, and return the current state of both."""
    application = lock_application(payment.application_id)
    return application, Payment.objects.select_for_update().get(pk=payment.pk)


@transaction.atomic
def record_money_received(payment: Payment, report: gateway.GatewayPayment) -> None:
    application, payment = lock_payment(payment)
    if payment.received_cents is not None:
        return

    payment.received_cents = report.amount_cents
    payment.received_currency = report.currency
    payment.is_settled = True
    payment.refund_reason = get_refund_reason(application, payment)
    # A wrong amount leaves the fee unpaid, so the app must offer a retry.
    payment.status = PaymentStatus.FAILED if payment.refund_reason == RefundReason.WRONG_AMOUNT else PaymentStatus.PAID
    payment.save()

    if payment.refund_reason:
        notify_refund_due(application, payment)
        publish_application_event(application)
    else:
        apply_transition(application, Status.UNDER_REVIEW, actor_id=None)
        notify_payment_received(application, payment)


def get_refund_reason(application: Application, payment: Payment) -> str:
    """Return an empty string when the received money pays the application's fee."""
    if (payment.received_cents, payment.received_currency) != (payment.amount_cents, payment.currency):
        return RefundReason.WRONG_AMOUNT
    if application.status == Status.CANCELLED:
        return RefundReason.APPLICATION_CANCELLED
    if application.status != Status.AWAITING_PAYMENT:
        return RefundReason.ALREADY_PAID
    return ""


@transaction.atomic
def record_failure(payment: Payment, *, is_settled: bool) -> None:
    application, payment = lock_payment(payment)
    if payment.status != PaymentStatus.PENDING:
        if is_settled:
            Payment.objects.filter(pk=payment.pk).update(is_settled=True)
        return

    payment.status = PaymentStatus.FAILED
    payment.is_settled = is_settled
    payment.save()
    publish_application_event(application)
    if application.status == Status.AWAITING_PAYMENT:
        notify_payment_failed(application)
