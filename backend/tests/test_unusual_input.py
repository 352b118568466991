"""NUL bytes, emoji and markup, in every field."""

import pytest
from django.core import mail
from django.db import transaction

from accounts.tests.browser import start_authorization
from accounts.tests.clients import create_api_client
from accounts.tests.factories import PROFILE_BODY
from tests.routes import OK, ROUTES, ROUTES_BY_OPERATION, list_documented_operations, read_openapi_document

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("stored_objects", "fake_gateway")]

MARKUP = "<script>alert(1)</script> 🚚"
UNUSUAL_TEXTS = ["a\x00b", MARKUP, "%_\\'\"", "ß" * 20, "9" * 5000]
UNUSUAL_JSON_VALUES = ["\ud800", None, True, -1, 10**30, 1.5, [], [[]], {"a": 1}]


def list_input_names(operation):
    spec = list_documented_operations()[operation]
    names = [parameter["name"] for parameter in spec.get("parameters", []) if parameter["in"] == "query"]
    if "requestBody" in spec:
        schema_name = spec["requestBody"]["content"]["application/json"]["schema"]["$ref"].split("/")[-1]
        names += read_openapi_document()["components"]["schemas"][schema_name]["properties"]
    return names


@pytest.mark.parametrize("route", [route for route in ROUTES if list_input_names(route.operation)], ids=str)
def test_no_api_field_causes_server_error(route, operator, reviewer):
    api_client = create_api_client(operator if route.expected_statuses[1] == OK else reviewer)
    record = route.create_record(operator)
    values = UNUSUAL_TEXTS if route.operation.startswith("GET") else UNUSUAL_TEXTS + UNUSUAL_JSON_VALUES

    for name in list_input_names(route.operation):
        for value in values:
            with transaction.atomic():
                assert route.send_request(api_client, record, **{name: value}).status_code < 500, (name, value)
                transaction.set_rollback(True)


@pytest.mark.parametrize("text", UNUSUAL_TEXTS, ids=range(len(UNUSUAL_TEXTS)))
def test_reviewer_search_causes_no_server_error(reviewer_client, text):
    assert reviewer_client.get("/api/applications", {"search": text}).status_code in {200, 400}


@pytest.mark.parametrize("path", ["/auth/sign-in", "/auth/sign-up", "/auth/resend", "/auth/reset", "/admin/login/"])
def test_no_form_field_causes_server_error(client, path):
    start_authorization(client)
    valid_form = {"username": "a@example.test", "email": "a@example.test", "password": "amber border crossing"}

    for name in [*valid_form, "unexpected"]:
        for text in UNUSUAL_TEXTS:
            response = client.post(path, {**valid_form, name: text}, query_params={name: text})
            assert response.status_code < 500, (name, text)
            assert "<script>alert" not in response.text


@pytest.mark.parametrize(
    "path_template",
    [
        "/check/{}",
        "/api/vehicles/{}",
        "/auth/reset/{0}/{0}",
        "/auth/verify/00000000-0000-0000-0000-000000000000/{}",
        "/auth/authorize?redirect_uri={0}&state={0}",
        "/payments/return?reference={}",
        "/static/{}",
    ],
)
@pytest.mark.parametrize("text", ["%00", "%F0%9F%9A%9A", "%3Cscript%3E", "%FF"])
def test_no_url_causes_server_error(client, path_template, text):
    assert client.get(path_template.format(text)).status_code < 500


def test_profile_text_is_returned_unchanged(operator_client):
    assert (
        operator_client.put("/api/profile", {**PROFILE_BODY, "businessName": MARKUP}).json()["businessName"] == MARKUP
    )


def test_email_escapes_reviewers_text(operator, reviewer_client, django_capture_on_commit_callbacks):
    route = ROUTES_BY_OPERATION["POST /api/applications/{id}/reject"]

    with django_capture_on_commit_callbacks(execute=True):
        route.send_request(reviewer_client, route.create_record(operator), reason=MARKUP)

    (message,) = mail.outbox
    assert MARKUP in message.body
    assert "&lt;script&gt;alert(1)&lt;/script&gt; 🚚" in message.alternatives[0].content
