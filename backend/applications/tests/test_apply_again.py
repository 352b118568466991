import uuid
from datetime import date

import pytest
from django.utils import timezone

from applications.models import Application
from applications.tests.factories import ApplicationFactory
from applications.tests.helpers import create_expiring_permit, create_renewal, post_action

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    "fields",
    [
        {"rejected": True},
        {"cancelled": True},
        {"approved": True, "permit__expired": True},
        {"approved": True, "permit__revoked": True},
    ],
)
def test_apply_again_gives_draft_ready_to_submit(operator_client, operator, fields):
    source = ApplicationFactory(owner=operator, with_documents=True, start_date=date(2020, 1, 1), **fields)

    draft_id = post_action(operator_client, source, "apply-again").json()["id"]

    assert operator_client.post(f"/api/applications/{draft_id}/submit").json()["status"] == "awaiting_payment"


@pytest.mark.parametrize(("days_left", "expected_kind"), [(10, "renewal"), (-10, "new")])
def test_apply_again_renews_while_possible(operator_client, operator, days_left, expected_kind):
    source = create_renewal(create_expiring_permit(operator, days_left), rejected=True)

    assert post_action(operator_client, source, "apply-again").json()["kind"] == expected_kind


@pytest.mark.parametrize("status", ["draft", "under_review", "approved"])
def test_apply_again_is_refused_while_application_or_permit_is_current(operator_client, operator, status):
    source = ApplicationFactory(owner=operator, **{status: True})

    assert post_action(operator_client, source, "apply-again").status_code == 409


def test_apply_again_omits_deleted_vehicle_and_its_documents(operator_client, operator):
    source = ApplicationFactory(owner=operator, rejected=True, with_documents=True, vehicle__deleted_at=timezone.now())

    detail = post_action(operator_client, source, "apply-again").json()

    assert (detail["vehicleId"], [document["kind"] for document in detail["documents"]]) == (None, ["id_copy"])


def test_retried_apply_again_leaves_one_draft(operator_client, operator):
    source = ApplicationFactory(owner=operator, rejected=True)
    draft_id = uuid.uuid4()

    status_codes = [post_action(operator_client, source, "apply-again", id=draft_id).status_code for _ in range(2)]

    assert status_codes == [200, 200]
    assert Application.objects.get(status="draft").id == draft_id
