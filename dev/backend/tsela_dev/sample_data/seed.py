"""The development database's content. Every date is relative to today."""

import itertools
import json
from datetime import timedelta
from pathlib import Path

from django.db import transaction
from django.utils import timezone

from accounts.models import Role, User
from applications.models import Status
from applications.services.messages import mark_messages_read, send_message
from applications.services.renewals import renew_permit
from applications.services.revocation import revoke_permit_and_renewals
from applications.services.submission import resubmit_application
from catalog.models import DocumentKind
from notifications.models import Notification
from permits.nightly_job import run_nightly_job
from tsela_dev.sample_data.applications import (
    create_sample_application,
    create_sample_permit,
    rewind_clock,
    submit_and_pay,
)
from tsela_dev.sample_data.documents import attach_files, store_certificate
from tsela_dev.sample_data.operators import create_sample_profile, create_sample_vehicle

TEST_ACCOUNTS_PATH = Path(__file__).parents[3] / "testAccounts.json"
FLEET_SIZE = 60
FLEET_COUNTRIES = ("BW", "ZW", "MZ", "NA", "ZM", "LS", "SZ", "MW")
UNREAD_NOTIFICATION_AGE = timedelta(days=3)
LONG_BUSINESS_NAME = (
    "Greater Limpopo and Mpumalanga Cross-Border Refrigerated Produce Carriers Primary Co-operative Limited"
)

# (business name, legal name, vehicle type, country, age in days, status)
QUEUE_ROWS = (
    (LONG_BUSINESS_NAME, "Nomvula Precious Mahlangu-van der Westhuizen", "truck", "MZ", 12, Status.UNDER_REVIEW),
    ("Maluti Coaches", "Palesa Motaung", "bus", "LS", 9, Status.UNDER_REVIEW),
    ("Van Wyk Vervoer BK", "Pieter van Wyk", "truck", "NA", 8, Status.INFO_REQUESTED),
    ("Kalahari Overland Tours", "Annelie Botha", "car", "BW", 5, Status.UNDER_REVIEW),
    ("Naidoo & Sons Logistics", "Priya Naidoo", "truck", "ZM", 3, Status.UNDER_REVIEW),
    ("S. Dlamini Shuttles", "Sibusiso Dlamini", "minibus", "SZ", 1, Status.UNDER_REVIEW),
    ("Transportes São João", "João Macamo", "truck", "MZ", 0.1, Status.UNDER_REVIEW),
)


def create_test_accounts() -> dict[str, User]:
    """Return the users of dev/testAccounts.json, keyed by the local part of the email address."""
    users = {}
    for account in json.loads(TEST_ACCOUNTS_PATH.read_text()):
        if account["role"] == "admin":
            user = User.objects.create_superuser(account["email"], account["password"])
        else:
            user = User.objects.create_user(account["email"], account["password"], role=Role(account["role"]))
        users[user.email.partition("@")[0]] = user
    return users


def seed_operator(operator: User, reviewer: User) -> None:
    """An application in each status, and permits that are valid, due for renewal, expired and revoked."""
    create_sample_profile(operator)
    scania = create_sample_vehicle(operator, registration="LM 21 ZX GP", make="Scania", vin="9BSR6X400M3914207")
    volvo = create_sample_vehicle(operator, registration="JK 48 RT GP", make="Volvo", vin="YV2RT40D5LA852316")
    isuzu = create_sample_vehicle(operator, registration="CA 482-915", make="Isuzu", vin="ADMFTR34PK7730418")
    minibus = create_sample_vehicle(operator, registration="ND 73 KL ZN", type="minibus")
    create_sample_vehicle(operator, registration="HTR 204 MP", type="car")

    create_sample_permit(isuzu, country="LS", days_left=-45)
    create_sample_permit(volvo, country="MZ", days_left=24)
    revoked_permit = create_sample_permit(isuzu, country="SZ", days_left=150)
    create_sample_permit(scania, country="BW", days_left=288)
    with rewind_clock(20):
        reason = "The roadworthy certificate was withdrawn after a roadside inspection."
        revoke_permit_and_renewals(revoked_permit.pk, actor=reviewer, reason=reason)

    create_sample_application(minibus, Status.CANCELLED, country="LS", age_days=30)
    create_sample_application(isuzu, Status.REJECTED, country="ZM", age_days=16)
    create_sample_application(scania, Status.UNDER_REVIEW, country="ZW", age_days=2)
    create_sample_application(minibus, Status.AWAITING_PAYMENT, country="SZ", age_days=0.2)
    create_sample_application(scania, Status.DRAFT, country="NA", draft_step=4, files=[])

    application = create_sample_application(volvo, Status.INFO_REQUESTED, country="ZM", age_days=4)
    with rewind_clock(1.2):
        body = "The truck is in Lusaka until Friday. Is a photo from the driver's phone good enough?"
        send_message(application.pk, sender=operator, body=body)
    with rewind_clock(1.1):
        mark_messages_read(application, reviewer)
        body = "Yes, as long as all four corners and the expiry date are clear."
        send_message(application.pk, sender=reviewer, body=body)


def seed_fleet(operator: User) -> None:
    """FLEET_SIZE vehicles with a permit each, and a renewal under review for the permit that expires first."""
    create_sample_profile(
        operator, legal_name="Kagiso Molefe", business_name="Highveld Bulk Carriers", reg_number="2009/999902/07"
    )
    permits = [
        create_sample_permit(create_sample_vehicle(operator), country=country, days_left=5 + index * 6)
        for index, country in zip(range(FLEET_SIZE), itertools.cycle(FLEET_COUNTRIES))
    ]
    with rewind_clock(4):
        submit_and_pay(renew_permit(permits[0].pk))


def seed_queue() -> None:
    """Applications of other businesses, whose accounts have no password."""
    for index, (business_name, legal_name, vehicle_type, country, age_days, status) in enumerate(QUEUE_ROWS):
        owner = User.objects.create_user(f"applicant{index}@example.test")
        create_sample_profile(
            owner, business_name=business_name, legal_name=legal_name, reg_number=f"2018/99991{index}/07"
        )
        vehicle = create_sample_vehicle(owner, type=vehicle_type)
        create_sample_application(vehicle, status, country=country, age_days=age_days)


def seed_resubmission() -> None:
    """An application with a replaced document and a message that no reviewer has read."""
    owner = User.objects.create_user("resubmitter@example.test")
    create_sample_profile(owner, business_name="Beitbridge Express Freight", legal_name="Tendai Moyo")
    vehicle = create_sample_vehicle(owner)
    application = create_sample_application(vehicle, Status.INFO_REQUESTED, country="ZW", age_days=7)
    replacement = store_certificate(vehicle, DocumentKind.ROADWORTHY)
    with rewind_clock(0.5):
        application.documents.filter(kind=replacement.kind).update(superseded_at=timezone.now())
        attach_files(application, [replacement])
        send_message(application.pk, sender=owner, body="I have uploaded the whole page. Thank you.")
        resubmit_application(application.pk)


@transaction.atomic
def seed_database() -> None:
    users = create_test_accounts()
    seed_operator(users["operator"], users["reviewer"])
    seed_fleet(users["fleet"])
    seed_queue()
    seed_resubmission()
    run_nightly_job()

    # Seeded notifications send no email, and those older than UNREAD_NOTIFICATION_AGE are marked read.
    Notification.objects.update(is_email_pending=False)
    Notification.objects.filter(created_at__lt=timezone.now() - UNREAD_NOTIFICATION_AGE).update(read_at=timezone.now())
