from typing import Any

from django.contrib import admin
from django.contrib.auth.models import Group
from django.db.models import QuerySet
from django.http import HttpRequest

from accounts.lockout import delete_sign_in_records
from accounts.models import User
from accounts.services import invite_reviewer, request_password_reset
from accounts.sessions import end_all_sessions

admin.site.unregister(Group)


@admin.register(User)
class UserAdmin(admin.ModelAdmin):
    """Adding a user invites a reviewer. Operators sign up themselves, and are removed by a deletion request."""

    list_display = ["email", "role", "profile__business_name", "is_active", "is_staff", "last_login"]
    list_filter = ["role", "is_active", "is_staff"]
    list_select_related = ["profile"]
    search_fields = ["email", "profile__business_name"]
    ordering = ["email"]
    actions = ["send_reset_links", "sign_out_users"]

    def get_fields(self, request: HttpRequest, obj: User | None = None) -> list[Any]:
        if obj is None:
            return ["email", "is_staff"]
        staff_fields = ["is_staff"] if obj.is_reviewer else []
        return ["email", "role", "is_active", *staff_fields, "is_email_verified", "last_login", "created_at"]

    def get_readonly_fields(self, request: HttpRequest, obj: User | None = None) -> list[str]:
        return ["role", "is_email_verified", "last_login", "created_at"] if obj else []

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return super().get_queryset(request).filter(profile__cleared_at=None)

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        return False

    def add_view(self, request: HttpRequest, form_url: str = "", extra_context: Any = None) -> Any:
        return super().add_view(request, form_url, {"title": "Invite a reviewer"})

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        # The site has one level of access.
        obj.is_superuser = obj.is_staff
        if not change:
            invite_reviewer(obj)
            return
        obj.save()
        if not obj.is_active or "email" in form.changed_data:
            end_all_sessions(obj)
        if "email" in form.changed_data:
            # Clearing finds these records by the current address only.
            delete_sign_in_records(form.initial["email"])

    @admin.action(description="Email a password reset link", permissions=["change"])
    def send_reset_links(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        for user in queryset:
            request_password_reset(user.email)
        self.message_user(request, "Each active account will get a reset link.")

    @admin.action(description="Sign out on every device", permissions=["change"])
    def sign_out_users(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        for user in queryset:
            end_all_sessions(user)
        self.message_user(request, "The accounts are signed out.")
