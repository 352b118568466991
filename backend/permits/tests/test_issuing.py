import re
from datetime import date, timedelta
from functools import partial

import pytest
import time_machine
from django.db import IntegrityError

from common.errors import ConflictError
from common.tests.concurrency import THREAD_COUNT, run_concurrently
from notifications.models import Notification
from permits.models import Permit
from permits.services import calculate_valid_to, issue_permit, revoke_permit
from permits.tests.factories import PermitFactory
from vehicles.tests.factories import VehicleFactory

pytestmark = pytest.mark.django_db


def issue_for_vehicle(vehicle, **overrides):
    fields = {
        "owner_id": vehicle.owner_id,
        "vehicle_id": vehicle.id,
        "permit_type": "goods",
        "country_code": "BW",
        "country_name": "Botswana",
        "business_name": "Karoo Freight (Pty) Ltd",
        "registration": vehicle.registration,
        "vin": vehicle.vin,
        "entry_post_name": "Kopfontein",
        "exit_post_name": "Kopfontein",
        "valid_from": date(2027, 2, 8),
    }
    return issue_permit(**fields | overrides)


@pytest.mark.parametrize(
    ("valid_from", "expected_valid_to"),
    [
        (date(2026, 2, 8), date(2027, 2, 7)),
        (date(2027, 1, 1), date(2027, 12, 31)),
        (date(2028, 2, 29), date(2029, 2, 27)),
        (date(2027, 3, 1), date(2028, 2, 29)),
    ],
)
def test_valid_to_is_twelve_months_minus_one_day(valid_from, expected_valid_to):
    assert calculate_valid_to(valid_from) == expected_valid_to


@pytest.mark.parametrize(("permit_type", "expected_letter"), [("goods", "G"), ("passenger", "P"), ("tourist", "T")])
def test_number_holds_type_letter_year_and_serial(permit_type, expected_letter):
    permit = issue_for_vehicle(VehicleFactory(), permit_type=permit_type)

    assert re.fullmatch(rf"CB-{expected_letter}-\d{{4}}-\d{{6,}}", permit.number)


@time_machine.travel("2027-12-31T22:30:00Z")
def test_number_uses_year_of_approval_in_agency_time_zone():
    assert issue_for_vehicle(VehicleFactory()).number.startswith("CB-G-2028-")


@pytest.mark.django_db(transaction=True)
def test_concurrent_issues_get_distinct_numbers():
    run_concurrently([partial(issue_for_vehicle, vehicle) for vehicle in VehicleFactory.create_batch(THREAD_COUNT)])

    assert len(set(Permit.objects.values_list("number", flat=True))) == THREAD_COUNT


def test_verify_code_is_32_random_characters():
    first_code, second_code = (issue_for_vehicle(VehicleFactory()).verify_code for _ in range(2))

    assert len(first_code) == 32
    assert first_code != second_code


def test_permit_overlapping_by_one_day_is_refused():
    existing_permit = PermitFactory()

    with pytest.raises(ConflictError):
        issue_for_vehicle(existing_permit.vehicle, valid_from=existing_permit.valid_to)


def test_permit_may_start_on_day_after_previous_one():
    existing_permit = PermitFactory()

    issue_for_vehicle(existing_permit.vehicle, valid_from=existing_permit.valid_to + timedelta(days=1))

    assert existing_permit.vehicle.permits.count() == 2


@pytest.mark.parametrize("difference", [{"country_code": "NA"}, {"permit_type": "tourist"}, {"revoked": True}])
def test_overlap_is_allowed_with_other_country_other_type_or_revoked_permit(difference):
    existing_permit = PermitFactory(**difference)

    issue_for_vehicle(existing_permit.vehicle, valid_from=existing_permit.valid_from)

    assert existing_permit.vehicle.permits.count() == 2


def test_database_refuses_revoked_status_without_timestamp():
    with pytest.raises(IntegrityError):
        PermitFactory(status="revoked")


@pytest.mark.parametrize(("remaining_days", "is_expected"), [(61, False), (60, True), (0, True), (-1, False)])
def test_renewal_window_runs_from_60_days_before_through_valid_to(remaining_days, is_expected):
    permit = PermitFactory()

    assert permit.is_renewable_on(permit.valid_to - timedelta(days=remaining_days)) is is_expected


def test_revoked_permit_is_not_renewable():
    permit = PermitFactory(revoked=True)

    assert not permit.is_renewable_on(permit.valid_to)


def test_revocation_records_reason():
    permit = PermitFactory()

    revoke_permit(permit, reason="Forged insurance certificate")

    permit.refresh_from_db()
    assert (permit.status, permit.revocation_reason) == ("revoked", "Forged insurance certificate")


def test_revocation_notifies_owner():
    permit = PermitFactory()

    revoke_permit(permit, reason="Forged insurance certificate")

    notification = Notification.objects.get()
    assert (notification.user, notification.event_type, notification.target_id) == (permit.owner, "revoked", permit.id)


def test_revocation_through_stale_instance_is_refused():
    permit = PermitFactory()
    revoke_permit(Permit.objects.get(id=permit.id), reason="First")

    with pytest.raises(ConflictError):
        revoke_permit(permit, reason="Second")


def test_expired_permit_cannot_be_revoked():
    with pytest.raises(ConflictError):
        revoke_permit(PermitFactory(expired=True), reason="Too late")
