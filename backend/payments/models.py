import uuid
from typing import Self

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from applications.models import Application, Status

MAX_GATEWAY_REF_LENGTH = 100
MAX_URL_LENGTH = 2000


class PaymentStatus(models.TextChoices):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"


class RefundReason(models.TextChoices):
    WRONG_AMOUNT = "wrong_amount", "The amount or currency differs from the fee"
    ALREADY_PAID = "already_paid", "The application was already paid"
    APPLICATION_CANCELLED = "application_cancelled", "The application was cancelled"


class PaymentQuerySet(models.QuerySet["Payment"]):
    def filter_unsettled(self) -> Self:
        """Keep the attempts that can still be paid. One with no gateway_ref has no page, so it ends when it fails."""
        return self.filter(is_settled=False).exclude(status=PaymentStatus.FAILED, gateway_ref="")

    def filter_refundable(self) -> Self:
        """Keep money that was not applied, and the fee of a paid renewal that a revocation cancelled."""
        return self.filter(~Q(refund_reason="") | Q(status=PaymentStatus.PAID, application__status=Status.CANCELLED))


class Payment(models.Model):
    """One attempt to pay an application's fee. Its id is the reference that the gateway receives."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    application = models.ForeignKey(Application, on_delete=models.PROTECT, related_name="payments")
    status = models.CharField(max_length=8, choices=PaymentStatus, default=PaymentStatus.PENDING)
    amount_cents = models.PositiveIntegerField()
    currency = models.CharField(max_length=3)

    gateway_ref = models.CharField("gateway reference", max_length=MAX_GATEWAY_REF_LENGTH, blank=True, db_index=True)
    payment_url = models.CharField(max_length=MAX_URL_LENGTH, blank=True)
    return_url = models.CharField(max_length=MAX_URL_LENGTH, help_text="The app's address, from the allowlist.")
    is_settled = models.BooleanField(default=False, help_text="The gateway itself has reported paid or failed.")
    received_cents = models.PositiveIntegerField(null=True, blank=True, help_text="What the gateway reported as paid.")
    received_currency = models.CharField(max_length=3, blank=True)

    refund_reason = models.CharField(max_length=24, choices=RefundReason, blank=True)
    refunded_at = models.DateTimeField(null=True, blank=True)

    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(auto_now=True)
    expires_at = models.DateTimeField()
    polled_at = models.DateTimeField(default=timezone.now)

    objects = PaymentQuerySet.as_manager()

    class Meta:
        ordering = ("-created_at",)
        constraints = (
            models.UniqueConstraint(
                name="payment_unique_pending", fields=("application",), condition=Q(status=PaymentStatus.PENDING)
            ),
            models.UniqueConstraint(
                name="payment_unique_applied",
                fields=("application",),
                condition=Q(status=PaymentStatus.PAID, refund_reason=""),
            ),
            models.CheckConstraint(
                name="payment_paid_in_full",
                condition=~Q(status=PaymentStatus.PAID)
                | Q(received_cents__isnull=False, received_cents=F("amount_cents")),
            ),
        )
        indexes = (
            models.Index(name="payment_unsettled", fields=("polled_at",), condition=Q(is_settled=False)),
            models.Index(name="payment_created", fields=("created_at",)),
        )

    def __str__(self) -> str:
        return self.gateway_ref or str(self.id)

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= timezone.now()


class Refund(Payment):
    """The admin's view of the payments that staff must refund."""

    class Meta:
        proxy = True
