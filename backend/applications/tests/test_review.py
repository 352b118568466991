from datetime import UTC, date, datetime

import pytest
import time_machine

from applications.models import Application
from applications.services.review import approve_application
from applications.tests.factories import ApplicationFactory
from applications.tests.helpers import get_detail, get_relative_date, post_action, post_decision
from permits.models import Permit
from permits.tests.factories import PermitFactory
from vehicles.models import Vehicle

pytestmark = pytest.mark.django_db

DECISION_BODIES = [("approve", {}), ("reject", {"reason": "Expired."}), ("request-info", {"text": "Which trailer?"})]


@pytest.fixture
def application(operator):
    return ApplicationFactory(owner=operator, under_review=True, vehicle__registration="LM 21 ZX GP")


def test_approval_issues_permit_from_reviewed_details(reviewer_client, application):
    Vehicle.objects.update(registration="EDITED 1")

    permit = post_decision(reviewer_client, application, "approve").json()["permit"]

    expected_fields = {"registration": "LM 21 ZX GP", "countryName": "Botswana", "entryPostName": "Martin's Drift"}
    assert expected_fields.items() <= permit.items()


@pytest.mark.parametrize(
    ("approved_at", "start_date", "expected_validity"),
    [
        ("2027-03-10T10:00", "2027-03-01", ("2027-03-10", "2028-03-09")),
        ("2027-03-10T10:00", "2027-04-01", ("2027-04-01", "2028-03-31")),
        ("2027-03-10T21:59:59", "2027-03-01", ("2027-03-10", "2028-03-09")),
        ("2027-03-10T22:30", "2027-03-01", ("2027-03-11", "2028-03-10")),
        ("2028-02-29T10:00", "2028-02-29", ("2028-02-29", "2029-02-27")),
    ],
)
def test_validity_starts_on_later_of_start_date_and_agency_date(reviewer, approved_at, start_date, expected_validity):
    application = ApplicationFactory(under_review=True, start_date=date.fromisoformat(start_date))

    with time_machine.travel(datetime.fromisoformat(approved_at).replace(tzinfo=UTC), tick=False):
        permit = approve_application(application.id, expected_version=application.version, reviewer=reviewer).permit

    assert (str(permit.valid_from), str(permit.valid_to)) == expected_validity


def test_proposed_validity_matches_issued_permit(reviewer_client):
    application = ApplicationFactory(under_review=True, start_date=get_relative_date(10))
    proposed_validity = get_detail(reviewer_client, application)["proposedValidity"]

    permit = post_decision(reviewer_client, application, "approve").json()["permit"]

    assert proposed_validity == {"validFrom": permit["validFrom"], "validTo": permit["validTo"]}


def test_approval_notification_targets_permit(reviewer_client, application):
    post_decision(reviewer_client, application, "approve")

    notification = application.owner.notifications.get()
    assert (notification.target_id, notification.body) == (Permit.objects.get().id, "Botswana, LM 21 ZX GP")


@pytest.mark.parametrize(("action", "field_name"), [("reject", "reason"), ("request-info", "text")])
@pytest.mark.parametrize("text", [" ", "x" * 2001], ids=["blank", "too_long"])
def test_decision_requires_text(reviewer_client, application, action, field_name, text):
    response = post_decision(reviewer_client, application, action, **{field_name: text})

    assert response.json()["fieldErrors"].keys() == {field_name}


def test_operator_sees_rejection_reason(reviewer_client, operator_client, application):
    post_decision(reviewer_client, application, "reject", reason="The insurance has lapsed.")

    detail = get_detail(operator_client, application)

    assert (detail["status"], detail["decisionReason"]) == ("rejected", "The insurance has lapsed.")


def test_operator_sees_information_request(reviewer_client, operator_client, application):
    post_decision(reviewer_client, application, "request-info", text="Which trailer?")

    detail = get_detail(operator_client, application)

    assert (detail["status"], detail["infoRequest"]) == ("info_requested", "Which trailer?")


@pytest.mark.parametrize(
    ("action", "body", "expected_type"),
    [("reject", {"reason": "Expired."}, "rejected"), ("request-info", {"text": "Why?"}, "info_requested")],
)
def test_decision_notifies_operator(reviewer_client, application, action, body, expected_type):
    post_decision(reviewer_client, application, action, **body)

    assert application.owner.notifications.get().event_type == expected_type


@pytest.mark.parametrize(("action", "body"), DECISION_BODIES)
def test_decision_on_changed_application_is_refused(reviewer_client, application, action, body):
    response = post_action(reviewer_client, application, action, expectedVersion=application.version - 1, **body)

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")


@pytest.mark.parametrize(("action", "body"), DECISION_BODIES)
@pytest.mark.parametrize("status", ["awaiting_payment", "info_requested", "rejected"])
def test_decision_requires_status_under_review(reviewer_client, status, action, body):
    application = ApplicationFactory(**{status: True})

    assert post_decision(reviewer_client, application, action, **body).json()["code"] == "invalid_status"


def test_only_reviewer_sees_applicant(reviewer_client, operator_client, application):
    assert get_detail(reviewer_client, application)["applicant"]["idNumber"] == application.owner.profile.id_number
    assert get_detail(operator_client, application)["applicant"] is None


def test_vin_conflicts_list_other_operators_active_records(reviewer_client, application):
    PermitFactory(vehicle__vin=application.vin, vehicle__registration="CA 1", business_name="Cape Cargo")
    ApplicationFactory(
        awaiting_payment=True, vehicle__vin=application.vin, registration="ND 2", business_name="Natal Lines"
    )

    assert get_detail(reviewer_client, application)["vinConflicts"] == [
        {"businessName": "Cape Cargo", "registration": "CA 1", "recordType": "permit"},
        {"businessName": "Natal Lines", "registration": "ND 2", "recordType": "application"},
    ]


def test_vin_conflicts_omit_own_and_closed_records(reviewer_client, application):
    PermitFactory(vehicle=application.vehicle, country_code="NA")
    PermitFactory(vehicle__vin=application.vin, revoked=True)
    ApplicationFactory(rejected=True, vehicle__vin=application.vin)

    assert get_detail(reviewer_client, application)["vinConflicts"] == []


def test_operator_does_not_see_vin_conflicts(operator_client, application):
    PermitFactory(vehicle__vin=application.vin)

    assert get_detail(operator_client, application)["vinConflicts"] == []


def test_approval_email_gives_dates_without_leading_zero(reviewer_client, application):
    Application.objects.update(start_date=date(2099, 3, 5))

    post_decision(reviewer_client, application, "approve")

    assert "from 5 March 2099 to 4 March 2100" in application.owner.notifications.get().email_body


def test_approval_email_says_to_open_app_before_travelling(reviewer_client, application):
    post_decision(reviewer_client, application, "approve")

    assert "Open Tsela once before you travel" in application.owner.notifications.get().email_body
