import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from applications.models import OPEN_STATUSES
from applications.tests.factories import ApplicationFactory
from permits.tests.factories import PermitFactory
from vehicles.eligibility import DUPLICATE_MESSAGE
from vehicles.models import OPEN_APPLICATION_STATUSES, Vehicle
from vehicles.tests.factories import VEHICLE_BODY, VehicleFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def vehicle(operator):
    return VehicleFactory(owner=operator, registration=VEHICLE_BODY["registration"], vin=VEHICLE_BODY["vin"])


def list_vehicles(client, **query):
    return client.get("/api/vehicles", query).json()["results"]


def test_create_returns_stored_vehicle(operator_client):
    response = operator_client.post("/api/vehicles", VEHICLE_BODY)

    assert response.status_code == 201
    assert response.json() == {
        **VEHICLE_BODY,
        "id": str(Vehicle.objects.get().id),
        "activePermitCount": 0,
        "hasOpenApplication": False,
        "unavailableReason": None,
    }


def test_short_vin_saves_nothing(operator_client):
    response = operator_client.post("/api/vehicles", {**VEHICLE_BODY, "vin": "AZZTEST000000001"})

    assert response.json()["fieldErrors"] == {"vin": ["A VIN has 17 characters. This one has 16."]}
    assert not Vehicle.objects.exists()


def test_retried_create_returns_same_vehicle(operator_client):
    body = {**VEHICLE_BODY, "id": str(uuid.uuid4())}

    responses = [operator_client.post("/api/vehicles", body).json() for _ in range(2)]

    assert [response["id"] for response in responses] == [body["id"]] * 2


def test_create_refuses_id_of_another_operators_vehicle(operator_client):
    response = operator_client.post("/api/vehicles", {**VEHICLE_BODY, "id": VehicleFactory().id})

    assert response.json()["code"] == "id_conflict"


def test_registration_is_unique_per_owner_ignoring_spacing(operator_client, vehicle):
    body = {**VEHICLE_BODY, "registration": "lm21-zxgp", "vin": "AZZTEST9999999999"}

    assert operator_client.post("/api/vehicles", body).json()["fieldErrors"].keys() == {"registration"}


def test_vin_is_unique_per_owner(operator_client, vehicle):
    body = {**VEHICLE_BODY, "registration": "CA 123 456"}

    assert operator_client.post("/api/vehicles", body).json()["fieldErrors"].keys() == {"vin"}


def test_two_owners_can_list_same_vehicle(operator_client):
    VehicleFactory(registration=VEHICLE_BODY["registration"], vin=VEHICLE_BODY["vin"])

    assert operator_client.post("/api/vehicles", VEHICLE_BODY).status_code == 201


def test_create_stops_at_vehicle_limit(operator_client, operator, monkeypatch):
    monkeypatch.setattr("vehicles.services.MAX_VEHICLES_PER_OPERATOR", 1)
    VehicleFactory(owner=operator)

    assert operator_client.post("/api/vehicles", VEHICLE_BODY).json()["code"] == "vehicle_limit"


def test_update_changes_vehicle(operator_client, vehicle):
    response = operator_client.put(f"/api/vehicles/{vehicle.id}", {**VEHICLE_BODY, "make": "<b>MAN</b>"})

    assert response.json()["make"] == "<b>MAN</b>"


def test_list_holds_own_vehicles_by_registration(operator_client, operator):
    VehicleFactory(owner=operator, registration="ND 1")
    VehicleFactory(owner=operator, registration="CA 2")
    VehicleFactory(registration="AB 3")

    assert [row["registration"] for row in list_vehicles(operator_client)] == ["CA 2", "ND 1"]


def test_list_reports_usage(operator_client, vehicle):
    PermitFactory(vehicle=vehicle)
    PermitFactory(vehicle=vehicle, country_code="NA")
    PermitFactory(vehicle=vehicle, revoked=True)
    ApplicationFactory(owner=vehicle.owner, vehicle=vehicle, country_id="ZW", under_review=True)

    [row] = list_vehicles(operator_client)

    assert (row["activePermitCount"], row["hasOpenApplication"]) == (2, True)


def test_delete_is_refused_with_active_permit(operator_client, vehicle):
    PermitFactory(vehicle=vehicle)

    assert operator_client.delete(f"/api/vehicles/{vehicle.id}").json()["code"] == "vehicle_in_use"


def test_delete_is_refused_with_open_application(operator_client, vehicle):
    ApplicationFactory(owner=vehicle.owner, vehicle=vehicle, awaiting_payment=True)

    assert operator_client.delete(f"/api/vehicles/{vehicle.id}").json()["code"] == "vehicle_in_use"


def test_delete_is_allowed_after_valid_to_before_nightly_job(operator_client, vehicle):
    PermitFactory(vehicle=vehicle, valid_to=timezone.localdate() - timedelta(days=1))

    assert operator_client.delete(f"/api/vehicles/{vehicle.id}").status_code == 204


def test_delete_keeps_application_history(operator_client, vehicle):
    application = ApplicationFactory(owner=vehicle.owner, vehicle=vehicle, rejected=True)

    operator_client.delete(f"/api/vehicles/{vehicle.id}")

    assert operator_client.get(f"/api/applications/{application.id}").json()["vehicle"]["vin"] == vehicle.vin


def test_delete_frees_registration_and_vin(operator_client, vehicle):
    operator_client.delete(f"/api/vehicles/{vehicle.id}")

    assert operator_client.post("/api/vehicles", VEHICLE_BODY).status_code == 201


@pytest.mark.parametrize(
    ("permit_type", "vehicle_fields", "expected_reason"),
    [
        ("goods", {"gvm_kg": 3500}, "A goods permit needs a GVM above 3,500 kg"),
        ("goods", {"gvm_kg": 3501}, None),
        ("passenger", {"seats": 8}, "A passenger permit needs at least 9 seats"),
        ("passenger", {"seats": 9}, None),
        ("tourist", {"gvm_kg": 500, "seats": 1}, None),
    ],
)
def test_unavailable_reason_follows_permit_type(
    operator_client, operator, permit_type, vehicle_fields, expected_reason
):
    VehicleFactory(owner=operator, **vehicle_fields)
    draft = ApplicationFactory(owner=operator, vehicle=None, permit_type=permit_type)

    [row] = list_vehicles(operator_client, applicationId=draft.id)

    assert row["unavailableReason"] == expected_reason


def test_vehicle_with_permit_for_same_type_and_country_is_unavailable(operator_client, vehicle):
    PermitFactory(vehicle=vehicle)
    draft = ApplicationFactory(owner=vehicle.owner, vehicle=None)

    assert list_vehicles(operator_client, applicationId=draft.id)[0]["unavailableReason"] == DUPLICATE_MESSAGE


def test_vehicle_is_available_for_renewal_of_its_own_permit(operator_client, vehicle):
    draft = ApplicationFactory(owner=vehicle.owner, vehicle=vehicle, renews_permit=PermitFactory(vehicle=vehicle))

    assert list_vehicles(operator_client, applicationId=draft.id)[0]["unavailableReason"] is None


def test_open_statuses_match_applications_app():
    assert set(OPEN_APPLICATION_STATUSES) == set(OPEN_STATUSES)


@pytest.mark.parametrize("status", ["approved", "under_review"])
def test_vin_edited_off_a_vehicle_in_use_cannot_be_added_again(operator_client, vehicle, status):
    ApplicationFactory(owner=vehicle.owner, vehicle=vehicle, **{status: True})
    Vehicle.objects.update(vin="AZZTEST0000009999", registration="ZZZ 999 L", registration_key="ZZZ999L")

    response = operator_client.post("/api/vehicles", VEHICLE_BODY)

    assert response.json()["fieldErrors"] == {
        "vin": ["This VIN is on a permit or open application of your vehicle ZZZ 999 L."]
    }
