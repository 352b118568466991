"""Callbacks for django-axes."""

from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render


def get_attempted_email(request: HttpRequest, credentials: dict[str, Any] | None = None) -> str:
    """Return the email in lower case, so that changing its case does not reset the failure count."""
    return str((credentials or request.POST).get("username", "")).strip().lower()


def render_lockout(request: HttpRequest, *args: Any) -> HttpResponse:
    return render(request, "accounts/lockout.html", status=429)
