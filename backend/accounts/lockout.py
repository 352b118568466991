"""The sign-in lockout, on django-axes."""

from typing import Any

from axes.models import AccessAttempt, AccessFailureLog, AccessLog
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render


def get_attempted_email(request: HttpRequest, credentials: dict[str, Any] | None = None) -> str:
    """Return the email in lower case, so that changing its case does not reset the failure count."""
    return str((credentials or request.POST).get("username", "")).strip().lower()


def render_lockout(request: HttpRequest, *args: Any) -> HttpResponse:
    return render(request, "accounts/lockout.html", status=429)


def clear_lockout(email: str) -> None:
    AccessAttempt.objects.filter(username=email).delete()


def delete_sign_in_records(email: str) -> None:
    for model in (AccessAttempt, AccessFailureLog, AccessLog):
        model.objects.filter(username=email).delete()
