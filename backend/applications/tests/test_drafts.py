import uuid

import pytest
from django.utils import timezone

from applications.models import Application
from applications.tests.factories import ApplicationFactory, DocumentFactory
from applications.tests.helpers import get_detail, get_relative_date
from catalog.models import BorderPost
from vehicles.tests.factories import VehicleFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def draft(operator):
    return ApplicationFactory(owner=operator)


def patch_application(client, application, **body):
    return client.patch(f"/api/applications/{application.id}", body)


def test_draft_resumes_with_every_saved_step(operator_client, operator):
    step_bodies = [
        {"permitType": "goods", "country": "ZW", "draftStep": 2},
        {"vehicleId": str(VehicleFactory(owner=operator).id), "draftStep": 3},
        {"entryPost": "zw-beitbridge", "exitPost": "zw-plumtree", "startDate": str(get_relative_date(3))},
        {"draftStep": 4},
    ]
    url = f"/api/applications/{operator_client.post('/api/applications', step_bodies[0]).json()['id']}"
    for body in step_bodies[1:]:
        operator_client.patch(url, body)

    expected_fields = {name: value for body in step_bodies for name, value in body.items()}
    assert expected_fields.items() <= operator_client.get(url).json().items()


def test_empty_draft_has_null_fields(operator_client):
    detail = operator_client.post("/api/applications", {}).json()

    field_names = ("permitType", "country", "registration", "vehicle", "entryPostName", "feeCents", "decisionReason")
    assert [detail[name] for name in field_names] == [None] * len(field_names)


def test_retried_create_leaves_one_draft(operator_client):
    body = {"id": uuid.uuid4(), "permitType": "goods"}

    status_codes = [operator_client.post("/api/applications", body).status_code for _ in range(2)]

    assert status_codes == [201, 201]
    assert Application.objects.get().id == body["id"]


def test_create_refuses_id_of_another_operators_draft(operator_client):
    assert operator_client.post("/api/applications", {"id": ApplicationFactory().id}).json()["code"] == "id_conflict"


def test_create_stops_at_draft_limit(operator_client, draft, monkeypatch):
    monkeypatch.setattr("applications.services.drafts.MAX_DRAFTS_PER_OPERATOR", 1)

    assert operator_client.post("/api/applications", {}).json()["code"] == "draft_limit"


def test_draft_shows_catalog_fee(operator_client, draft):
    assert patch_application(operator_client, draft, permitType="tourist").json()["feeCents"] == 45_000


def test_status_and_fee_cannot_be_written(operator_client, draft):
    detail = patch_application(operator_client, draft, status="approved", feeCents=1).json()

    assert (detail["status"], detail["feeCents"]) == ("draft", 150_000)


def test_entry_post_sets_default_exit_post_and_start_date(operator_client):
    detail = operator_client.post("/api/applications", {"country": "BW", "entryPost": "bw-tlokweng"}).json()

    assert (detail["exitPost"], detail["startDate"]) == ("bw-tlokweng", str(timezone.localdate()))


def test_changing_country_clears_border_posts(operator_client, draft):
    detail = patch_application(operator_client, draft, country="NA").json()

    assert (detail["entryPost"], detail["exitPost"]) == (None, None)


def test_resending_same_country_keeps_border_posts(operator_client, draft):
    assert patch_application(operator_client, draft, country="BW").json()["entryPost"] == draft.entry_post_id


def test_changing_vehicle_keeps_only_id_copy(operator_client, draft):
    DocumentFactory(application=draft, kind="roadworthy")
    DocumentFactory(application=draft, kind="id_copy")

    detail = patch_application(operator_client, draft, vehicleId=VehicleFactory(owner=draft.owner).id).json()

    assert [document["kind"] for document in detail["documents"]] == ["id_copy"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("country", "FR"), ("entryPost", "zw-beitbridge"), ("exitPost", "unknown"), ("draftStep", 6), ("permitType", "")],
)
def test_value_outside_catalog_is_refused(operator_client, draft, field_name, value):
    response = patch_application(operator_client, draft, **{field_name: value})

    assert response.json()["fieldErrors"].keys() == {field_name}


def test_inactive_border_post_is_refused(operator_client, draft):
    BorderPost.objects.filter(pk="bw-bray").update(is_active=False)

    assert "entryPost" in patch_application(operator_client, draft, entryPost="bw-bray").json()["fieldErrors"]


def test_another_operators_vehicle_is_refused(operator_client, draft):
    response = patch_application(operator_client, draft, vehicleId=VehicleFactory().id)

    assert response.json()["fieldErrors"] == {"vehicleId": ["Choose one of your vehicles."]}


@pytest.mark.parametrize(("day_count", "expected_status"), [(-1, 400), (0, 200), (90, 200), (91, 400)])
def test_start_date_is_within_90_days(operator_client, draft, day_count, expected_status):
    response = patch_application(operator_client, draft, startDate=get_relative_date(day_count))

    assert response.status_code == expected_status


def test_passed_start_date_does_not_block_other_steps(operator_client, operator):
    draft = ApplicationFactory(owner=operator, start_date=get_relative_date(-5))

    assert patch_application(operator_client, draft, draftStep=3).status_code == 200


def test_draft_loses_deleted_vehicle(operator_client, draft):
    operator_client.delete(f"/api/vehicles/{draft.vehicle_id}")

    detail = get_detail(operator_client, draft)

    assert (detail["vehicleId"], detail["vehicle"], detail["registration"]) == (None, None, None)


def test_route_is_editable_while_info_is_requested(operator_client, operator):
    application = ApplicationFactory(owner=operator, info_requested=True)

    assert patch_application(operator_client, application, exitPost="bw-bray").json()["exitPostName"] == "Bray"


def test_permit_type_is_fixed_while_info_is_requested(operator_client, operator):
    application = ApplicationFactory(owner=operator, info_requested=True)

    assert "permitType" in patch_application(operator_client, application, permitType="tourist").json()["fieldErrors"]


def test_application_under_review_cannot_be_edited(operator_client, operator):
    application = ApplicationFactory(owner=operator, under_review=True)

    assert patch_application(operator_client, application, exitPost="bw-bray").status_code == 409


def test_draft_can_be_deleted(operator_client, draft):
    assert operator_client.delete(f"/api/applications/{draft.id}").status_code == 204
    assert not Application.objects.exists()


def test_submitted_application_cannot_be_deleted(operator_client, operator):
    application = ApplicationFactory(owner=operator, awaiting_payment=True)

    assert operator_client.delete(f"/api/applications/{application.id}").status_code == 409
