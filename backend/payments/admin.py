from collections.abc import Iterator
from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone

from common.admin import ReadOnlyAdminMixin
from payments.models import Payment, Refund, RefundReason
from payments.notifications import format_received_amount


class ReadOnlyPaymentAdmin(ReadOnlyAdminMixin, admin.ModelAdmin):
    """Only the gateway's reports change a payment."""

    list_select_related = ("application",)
    search_fields = ("gateway_ref__exact",)
    search_help_text = "Search by the gateway reference."
    exclude = ("payment_url", "return_url", "polled_at")
    show_full_result_count = False

    @admin.display(description="Received")
    def received_amount(self, payment: Payment) -> str | None:
        return None if payment.received_cents is None else format_received_amount(payment)


@admin.register(Payment)
class PaymentAdmin(ReadOnlyPaymentAdmin):
    list_display = ("__str__", "application__business_name", "status", "received_amount", "created_at")
    list_filter = ("status",)


class RefundStatusFilter(admin.SimpleListFilter):
    """Shows the refunds due unless staff choose the completed ones."""

    title = "refund status"
    parameter_name = "refund_status"

    def lookups(self, request: HttpRequest, model_admin: admin.ModelAdmin) -> list[tuple[str, str]]:
        return [("refunded", "Refunded")]

    def choices(self, changelist: Any) -> Iterator[Any]:
        default_choice, *other_choices = super().choices(changelist)
        yield {**default_choice, "display": "Due"}
        yield from other_choices

    def queryset(self, request: HttpRequest, queryset: QuerySet[Refund]) -> QuerySet[Refund]:
        return queryset.filter(refunded_at__isnull=self.value() != "refunded")


@admin.register(Refund)
class RefundAdmin(ReadOnlyPaymentAdmin):
    list_display = ("__str__", "application__business_name", "received_amount", "reason", "updated_at", "refunded_at")
    list_filter = (RefundStatusFilter,)
    actions = ("mark_refunded",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Payment]:
        return Refund.objects.filter_refundable()

    @admin.display(description="Reason")
    def reason(self, payment: Payment) -> str:
        return payment.get_refund_reason_display() or RefundReason.APPLICATION_CANCELLED.label

    def has_refund_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("payments.change_refund")

    @admin.action(description="Mark as refunded", permissions=["refund"])
    def mark_refunded(self, request: HttpRequest, queryset: QuerySet[Refund]) -> None:
        refunds = queryset.filter(refunded_at=None)
        for refund in refunds:
            self.log_change(request, refund, "Marked as refunded.")
        refund_count = refunds.update(refunded_at=timezone.now())
        self.message_user(request, f"Payments marked as refunded: {refund_count}.")
