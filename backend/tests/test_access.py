import pytest

from accounts.models import User
from accounts.tests.clients import create_api_client
from accounts.tests.factories import PROFILE_BODY, OperatorFactory, ReviewerFactory
from applications.models import Application, Message
from applications.tests.factories import ApplicationFactory, DocumentFactory
from tests.routes import OK, ROUTES, ROUTES_BY_OPERATION, list_documented_operations
from vehicles.tests.factories import VehicleFactory

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("stored_objects", "fake_gateway")]

CALLERS = ["anonymous", "owner", "other_operator", "reviewer"]


def test_every_documented_operation_has_row():
    assert set(ROUTES_BY_OPERATION) == set(list_documented_operations())


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_route_gives_expected_status(route, caller, api_client, operator):
    record = route.create_record(operator)
    get_user = {"owner": lambda: operator, "other_operator": OperatorFactory, "reviewer": ReviewerFactory}
    caller_client = api_client if caller == "anonymous" else create_api_client(get_user[caller]())

    response = route.send_request(caller_client, record)

    actual_status = OK if 200 <= response.status_code < 300 else response.status_code
    assert actual_status == route.expected_statuses[CALLERS.index(caller)]


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_response_is_never_stored(route, operator, operator_client):
    response = route.send_request(operator_client, route.create_record(operator))

    assert "no-store" in response["Cache-Control"]


@pytest.mark.parametrize("path", ["/api/vehicles", "/api/applications", "/api/permits", "/api/notifications"])
def test_list_omits_other_operators_records(path, operator_client):
    ROUTES_BY_OPERATION[f"GET {path}"].create_record(OperatorFactory())

    assert operator_client.get(path).json()["results"] == []


@pytest.mark.parametrize(
    "operation",
    [
        "GET /api/applications/{id}",
        "POST /api/applications/{id}/approve",
        "POST /api/applications/{id}/reject",
        "POST /api/applications/{id}/request-info",
        "GET /api/messages",
        "POST /api/messages",
    ],
)
def test_reviewer_cannot_reach_draft(operation, reviewer_client):
    assert ROUTES_BY_OPERATION[operation].send_request(reviewer_client, ApplicationFactory()).status_code == 404


def test_reviewer_cannot_open_draft_document(reviewer_client):
    assert reviewer_client.get(f"/api/documents/{DocumentFactory().id}").status_code == 404


def test_new_draft_refuses_other_operators_vehicle(operator_client):
    response = operator_client.post("/api/applications", {"vehicleId": VehicleFactory().id})

    assert set(response.json()["fieldErrors"]) == {"vehicleId"}


def test_vehicle_list_refuses_other_operators_application(operator_client):
    assert operator_client.get("/api/vehicles", {"applicationId": ApplicationFactory().id}).status_code == 404


def test_apply_again_id_cannot_take_over_other_operators_draft(operator, operator_client):
    rejected = ApplicationFactory(owner=operator, rejected=True)

    response = operator_client.post(f"/api/applications/{rejected.id}/apply-again", {"id": ApplicationFactory().id})

    assert response.status_code == 409


def test_draft_ignores_read_only_fields(operator, operator_client):
    draft = ApplicationFactory(owner=operator)
    body = {"status": "approved", "feeCents": 1, "version": 9, "kind": "renewal", "ownerId": OperatorFactory().id}

    operator_client.patch(f"/api/applications/{draft.id}", body)

    stored_values = Application.objects.values_list("status", "fee_cents", "version", "kind", "owner").get()
    assert stored_values == ("draft", None, 1, "new", operator.id)


def test_submit_ignores_fee_and_status(operator, operator_client):
    draft = ApplicationFactory(owner=operator, with_documents=True)

    detail = operator_client.post(f"/api/applications/{draft.id}/submit", {"feeCents": 1, "status": "approved"}).json()

    assert (detail["status"], detail["feeCents"]) == ("awaiting_payment", 150_000)


def test_profile_ignores_read_only_fields(operator_client):
    body = {**PROFILE_BODY, "role": "reviewer", "isStaff": True, "deletionRequestedAt": "2020-01-01T00:00:00Z"}

    operator_client.put("/api/profile", body)

    assert User.objects.values_list("role", "is_staff", "profile__deletion_requested_at").get() == (
        "operator",
        False,
        None,
    )


def test_message_ignores_claimed_sender(operator, operator_client, reviewer):
    application = ApplicationFactory(owner=operator, under_review=True)
    body = {"applicationId": application.id, "body": "Approved.", "senderRole": "reviewer", "senderId": reviewer.id}

    operator_client.post("/api/messages", body)

    assert Message.objects.get().sender == operator
