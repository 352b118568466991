"""Expiry and expiry reminders.

Each batch commits its permits together with their notifications, and a processed permit no longer matches its query.
The job is therefore idempotent, and a run that is killed is completed by the next one.
"""

from collections.abc import Callable
from datetime import date, timedelta
from functools import partial
from itertools import islice
from typing import NamedTuple

from django.db import transaction
from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from common.dates import format_date
from notifications.models import (
    ALLOWED_LEAD_DAYS,
    DEFAULT_LEAD_DAYS,
    EventType,
    Notification,
    NotificationPref,
    TargetType,
)
from notifications.services import create_notifications
from permits.models import Permit, PermitQuerySet, PermitStatus

BATCH_SIZE = 1000


class NightlyJobResult(NamedTuple):
    expired_count: int
    reminded_count: int


def run_nightly_job() -> NightlyJobResult:
    current_date = timezone.localdate()
    active_permits = Permit.objects.filter(status=PermitStatus.ACTIVE)
    expired_count = process_in_batches(active_permits.filter(valid_to__lt=current_date), expire_permits)

    # Shortest lead time first: after missed nights, the most recent due reminder then suppresses the older ones.
    reminded_count = 0
    for lead_days in sorted(ALLOWED_LEAD_DAYS):
        due_permits = active_permits.filter(build_reminder_filter(lead_days, current_date))
        reminded_count += process_in_batches(due_permits, partial(send_reminders, lead_days, current_date))
    return NightlyJobResult(expired_count, reminded_count)


def build_reminder_filter(lead_days: int, current_date: date) -> Q:
    # An owner without a row has the defaults. The planner misjudges that as an outer join, and reads every permit.
    prefs = NotificationPref.objects.filter(user=OuterRef("owner"))
    if lead_days in DEFAULT_LEAD_DAYS:
        is_chosen = ~Q(Exists(prefs.exclude(lead_days__contains=[lead_days])))
    else:
        is_chosen = Q(Exists(prefs.filter(lead_days__contains=[lead_days])))
    is_due = Q(valid_to__range=(current_date, current_date + timedelta(days=lead_days)))
    is_unsent = Q(reminded_lead_days=None) | Q(reminded_lead_days__gt=lead_days)
    return is_chosen & is_due & is_unsent


def process_in_batches(permits: PermitQuerySet, process_batch: Callable[[list[Permit]], int]) -> int:
    """Call process_batch with locked rows, in one transaction per batch. Return the sum of its results."""
    processed_count = 0
    permit_ids = permits.values_list("id", flat=True).iterator(chunk_size=BATCH_SIZE)
    while batch_ids := list(islice(permit_ids, BATCH_SIZE)):
        with transaction.atomic():
            # A locked row is being revoked, or processed by a concurrent run. The next run checks it again.
            locked_permits = permits.select_for_update(of=["self"], no_key=True, skip_locked=True)
            processed_count += process_batch(list(locked_permits.filter(id__in=batch_ids).annotate_is_renewed()))
    return processed_count


def expire_permits(permits: list[Permit]) -> int:
    Permit.objects.filter(id__in=[permit.id for permit in permits]).update(status=PermitStatus.EXPIRED)
    create_notifications([build_expiry_notification(permit) for permit in permits if not permit.is_renewed])
    return len(permits)


def send_reminders(lead_days: int, current_date: date, permits: list[Permit]) -> int:
    Permit.objects.filter(id__in=[permit.id for permit in permits]).update(reminded_lead_days=lead_days)
    reminders = [build_reminder(permit, current_date) for permit in permits if not permit.is_renewed]
    create_notifications(reminders)
    return len(reminders)


def build_expiry_notification(permit: Permit) -> Notification:
    email_body = (
        f"Permit {permit.number} ({permit.summary}) expired on {format_date(permit.valid_to)}. "
        "Apply again in the Tsela app before this vehicle crosses the border."
    )
    return build_notification(permit, event_type=EventType.EXPIRED, title="Permit expired", email_body=email_body)


def build_reminder(permit: Permit, current_date: date) -> Notification:
    remaining_days = (permit.valid_to - current_date).days
    deadline = {0: "today", 1: "tomorrow"}.get(remaining_days, f"in {remaining_days} days")
    email_body = (
        f"Permit {permit.number} ({permit.summary}) is valid until {format_date(permit.valid_to)}. "
        "Renew it in the Tsela app by that date."
    )
    return build_notification(
        permit, event_type=EventType.EXPIRING, title=f"Permit expires {deadline}", email_body=email_body
    )


def build_notification(permit: Permit, *, event_type: str, title: str, email_body: str) -> Notification:
    return Notification(
        user_id=permit.owner_id,
        event_type=event_type,
        title=title,
        body=permit.summary,
        target_type=TargetType.PERMIT,
        target_id=permit.id,
        email_body=email_body,
    )
