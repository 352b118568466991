from urllib.parse import urlencode, urlsplit

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render


def redirect_to_app(request: HttpRequest, app_url: str, query: dict[str, str]) -> HttpResponse:
    """Send the browser to `app_url`, which the caller has matched against an allowlist, with `query` appended."""
    separator = "&" if urlsplit(app_url).query else "?"
    url = f"{app_url}{separator}{urlencode(query)}"
    response = render(request, "common/return_to_app.html", {"url": url})
    if _lacks_user_gesture(request):
        # A Custom Tab may block this navigation, and a browser never shows the body of a 302.
        response["Refresh"] = f"0; url={url}"
    else:
        response.status_code = 302
        response["Location"] = url
    return response


def _lacks_user_gesture(request: HttpRequest) -> bool:
    return request.headers.get("Sec-Fetch-Mode") == "navigate" and "Sec-Fetch-User" not in request.headers
