from datetime import date, timedelta
from io import StringIO

import pytest
import time_machine
from django.core.management import call_command
from django.utils import timezone

from applications.tests.helpers import create_renewal
from common.tests.concurrency import THREAD_COUNT, run_concurrently
from notifications.models import Notification, NotificationPref
from permits import nightly_job
from permits.models import Permit
from permits.nightly_job import run_nightly_job
from permits.tasks import run_nightly_permit_job
from permits.tests.factories import PermitFactory

pytestmark = pytest.mark.django_db


def create_permit(remaining_days, **fields):
    return PermitFactory(valid_to=timezone.localdate() + timedelta(days=remaining_days), **fields)


def get_titles():
    return list(Notification.objects.order_by("created_at").values_list("title", flat=True))


def run_on_following_nights(night_count):
    for day_offset in range(night_count):
        with time_machine.travel(timezone.now() + timedelta(days=day_offset)):
            run_nightly_job()


@pytest.mark.parametrize(("instant", "expected_status"), [("21:59:59", "active"), ("22:00:00", "expired")])
def test_permit_expires_at_agency_midnight_after_valid_to(instant, expected_status):
    PermitFactory(valid_to=date(2027, 2, 7))

    with time_machine.travel(f"2027-02-07T{instant}Z", tick=False):
        run_nightly_job()

    assert Permit.objects.get().status == expected_status


def test_reminder_targets_permit_and_its_owner():
    permit = create_permit(30)

    run_nightly_permit_job()

    notification = Notification.objects.get()
    assert (notification.user, notification.category, notification.target_id) == (permit.owner, "expiry", permit.id)


def test_default_lead_days_give_three_reminders_then_expiry():
    create_permit(61)

    run_on_following_nights(64)

    assert get_titles() == [*(f"Permit expires in {days} days" for days in (60, 30, 7)), "Permit expired"]


def test_chosen_lead_days_replace_defaults():
    NotificationPref.objects.create(user=create_permit(15).owner, lead_days=[14, 1])

    run_on_following_nights(16)

    assert get_titles() == ["Permit expires in 14 days", "Permit expires tomorrow"]


def test_empty_lead_days_give_no_reminder():
    NotificationPref.objects.create(user=create_permit(7).owner, lead_days=[])

    assert run_nightly_job().reminded_count == 0


def test_only_most_recent_reminder_is_sent_after_missed_nights():
    create_permit(5)

    run_on_following_nights(2)

    assert get_titles() == ["Permit expires in 5 days"]


def test_permit_that_lapsed_during_missed_nights_expires_without_reminder():
    create_permit(-10)

    run_nightly_job()

    assert get_titles() == ["Permit expired"]


def test_second_run_changes_nothing():
    create_permit(30)
    create_permit(-1)

    assert [run_nightly_job(), run_nightly_job()] == [(1, 1), (0, 0)]


@pytest.mark.parametrize("remaining_days", [30, -1])
def test_revoked_permit_is_skipped(remaining_days):
    create_permit(remaining_days, revoked=True)

    run_nightly_job()

    assert (Permit.objects.get().status, get_titles()) == ("revoked", [])


@pytest.mark.parametrize(("remaining_days", "expected_status"), [(30, "active"), (-1, "expired")])
def test_renewed_permit_gets_no_notification(remaining_days, expected_status):
    permit = create_permit(remaining_days)
    create_renewal(permit, approved=True, permit=PermitFactory(owner=permit.owner))

    run_nightly_job()

    assert (Permit.objects.get(id=permit.id).status, get_titles()) == (expected_status, [])


def test_unfinished_renewal_does_not_stop_reminders():
    create_renewal(create_permit(7))

    assert run_nightly_job().reminded_count == 1


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("remaining_days", [7, -1])
def test_run_killed_halfway_is_completed_by_next_run(monkeypatch, remaining_days):
    expected_ids = sorted(create_permit(remaining_days).id for _ in range(5))
    create_notifications = nightly_job.create_notifications

    def exit_during_second_batch(notifications):
        create_notifications(notifications)
        if Notification.objects.count() == 4:
            raise SystemExit

    monkeypatch.setattr(nightly_job, "BATCH_SIZE", 2)
    with monkeypatch.context() as patch, pytest.raises(SystemExit):  # noqa: PT012
        patch.setattr(nightly_job, "create_notifications", exit_during_second_batch)
        run_nightly_job()

    assert sum(run_nightly_job()) == 3
    assert sorted(Notification.objects.values_list("target_id", flat=True)) == expected_ids


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_notify_once_per_permit():
    expected_ids = sorted(create_permit(remaining_days).id for remaining_days in (-1, 7, 30))

    run_concurrently([run_nightly_job] * THREAD_COUNT)

    assert sorted(Notification.objects.values_list("target_id", flat=True)) == expected_ids


def test_command_reports_counts():
    create_permit(30)
    output = StringIO()

    call_command("run_nightly_job", stdout=output)

    assert output.getvalue() == "Permits expired: 0. Reminders sent: 1.\n"
