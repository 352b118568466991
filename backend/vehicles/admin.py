from django.contrib import admin

from common.admin import ReadOnlyAdminMixin
from vehicles.models import Vehicle


@admin.register(Vehicle)
class VehicleAdmin(ReadOnlyAdminMixin, admin.ModelAdmin):
    list_display = ("registration", "vin", "make", "type", "owner", "deleted_at")
    list_select_related = ("owner",)
    search_fields = ("registration", "=vin", "=owner__email")
    show_full_result_count = False
