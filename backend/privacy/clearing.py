"""Clears a person's data and closes the account. Permits, payments and decisions remain."""

from contextlib import suppress

from django.contrib.admin.models import LogEntry
from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from accounts.lockout import delete_sign_in_records
from accounts.models import OperatorProfile, User
from accounts.services import lock_user
from accounts.sessions import end_all_sessions
from applications.models import Application, ApplicationEvent, Document, Message, PendingUpload, Status
from applications.services.drafts import delete_draft
from applications.services.stored_files import delete_documents, schedule_file_deletion
from applications.tasks import delete_unreferenced_files
from applications.transitions import apply_transition
from catalog.models import DocumentKind
from common.errors import ConflictError, ServiceUnavailableError
from common.mail import send_styled_email
from common.tasks import enqueue_on_commit
from notifications.models import Notification, NotificationPref
from payments.services.checkout import refresh_payment
from privacy.models import DeletionRequest

UNDECIDED_STATUSES = (Status.UNDER_REVIEW, Status.INFO_REQUESTED)
# Reviewers see this in place of the applicant's details on a retained application.
CLEARED_VALUE = "Deleted"
CLEARED_EMAIL_BODY = (
    "As you asked, we are deleting your personal details, ID copies, drafts, messages and notifications, and closing "
    "your Tsela account. You can no longer sign in.\n\n"
    "The agency must keep its records of permits, payments and decisions. A permit that has not expired stays valid."
)


def clear_personal_data(deletion_request: DeletionRequest) -> None:
    """Email the requester, then clear the data.

    Raises ConflictError while a paid application is undecided, and ServiceUnavailableError if the gateway or SMTP is
    unreachable. In both cases nothing is cleared.
    """
    user = deletion_request.user
    for application in user.applications.filter(status=Status.AWAITING_PAYMENT):
        refresh_payment(application)

    with transaction.atomic():
        lock_user(user)
        if not DeletionRequest.objects.filter_pending().filter(user=user).exists():
            raise ConflictError("This request is already complete.", code="already_cleared")
        # Vehicles are locked before applications, as everywhere else: the reverse order deadlocks with a submit.
        list(user.vehicles.select_for_update(no_key=True).order_by("id"))
        applications = list(user.applications.select_for_update().order_by("id"))
        if any(application.status in UNDECIDED_STATUSES for application in applications):
            raise ConflictError("A paid application is undecided. Decide it first.", code="application_undecided")

        _send_confirmation(user)
        _delete_identity_documents(user)
        _close_unpaid_applications(applications)
        _delete_correspondence(user)
        user.vehicles.filter(applications=None, permits=None).delete()
        _delete_log_entries(user)
        _close_account(user)
        enqueue_on_commit(delete_unreferenced_files)


def _send_confirmation(user: User) -> None:
    with suppress(OSError):
        if send_styled_email(recipient=user.email, subject="Your data is being deleted", body=CLEARED_EMAIL_BODY):
            return
    raise ServiceUnavailableError("The email could not be sent. Try again later.", code="mail_failed")


def _delete_correspondence(user: User) -> None:
    """Delete the messages, the requests for information, and the notifications of anyone that quote them."""
    Message.objects.filter(application__owner=user).delete()
    ApplicationEvent.objects.filter(application__owner=user, status=Status.INFO_REQUESTED).update(note="")
    user.applications.update(info_request="", has_unread_for_operator=False, has_unread_for_reviewer=False)
    Notification.objects.filter(Q(user=user) | Q(target_id__in=user.applications.values("id"))).delete()
    NotificationPref.objects.filter(user=user).delete()


def _delete_identity_documents(user: User) -> None:
    delete_documents(Document.objects.filter(application__owner=user, kind=DocumentKind.ID_COPY))
    uploads = PendingUpload.objects.filter(application__owner=user)
    schedule_file_deletion(upload.file_key for upload in uploads)
    uploads.delete()


def _close_unpaid_applications(applications: list[Application]) -> None:
    for application in applications:
        if application.status == Status.DRAFT:
            delete_draft(application.id)
        elif application.status == Status.AWAITING_PAYMENT:
            apply_transition(application, Status.CANCELLED, actor_id=None, note="The account was closed.")


def _delete_log_entries(user: User) -> None:
    delete_sign_in_records(user.email)
    # An admin log entry about a sign-in record quotes the email between spaces.
    LogEntry.objects.filter(Q(object_id=str(user.id)) | Q(object_repr__contains=f" {user.email} ")).delete()


def _close_account(user: User) -> None:
    end_all_sessions(user)
    user.pending_emails.all().delete()
    OperatorProfile.objects.filter(user=user).update(
        legal_name=CLEARED_VALUE,
        id_number=CLEARED_VALUE,
        phone=CLEARED_VALUE,
        business_name=CLEARED_VALUE,
        reg_number=CLEARED_VALUE,
        tax_number=None,
        cleared_at=timezone.now(),
    )
    user.email = f"{user.id}@closed.invalid"
    user.is_active = False
    user.set_unusable_password()
    user.save(update_fields=["email", "is_active", "password"])
