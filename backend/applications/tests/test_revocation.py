import pytest

from applications.tests.helpers import create_expiring_permit, create_renewal, get_detail, post_decision
from permits.models import Permit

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
