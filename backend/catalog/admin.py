from django import forms
from django.contrib import admin
from django.http import HttpRequest

from catalog.models import BorderPost, Country, DocumentKind, Tariff


class TariffForm(forms.ModelForm):
    required_document_kinds = forms.MultipleChoiceField(
        label="Required documents", choices=DocumentKind.choices, widget=forms.CheckboxSelectMultiple
    )


@admin.register(Tariff)
class TariffAdmin(admin.ModelAdmin):
    """Each permit type has exactly one tariff, so staff can only edit them."""

    form = TariffForm
    list_display = ("permit_type", "fee_cents")
    readonly_fields = ("permit_type",)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Tariff | None = None) -> bool:
        return False


@admin.register(Country)
class CountryAdmin(admin.ModelAdmin):
    list_display = ("name", "code", "is_active")

    def get_readonly_fields(self, request: HttpRequest, obj: Country | None = None) -> tuple[str, ...]:
        return ("code",) if obj else ()


@admin.register(BorderPost)
class BorderPostAdmin(admin.ModelAdmin):
    list_display = ("name", "country", "counterpart_post_name", "display_order", "is_active")
    list_filter = ("country", "is_active")
    ordering = ("country", "display_order")
    search_fields = ("name", "counterpart_post_name")

    def get_readonly_fields(self, request: HttpRequest, obj: BorderPost | None = None) -> tuple[str, ...]:
        return ("code", "country") if obj else ()
