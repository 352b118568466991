from django.contrib import admin

from common.admin import ReadOnlyAdminMixin
from permits.models import Permit


@admin.register(Permit)
class PermitAdmin(ReadOnlyAdminMixin, admin.ModelAdmin):
    """Read-only: the fields are signed, and revocation belongs to the reviewer's flow, which notifies the operator."""

    list_display = ["number", "business_name", "registration", "permit_type", "country_name", "valid_to", "status"]
    list_filter = ["status", "permit_type"]
    search_fields = ["number__exact", "vin__exact"]
    search_help_text = "A full permit number or VIN, in capitals."
    ordering = ["-number"]
    show_full_result_count = False
    exclude = ["verify_code", "signed_fragment"]
