from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

from common.errors import NOT_FOUND_MESSAGE, RATE_LIMIT_MESSAGE, build_error_body


@require_safe
def get_health(request: HttpRequest) -> HttpResponse:
    return JsonResponse({"status": "ok"})


def render_error(request: HttpRequest, status: int, code: str, title: str, message: str) -> HttpResponse:
    """Return the API's error body under /api, and a styled page elsewhere."""
    if request.path.startswith("/api/"):
        return JsonResponse(build_error_body(code, message), status=status)
    return render(request, "common/error.html", {"title": title, "message": message}, status=status)


def render_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error(request, 400, "bad_request", "That did not work", "Go back to the app and try again.")


def render_forbidden(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error(request, 403, "permission_denied", "No access", "Your account cannot open this page.")


def render_csrf_failure(request: HttpRequest, reason: str = "") -> HttpResponse:
    message = "Go back, reload the page and try again. Your browser must allow cookies for this site."
    return render_error(request, 403, "csrf_failed", "This page has expired", message)


def render_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error(request, 404, "not_found", "Page not found", NOT_FOUND_MESSAGE)


def render_rate_limited(request: HttpRequest) -> HttpResponse:
    return render_error(request, 429, "rate_limited", "Please wait", RATE_LIMIT_MESSAGE)


def render_server_error(request: HttpRequest) -> HttpResponse:
    message = "The problem is on our side. Try again in a few minutes."
    return render_error(request, 500, "server_error", "Something went wrong", message)
