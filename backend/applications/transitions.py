"""The application state machine. Row locks are taken in the order vehicle, application, permit, payment."""

from uuid import UUID

from django.shortcuts import get_object_or_404

from applications.models import Application, ApplicationEvent, Status
from common.errors import ConflictError
from notifications.live_events import publish_to_reviewers, publish_to_user
from permits.services import publish_permit_change
from vehicles.models import Vehicle

ALLOWED_TRANSITIONS: dict[str, set[Status]] = {
    Status.DRAFT: {Status.AWAITING_PAYMENT},
    Status.AWAITING_PAYMENT: {Status.UNDER_REVIEW, Status.CANCELLED},
    Status.UNDER_REVIEW: {Status.INFO_REQUESTED, Status.APPROVED, Status.REJECTED, Status.CANCELLED},
    Status.INFO_REQUESTED: {Status.UNDER_REVIEW, Status.CANCELLED},
    Status.APPROVED: set(),
    Status.REJECTED: set(),
    Status.CANCELLED: set(),
}

STALE_VERSION_MESSAGE = "This application has changed since you opened it. Check it again."


def lock_application(application_id: UUID, expected_version: int | None = None) -> Application:
    """Lock the row until the caller's transaction ends, and return its current state."""
    application = get_object_or_404(Application.objects.select_for_update(no_key=True), pk=application_id)
    if expected_version is not None and application.version != expected_version:
        raise ConflictError(STALE_VERSION_MESSAGE, code="stale_version")
    return application


def lock_application_with_vehicle(application_id: UUID, expected_version: int | None = None) -> Application:
    """Lock the vehicle and then the application. The vehicle's lock serializes the duplicate check."""
    vehicle_ids = Application.objects.filter(pk=application_id).values("vehicle_id")
    vehicle = Vehicle.objects.select_for_update(no_key=True).filter(pk__in=vehicle_ids).first()
    application = lock_application(application_id, expected_version)
    if application.vehicle_id != (vehicle.pk if vehicle else None):
        raise ConflictError(STALE_VERSION_MESSAGE, code="stale_version")
    application.vehicle = vehicle
    return application


def check_transition(application: Application, status: Status) -> None:
    if status not in ALLOWED_TRANSITIONS[application.status]:
        raise build_status_conflict(application)


def build_status_conflict(application: Application) -> ConflictError:
    status_label = application.get_status_display().lower()
    return ConflictError(f"You cannot do this while the application's status is {status_label}.", code="invalid_status")


def apply_transition(application: Application, status: Status, *, actor_id: UUID | None, note: str = "") -> None:
    """Save a locked application with a new status and append the event. The server's own changes have no actor_id."""
    check_transition(application, status)
    application.status = status
    application.version += 1
    application.save()
    ApplicationEvent.objects.create(
        application=application, version=application.version, status=status, actor_id=actor_id, note=note
    )
    publish_application_event(application)
    if application.renews_permit:
        publish_permit_change(application.renews_permit)


def publish_application_event(application: Application, event_type: str = "application.changed") -> None:
    if application.status == Status.DRAFT:
        return
    event = {"type": event_type, "applicationId": str(application.pk)}
    publish_to_user(application.owner_id, event)
    publish_to_reviewers(event)
