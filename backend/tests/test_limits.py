import pytest

from accounts.tests.clients import create_api_client
from accounts.tests.factories import OperatorFactory
from applications.tests.factories import ApplicationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def _low_api_rate(settings):
    settings.RATE_LIMITS = dict.fromkeys(settings.RATE_LIMITS, "2/minute")


def test_oversized_body_is_refused(operator_client):
    response = operator_client.put("/api/profile", {"legalName": "x" * 70_000})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_longest_message_fits_even_as_escaped_emoji(operator, operator_client):
    application = ApplicationFactory(owner=operator, under_review=True)

    response = operator_client.post("/api/messages", {"applicationId": application.id, "body": "🚚" * 2000})

    assert response.status_code == 201


@pytest.mark.parametrize(
    "body", ["[]", "null", "{", "[" * 20_000, '{"a": NaN}', '{"a": ' + "9" * 5000 + "}"], ids=range(6)
)
def test_body_that_is_not_json_object_is_refused(operator_client, body):
    response = operator_client.put("/api/prefs", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


@pytest.mark.usefixtures("_low_api_rate")
def test_api_rate_limit_says_when_to_retry(operator_client):
    *_, response = [operator_client.get("/api/me") for _ in range(3)]

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 0 < int(response["Retry-After"]) <= 60


@pytest.mark.usefixtures("_low_api_rate")
def test_api_rate_limit_does_not_affect_other_user_at_same_address(operator_client):
    for _ in range(3):
        operator_client.get("/api/me")

    assert create_api_client(OperatorFactory()).get("/api/me").status_code == 200


@pytest.mark.usefixtures("_low_api_rate")
def test_code_exchange_is_rate_limited_by_address(api_client):
    assert [api_client.post("/api/session").status_code for _ in range(3)] == [400, 400, 429]


@pytest.mark.usefixtures("_low_api_rate")
def test_public_check_has_no_rate_limit(client):
    permit = ApplicationFactory(approved=True).permit

    assert {client.get(f"/check/{permit.verify_code}").status_code for _ in range(10)} == {200}
