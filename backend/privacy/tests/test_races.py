from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from django.db import connection, transaction
from django.utils import timezone

from accounts.services import save_profile
from accounts.tests.factories import OperatorFactory
from applications.tests.factories import ApplicationFactory
from applications.transitions import lock_application
from common.errors import ConflictError
from common.tests.concurrency import run_concurrently
from common.tests.processes import wait_until
from privacy.clearing import clear_personal_data
from privacy.models import DeletionRequest
from vehicles.services import lock_vehicle

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("stored_objects")]


@pytest.fixture
def requester():
    return OperatorFactory(profile__deletion_requested_at=timezone.now())


def clear_in_thread():
    try:
        clear_personal_data(DeletionRequest.objects.get())
    finally:
        connection.close()


def is_blocking_another_transaction():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.fetchone() is not None


def test_clearing_does_not_deadlock_with_submit(requester):
    draft = ApplicationFactory(owner=requester)

    # Takes the locks of a submit, in its order, while the clearing starts between the two.
    with ThreadPoolExecutor() as executor, transaction.atomic():
        lock_vehicle(requester, draft.vehicle_id)
        clearing = executor.submit(clear_in_thread)
        wait_until(is_blocking_another_transaction)
        lock_application(draft.id)

    assert clearing.exception() is None


def test_profile_save_that_was_authenticated_before_clearing_is_refused(requester):
    clear_personal_data(DeletionRequest.objects.get())

    with pytest.raises(ConflictError):
        save_profile(requester, {"legal_name": "Zanele Qwabe"})


def test_two_administrators_clear_once(requester, mailoutbox):
    run_concurrently([partial(clear_personal_data, DeletionRequest.objects.get()) for _ in range(2)])

    assert len(mailoutbox) == 1
