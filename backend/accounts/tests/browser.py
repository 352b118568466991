"""Drives the hosted pages as the app's browser does."""

import re
from urllib.parse import parse_qs, urlsplit

from django.core import mail

PASSWORD = "amber border crossing"
# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


def start_authorization(client, **overrides):
    query = {"redirect_uri": "tsela://auth", "code_challenge": CODE_CHALLENGE, "state": "state-1", **overrides}
    return client.get("/auth/authorize", query)


def submit_sign_in(client, email, password=PASSWORD, **extra):
    start_authorization(client)
    return client.post("/auth/sign-in", {"username": email, "password": password}, **extra)


def get_redirect_query(response):
    return {name: values[0] for name, values in parse_qs(urlsplit(response["Location"]).query).items()}


def get_emailed_path(message_index=-1):
    return urlsplit(re.search(r"http://\S+", mail.outbox[message_index].body)[0]).path


def get_page_text(response):
    """Return the page without its CSRF token, which differs on every render."""
    return re.sub(r'name="csrfmiddlewaretoken" value="\w+"', "", response.text)
