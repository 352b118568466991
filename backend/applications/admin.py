from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from applications.models import Application, ApplicationEvent, Document, Status
from applications.search import filter_by_search_term
from common.admin import ReadOnlyAdminMixin


class ApplicationEventInline(ReadOnlyAdminMixin, admin.TabularInline):
    model = ApplicationEvent
    fields = ("created_at", "status", "actor", "note")


class DocumentInline(ReadOnlyAdminMixin, admin.TabularInline):
    model = Document
    fields = ("kind", "mime", "size_bytes", "uploaded_at", "superseded_at")


@admin.register(Application)
class ApplicationAdmin(ReadOnlyAdminMixin, admin.ModelAdmin):
    """For looking up submitted applications. Decisions are made in the app, where the rules apply."""

    list_display = ("business_name", "registration", "permit_type", "country", "status", "submitted_at")
    list_filter = ("status", "permit_type", "country")
    list_select_related = ("country",)
    ordering = ("-submitted_at",)
    search_fields = ("search_text",)
    search_help_text = "Business name, registration or permit number"
    show_full_result_count = False
    exclude = ("draft_step", "search_text", "has_unread_for_operator", "has_unread_for_reviewer")
    inlines = (ApplicationEventInline, DocumentInline)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Application]:
        return super().get_queryset(request).exclude(status=Status.DRAFT)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Application], search_term: str
    ) -> tuple[QuerySet[Application], bool]:
        return filter_by_search_term(queryset, search_term) if search_term else queryset, False
