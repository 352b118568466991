import pytest

from applications.tests.helpers import create_expiring_permit, create_renewal, get_detail, post_decision
from permits.models import Permit
from vehicles.tests.factories import VehicleFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def permit(operator):
    return create_expiring_permit(operator)


def post_revocation(client, permit, reason="Forged insurance."):
    return client.post(f"/api/permits/{permit.id}/revoke", {"reason": reason})


def test_revoke_records_reason(reviewer_client, permit):
    body = post_revocation(reviewer_client, permit).json()

    assert (body["status"], body["revocationReason"]) == ("revoked", "Forged insurance.")


def test_revoke_requires_reason(reviewer_client, permit):
    assert post_revocation(reviewer_client, permit, " ").json()["fieldErrors"].keys() == {"reason"}


def test_second_revocation_is_refused(reviewer_client, permit):
    post_revocation(reviewer_client, permit)

    assert post_revocation(reviewer_client, permit).status_code == 409


def test_revoke_also_revokes_approved_renewal(reviewer_client, permit):
    post_decision(reviewer_client, create_renewal(permit, under_review=True), "approve")

    post_revocation(reviewer_client, permit)

    assert list(Permit.objects.values_list("status", flat=True)) == ["revoked", "revoked"]


@pytest.mark.parametrize("status", ["awaiting_payment", "under_review", "info_requested"])
def test_revoke_cancels_open_renewal(reviewer_client, permit, status):
    renewal = create_renewal(permit, **{status: True})

    post_revocation(reviewer_client, permit)

    assert get_detail(reviewer_client, renewal)["status"] == "cancelled"


def test_operator_is_notified_of_revocation_and_cancellation(reviewer_client, permit):
    create_renewal(permit, under_review=True)

    post_revocation(reviewer_client, permit)

    assert set(permit.owner.notifications.values_list("event_type", flat=True)) == {"revoked", "cancelled"}


def test_revoke_turns_renewal_draft_into_new_application(reviewer_client, operator_client, permit):
    draft = create_renewal(permit)

    post_revocation(reviewer_client, permit)

    detail = get_detail(operator_client, draft)
    assert (detail["status"], detail["kind"]) == ("draft", "new")


def test_surrender_revokes_permit(operator_client, permit):
    assert operator_client.post(f"/api/permits/{permit.id}/surrender").json()["status"] == "revoked"


def test_vehicle_can_be_deleted_after_surrender(operator_client, permit):
    operator_client.post(f"/api/permits/{permit.id}/surrender")

    assert operator_client.delete(f"/api/vehicles/{permit.vehicle_id}").status_code == 204


@pytest.mark.parametrize("action", ["surrender", "revoke"])
def test_paid_renewal_of_same_vehicle_is_cancelled_with_refund_notice(operator_client, reviewer_client, permit, action):
    create_renewal(permit, under_review=True)
    client = operator_client if action == "surrender" else reviewer_client

    client.post(f"/api/permits/{permit.id}/{action}", {"reason": "Forged insurance."})

    assert "will refund" in permit.owner.notifications.get(event_type="cancelled").email_body


def test_surrender_keeps_approved_renewal_of_another_vehicle(operator_client, reviewer_client, permit):
    renewal = create_renewal(permit, under_review=True, vehicle=VehicleFactory(owner=permit.owner))
    post_decision(reviewer_client, renewal, "approve")

    operator_client.post(f"/api/permits/{permit.id}/surrender")

    assert get_detail(operator_client, renewal)["permit"]["status"] == "active"


def test_surrender_keeps_open_renewal_of_another_vehicle(operator_client, permit):
    renewal = create_renewal(permit, under_review=True, vehicle=VehicleFactory(owner=permit.owner))

    operator_client.post(f"/api/permits/{permit.id}/surrender")

    assert get_detail(operator_client, renewal)["status"] == "under_review"


def test_revoke_cancels_open_renewal_of_another_vehicle(reviewer_client, permit):
    renewal = create_renewal(permit, under_review=True, vehicle=VehicleFactory(owner=permit.owner))

    post_revocation(reviewer_client, permit)

    assert get_detail(reviewer_client, renewal)["status"] == "cancelled"
