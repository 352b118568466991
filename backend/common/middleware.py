from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponseBase

from common.views import render_error

GetResponse = Callable[[HttpRequest], HttpResponseBase]


class NoStoreMiddleware:
    """Keeps responses out of HTTP caches, which are unencrypted on phones, unless a view sets its own policy."""

    def __init__(self, get_response: GetResponse) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        response = self.get_response(request)
        response.headers.setdefault("Cache-Control", "no-store")
        return response


class BodySizeLimitMiddleware:
    """Refuses a body above DATA_UPLOAD_MAX_MEMORY_SIZE before it is parsed. Files go to the bucket, never here."""

    def __init__(self, get_response: GetResponse) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        content_length = request.META.get("CONTENT_LENGTH", "")
        if str(content_length).isdecimal() and int(content_length) > settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
            return render_error(request, 413, "body_too_large", "Too much to send", "Shorten the text and try again.")
        return self.get_response(request)
