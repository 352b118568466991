from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse

from common.admin import ReadOnlyAdminMixin
from common.errors import ConflictError, ServiceUnavailableError
from privacy.clearing import clear_personal_data
from privacy.models import DeletionRequest


@admin.register(DeletionRequest)
class DeletionRequestAdmin(ReadOnlyAdminMixin, admin.ModelAdmin):
    list_display = ["business_name", "legal_name", "user__email", "deletion_requested_at", "due_date"]
    list_display_links = None
    list_select_related = ["user"]
    fields = ["business_name", "legal_name", "deletion_requested_at"]
    ordering = ["deletion_requested_at"]
    actions = ["clear_requests"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[DeletionRequest]:
        return DeletionRequest.objects.filter_pending()

    def has_clear_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("privacy.delete_deletionrequest")

    @admin.action(description="Clear personal data and close the account", permissions=["clear"])
    def clear_requests(self, request: HttpRequest, queryset: QuerySet[DeletionRequest]) -> HttpResponse | None:
        if "is_confirmed" not in request.POST:
            context = {**self.admin_site.each_context(request), "title": "Clear personal data?", "requests": queryset}
            return TemplateResponse(request, "privacy/confirm_clearing.html", context)
        for deletion_request in queryset:
            try:
                clear_personal_data(deletion_request)
            except (ConflictError, ServiceUnavailableError) as error:
                self.message_user(request, f"{deletion_request.business_name}: {error.detail}", messages.ERROR)
            else:
                self.log_change(request, deletion_request, "Cleared the personal data and closed the account.")
                self.message_user(request, f"{deletion_request} is complete.", messages.SUCCESS)
        return None
