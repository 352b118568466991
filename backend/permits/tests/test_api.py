from datetime import date

import pytest
import time_machine

from applications.models import CURRENT_STATUSES
from applications.tests.factories import ApplicationFactory
from applications.tests.helpers import create_renewal
from permits.selectors import OPEN_RENEWAL_STATUSES
from permits.tests.factories import PermitFactory

pytestmark = pytest.mark.django_db


def get_listed_ids(client, query=""):
    return [row["id"] for row in client.get(f"/api/permits{query}").json()["results"]]


def test_detail_holds_everything_that_permit_display_shows(operator, operator_client, settings):
    permit = PermitFactory(owner=operator, valid_from=date(2026, 2, 8), exit_post_name="Ramatlabama")

    assert operator_client.get(f"/api/permits/{permit.id}").json() == {
        "id": str(permit.id),
        "number": permit.number,
        "status": "active",
        "permitType": "goods",
        "country": "BW",
        "countryName": "Botswana",
        "businessName": "Karoo Freight (Pty) Ltd",
        "vehicleId": str(permit.vehicle_id),
        "registration": permit.registration,
        "entryPostName": "Kopfontein",
        "exitPostName": "Ramatlabama",
        "validFrom": "2026-02-08",
        "validTo": "2027-02-07",
        "revokedAt": None,
        "revocationReason": None,
        "publicCheckUrl": f"{settings.PUBLIC_BASE_URL}/check/{permit.verify_code}#{permit.signed_fragment}",
        "applicationId": None,
        "renewalApplicationId": None,
        "isRenewed": False,
    }


def test_detail_names_approved_application(reviewer_client):
    application = ApplicationFactory(approved=True)

    assert reviewer_client.get(f"/api/permits/{application.permit_id}").json()["applicationId"] == str(application.id)


@pytest.mark.parametrize("suffix", ["", "/pdf"])
def test_permit_of_another_operator_is_not_found(operator_client, suffix):
    assert operator_client.get(f"/api/permits/{PermitFactory().id}{suffix}").status_code == 404


def test_draft_renewal_is_reported_as_open(operator, operator_client):
    permit = PermitFactory(owner=operator)
    create_renewal(permit, cancelled=True)
    renewal = create_renewal(permit)

    [row] = operator_client.get("/api/permits").json()["results"]

    assert (row["renewalApplicationId"], row["isRenewed"]) == (str(renewal.id), False)


@pytest.mark.parametrize("is_successor_revoked", [False, True])
def test_permit_is_renewed_while_its_successor_is_unrevoked(operator, operator_client, is_successor_revoked):
    permit = PermitFactory(owner=operator)
    create_renewal(permit, approved=True, permit=PermitFactory(owner=operator, revoked=is_successor_revoked))

    row = operator_client.get(f"/api/permits/{permit.id}").json()

    assert (row["renewalApplicationId"], row["isRenewed"]) == (None, not is_successor_revoked)


def test_list_holds_only_own_permits_newest_first(operator, operator_client):
    older_permit, newer_permit = PermitFactory.create_batch(2, owner=operator)
    PermitFactory()

    assert get_listed_ids(operator_client) == [str(newer_permit.id), str(older_permit.id)]


@pytest.mark.parametrize(("instant", "expected_scope"), [("21:59:59", "current"), ("22:00:00", "past")])
def test_scope_changes_at_agency_midnight(operator, operator_client, instant, expected_scope):
    permit = PermitFactory(owner=operator, valid_to=date(2026, 2, 7))

    with time_machine.travel(f"2026-02-07T{instant}Z", tick=False):
        ids_by_scope = {scope: get_listed_ids(operator_client, f"?scope={scope}") for scope in ["current", "past"]}

    assert ids_by_scope == {"current": [], "past": [], expected_scope: [str(permit.id)]}


def test_current_scope_keeps_revoked_permit(operator, operator_client):
    permit = PermitFactory(owner=operator, revoked=True)

    assert get_listed_ids(operator_client, "?scope=current") == [str(permit.id)]


def test_unknown_scope_is_refused(operator_client):
    assert "scope" in operator_client.get("/api/permits?scope=future").json()["fieldErrors"]


def test_cursor_leads_to_remaining_permits(operator, operator_client):
    oldest_permit, *_ = PermitFactory.create_batch(51, owner=operator)

    cursor = operator_client.get("/api/permits").json()["next"]

    assert get_listed_ids(operator_client, f"?cursor={cursor}") == [str(oldest_permit.id)]


@pytest.mark.parametrize("permit_count", [1, 50])
def test_list_query_count_is_constant(operator, operator_client, django_assert_num_queries, permit_count):
    PermitFactory.create_batch(permit_count, owner=operator)

    with django_assert_num_queries(2):
        assert len(get_listed_ids(operator_client)) == permit_count


def test_detail_needs_one_query_after_authentication(operator, operator_client, django_assert_num_queries):
    permit = PermitFactory(owner=operator)

    with django_assert_num_queries(2):
        operator_client.get(f"/api/permits/{permit.id}")


def test_open_renewal_statuses_match_applications_app():
    assert set(OPEN_RENEWAL_STATUSES) == set(CURRENT_STATUSES)
