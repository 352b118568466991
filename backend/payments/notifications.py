from django.conf import settings

from applications.models import Application
from applications.notifications import notify_operator
from common.dates import format_datetime
from notifications.models import EventType
from payments.models import Payment, RefundReason

REFUND_EXPLANATIONS: dict[str, str] = {
    RefundReason.WRONG_AMOUNT: "The amount differs from the fee, so this payment does not count.",
    RefundReason.ALREADY_PAID: "This application was already paid.",
    RefundReason.APPLICATION_CANCELLED: "This application was cancelled before the payment arrived.",
}


def format_received_amount(payment: Payment) -> str:
    symbol = "R" if payment.received_currency == "ZAR" else payment.received_currency
    return f"{symbol} {(payment.received_cents or 0) / 100:,.2f}"


def format_receipt(application: Application, payment: Payment) -> str:
    lines = [
        f"Amount: {format_received_amount(payment)}",
        f"Payment reference: {payment.gateway_ref}",
        f"Date: {format_datetime(payment.updated_at)}",
        f"Paid by: {application.business_name}",
        f"Paid to: {settings.AGENCY_NAME}",
        f"For: {application.get_permit_type_display()} permit, {application.country}, {application.registration}",
    ]
    return "\n".join(lines)


def notify_payment_received(application: Application, payment: Payment) -> None:
    introduction = "Thank you. Your application is now under review. Keep this email as your receipt."
    email_body = f"{introduction}\n\n{format_receipt(application, payment)}"
    notify_operator(application, EventType.PAYMENT_RECEIVED, "Payment received", email_body=email_body)


def notify_refund_due(application: Application, payment: Payment) -> None:
    introduction = f"{REFUND_EXPLANATIONS[payment.refund_reason]} {settings.AGENCY_NAME} will refund it."
    email_body = f"{introduction}\n\n{format_receipt(application, payment)}"
    notify_operator(application, EventType.PAYMENT_RECEIVED, "A payment will be refunded", email_body=email_body)


def notify_payment_failed(application: Application) -> None:
    email_body = (
        f"The payment for {application.registration} ({application.country}) did not go through. "
        "Your application is saved. Open the Tsela app to try again."
    )
    notify_operator(application, EventType.PAYMENT_FAILED, "Payment failed", email_body=email_body)


def notify_renewal_lapsed(application: Application) -> None:
    email_body = (
        f"The permit for {application.registration} ({application.country}) expired before its renewal was paid, "
        "so the renewal is cancelled. Open the Tsela app and choose Apply again."
    )
    notify_operator(application, EventType.CANCELLED, "Renewal cancelled", email_body=email_body)
