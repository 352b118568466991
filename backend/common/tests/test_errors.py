from django.test import Client
from rest_framework.exceptions import ValidationError

from common.errors import ConflictError, handle_api_exception


def test_conflict_keeps_code_and_message():
    response = handle_api_exception(ConflictError("In use.", code="vehicle_in_use"), {})

    assert response.data == {"code": "vehicle_in_use", "message": "In use.", "fieldErrors": {}}


def test_nested_field_errors_are_flattened():
    response = handle_api_exception(ValidationError({"leadDays": {0: ["Not a choice."]}}), {})

    assert response.data["fieldErrors"] == {"leadDays": ["Not a choice."]}


def test_error_without_field_becomes_message():
    response = handle_api_exception(ValidationError("Sign in again."), {})

    assert response.data == {"code": "invalid", "message": "Sign in again.", "fieldErrors": {}}


def test_unknown_api_path_gives_error_body(client):
    assert client.get("/api/unknown").json()["code"] == "not_found"


def test_unknown_page_is_styled(client):
    assert "<h1>Page not found</h1>" in client.get("/unknown").text


def test_missing_csrf_token_gives_styled_page():
    response = Client(enforce_csrf_checks=True).post("/auth/sign-up")

    assert (response.status_code, "This page has expired" in response.text) == (403, True)


def test_unexpected_api_failure_gives_error_body_without_details(operator_client, monkeypatch):
    monkeypatch.setattr("accounts.api_views.MeSerializer", lambda user: 1 / 0)
    operator_client.raise_request_exception = False

    response = operator_client.get("/api/me")

    assert (response.status_code, response.json()["code"]) == (500, "server_error")
    assert "division" not in response.text
