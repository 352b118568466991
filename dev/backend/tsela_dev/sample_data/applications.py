"""Takes sample applications through the real services, with the clock set back to give them a history."""

import secrets
from datetime import date, timedelta
from typing import cast

import time_machine
from dateutil.relativedelta import relativedelta
from django.conf import settings
from django.utils import timezone

from accounts.models import Role, User
from applications.models import DRAFT_STEP_COUNT, Application, Status
from applications.services import review
from applications.services.drafts import create_draft
from applications.services.submission import submit_application
from catalog.models import BorderPost, PermitType
from payments.gateway import GatewayPayment
from payments.models import PaymentStatus
from payments.services.checkout import cancel_application, get_or_create_pending_payment
from payments.services.settlement import record_money_received
from permits.models import Permit
from tsela_dev.sample_data.documents import StoredFile, attach_files, store_required_certificates
from vehicles.models import Vehicle, VehicleType

INFO_REQUEST = "The roadworthy certificate is cut off at the bottom. Please upload a photo of the whole page."
REJECTION_REASON = "The insurance policy does not cover travel outside South Africa."
REVIEW_DURATION_DAYS = 2

PERMIT_TYPE_BY_VEHICLE_TYPE: dict[str, str] = {
    VehicleType.TRUCK: PermitType.GOODS,
    VehicleType.BUS: PermitType.PASSENGER,
    VehicleType.MINIBUS: PermitType.PASSENGER,
    VehicleType.CAR: PermitType.TOURIST,
}


def rewind_clock(days: float) -> time_machine.travel:
    return time_machine.travel(timezone.now().timestamp() - timedelta(days=days).total_seconds())


def get_sample_reviewer() -> User:
    reviewer = User.objects.filter(role=Role.REVIEWER, is_staff=False).order_by("created_at").first()
    return reviewer or User.objects.create_user(f"reviewer-{secrets.token_hex(4)}@example.test", role=Role.REVIEWER)


def submit_and_pay(application: Application) -> None:
    """Record a successful payment that the gateway stand-in does not know."""
    submit_application(application.pk)
    payment = get_or_create_pending_payment(application.pk, return_url=settings.PAYMENT_RETURN_URLS[0])
    payment.gateway_ref = f"TG-{secrets.token_hex(5).upper()}"
    payment.save()
    report = GatewayPayment(
        reference=payment.pk,
        gateway_ref=payment.gateway_ref,
        status=PaymentStatus.PAID,
        amount_cents=payment.amount_cents,
        currency=payment.currency,
        payment_url="",
    )
    record_money_received(payment, report)


def decide_application(application: Application, status: str, reviewer: User) -> None:
    application.refresh_from_db()
    version = application.version
    if status == Status.INFO_REQUESTED:
        review.request_information(application.pk, expected_version=version, reviewer=reviewer, text=INFO_REQUEST)
    elif status == Status.REJECTED:
        review.reject_application(application.pk, expected_version=version, reviewer=reviewer, reason=REJECTION_REASON)
    else:
        review.approve_application(application.pk, expected_version=version, reviewer=reviewer)


def create_sample_application(
    vehicle: Vehicle,
    status: str,
    *,
    country: str = "BW",
    permit_type: str | None = None,
    age_days: float = 0,
    start_date: date | None = None,
    draft_step: int = DRAFT_STEP_COUNT,
    files: list[StoredFile] | None = None,
    reviewer: User | None = None,
) -> Application:
    """Create an application that was started age_days ago. files defaults to a specimen of each required document."""
    status = Status(status)
    permit_type = permit_type or PERMIT_TYPE_BY_VEHICLE_TYPE[vehicle.type]
    files = store_required_certificates(vehicle, permit_type) if files is None else files

    with rewind_clock(age_days):
        fields = {
            "permit_type": permit_type,
            "country_id": country,
            "vehicle_id": vehicle.pk,
            "entry_post_id": BorderPost.objects.filter(country_id=country)[0].pk,
            "start_date": start_date,
            "draft_step": draft_step,
        }
        application = create_draft(vehicle.owner, fields)
        attach_files(application, files)
        if status == Status.AWAITING_PAYMENT:
            submit_application(application.pk)
        elif status == Status.CANCELLED:
            cancel_application(submit_application(application.pk))
        elif status != Status.DRAFT:
            submit_and_pay(application)

    if status in (Status.INFO_REQUESTED, Status.REJECTED, Status.APPROVED):
        with rewind_clock(max(age_days - REVIEW_DURATION_DAYS, age_days / 2)):
            decide_application(application, status, reviewer or get_sample_reviewer())
    application.refresh_from_db()
    return application


def create_sample_permit(
    vehicle: Vehicle,
    *,
    days_left: int,
    country: str = "BW",
    permit_type: str | None = None,
    files: list[StoredFile] | None = None,
) -> Permit:
    """Issue a permit whose valid_to is days_left days from today: negative is expired, over 365 is not yet valid."""
    today = timezone.localdate()
    valid_from = today + timedelta(days=days_left + 1) - relativedelta(months=12)
    application = create_sample_application(
        vehicle,
        Status.APPROVED,
        country=country,
        permit_type=permit_type,
        age_days=max((today - valid_from).days, 0) + 2 * REVIEW_DURATION_DAYS,
        start_date=valid_from,
        files=files,
    )
    return cast(Permit, application.permit)
