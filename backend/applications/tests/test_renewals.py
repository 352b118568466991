from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine
from django.db import IntegrityError
from django.utils import timezone

from applications.services.renewals import convert_lapsed_renewal_drafts, renew_permit
from applications.tests.factories import ApplicationFactory
from applications.tests.helpers import create_expiring_permit, create_renewal, get_detail, post_action, post_decision
from common.errors import ConflictError
from permits.models import Permit
from permits.validity import get_permit_validity
from vehicles.tests.factories import VehicleFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def permit(operator):
    return create_expiring_permit(operator)


def post_renewal(client, permit):
    return client.post(f"/api/permits/{permit.id}/renew")


def get_current_validity(permit):
    return get_permit_validity(
        status=permit.status, valid_from=permit.valid_from, valid_to=permit.valid_to, current_date=timezone.localdate()
    )


def test_renewal_draft_is_prefilled(operator_client, permit):
    detail = post_renewal(operator_client, permit).json()

    expected_fields = {
        "kind": "renewal",
        "draftStep": 2,
        "permitType": "goods",
        "country": "BW",
        "vehicleId": str(permit.vehicle_id),
        "entryPost": permit.application.entry_post_id,
        "startDate": str(permit.valid_to + timedelta(days=1)),
        "renewedPermitValidTo": str(permit.valid_to),
    }
    assert expected_fields.items() <= detail.items()


def test_renewal_omits_superseded_documents(permit):
    permit.application.documents.filter(kind="roadworthy").update(superseded_at=timezone.now())

    assert not renew_permit(permit.id).documents.filter(kind="roadworthy").exists()


def test_renewal_can_be_submitted_unchanged(operator_client, permit):
    assert post_action(operator_client, renew_permit(permit.id), "submit").json()["status"] == "awaiting_payment"


@pytest.mark.parametrize(("days_left", "expected_status"), [(61, 409), (60, 200), (0, 200), (-1, 409)])
def test_renewal_window_is_60_days(operator_client, operator, days_left, expected_status):
    assert post_renewal(operator_client, create_expiring_permit(operator, days_left)).status_code == expected_status


def test_renewal_is_possible_in_last_second_of_valid_to():
    permit = ApplicationFactory(approved=True, permit__valid_to=date(2027, 6, 30)).permit

    with time_machine.travel(datetime(2027, 6, 30, 21, 59, 59, tzinfo=UTC), tick=False):
        assert renew_permit(permit.id).renews_permit == permit


def test_renewal_is_refused_at_agency_midnight_after_valid_to():
    permit = ApplicationFactory(approved=True, permit__valid_to=date(2027, 6, 30)).permit

    with time_machine.travel(datetime(2027, 6, 30, 22, tzinfo=UTC)), pytest.raises(ConflictError, match="expired"):
        renew_permit(permit.id)


@pytest.mark.parametrize("status", ["draft", "under_review"])
def test_renew_returns_renewal_in_progress(operator_client, permit, status):
    renewal = create_renewal(permit, **{status: True})

    assert post_renewal(operator_client, permit).json()["id"] == str(renewal.id)


def test_database_refuses_second_renewal_draft(permit):
    create_renewal(permit)

    with pytest.raises(IntegrityError, match="application_unique_renewal"):
        create_renewal(permit)


def test_revoked_permit_cannot_be_renewed(operator_client, permit):
    operator_client.post(f"/api/permits/{permit.id}/surrender")

    assert post_renewal(operator_client, permit).json()["code"] == "not_renewable"


def test_renewed_permit_cannot_be_renewed_again(operator_client, reviewer_client, permit):
    post_decision(reviewer_client, create_renewal(permit, under_review=True), "approve")

    assert post_renewal(operator_client, permit).json()["message"] == "This permit has already been renewed."


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("permitType", "tourist"), ("country", "NA"), ("exitPost", "bw-bray"), ("startDate", "2030-01-01")],
)
def test_renewal_keeps_fixed_fields(operator_client, permit, field_name, value):
    response = operator_client.patch(f"/api/applications/{renew_permit(permit.id).id}", {field_name: value})

    assert response.json()["fieldErrors"].keys() == {field_name}


def test_renewal_can_change_vehicle(operator_client, permit):
    body = {"vehicleId": str(VehicleFactory(owner=permit.owner).id)}

    response = operator_client.patch(f"/api/applications/{renew_permit(permit.id).id}", body)

    assert response.json()["vehicleId"] == body["vehicleId"]


def test_renewal_approved_30_days_early_is_not_yet_valid(reviewer_client, permit):
    renewal = create_renewal(permit, under_review=True)

    post_decision(reviewer_client, renewal, "approve")

    permits = Permit.objects.order_by("valid_from")
    assert [get_current_validity(permit) for permit in permits] == ["valid", "not_yet_valid"]


@pytest.mark.parametrize("days_left", [30, -5])
def test_renewed_permit_starts_day_after_old_one_ends(reviewer_client, operator, days_left):
    permit = create_expiring_permit(operator, days_left)

    detail = post_decision(reviewer_client, create_renewal(permit, under_review=True), "approve").json()

    assert detail["permit"]["validFrom"] == str(permit.valid_to + timedelta(days=1))


@pytest.mark.parametrize(("days_left", "expected_kind"), [(0, "renewal"), (-1, "new")])
def test_renewal_draft_becomes_new_application_after_valid_to(operator_client, operator, days_left, expected_kind):
    draft = create_renewal(create_expiring_permit(operator, days_left))

    convert_lapsed_renewal_drafts()

    assert get_detail(operator_client, draft)["kind"] == expected_kind


def test_lapsed_renewal_draft_is_submitted_as_new_application(operator_client, operator):
    draft = create_renewal(create_expiring_permit(operator, -3), with_documents=True)

    detail = post_action(operator_client, draft, "submit").json()

    assert (detail["kind"], detail["startDate"]) == ("new", str(timezone.localdate()))
