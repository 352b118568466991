"""A database from the first release upgrades with its records."""

import pytest
from django.core.management import call_command

from applications.tests.factories import ApplicationFactory

pytestmark = pytest.mark.django_db(transaction=True)


def migrate_to_first_release(**options):
    for app_label in ("applications", "permits"):
        call_command("migrate", app_label, "0001", **options)


def search_ids(client, term):
    return [row["id"] for row in client.get("/api/applications", {"search": term}).json()["results"]]


def test_upgrade_makes_existing_application_searchable(reviewer_client):
    migrate_to_first_release()
    application = ApplicationFactory(approved=True, business_name="Long Distance Carriers")

    call_command("migrate")

    assert search_ids(reviewer_client, "distance carriers") == [str(application.id)]


def test_interrupted_upgrade_can_be_repeated(reviewer_client):
    application = ApplicationFactory(approved=True, business_name="Long Distance Carriers")
    # The indexes exist, but their migrations are unrecorded.
    migrate_to_first_release(fake=True)

    call_command("migrate")

    assert search_ids(reviewer_client, "distance carriers") == [str(application.id)]
