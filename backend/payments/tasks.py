import logging

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from applications.models import Application, Status
from applications.services.renewals import convert_lapsed_renewal_drafts
from applications.transitions import apply_transition, lock_application
from payments.gateway import GatewayError, GatewayUnreachableError
from payments.models import Payment
from payments.notifications import notify_renewal_lapsed
from payments.services.settlement import sync_application_payments, sync_payment

logger = logging.getLogger(__name__)

RECONCILIATION_BATCH_SIZE = 3000
LAPSED_RENEWAL_NOTE = "The permit expired before its renewal was paid."


@shared_task
def reconcile_payments() -> None:
    """Poll the unsettled attempts, least recently polled first, so that one bad response starves no other."""
    for payment in Payment.objects.filter_unsettled().order_by("polled_at")[:RECONCILIATION_BATCH_SIZE]:
        Payment.objects.filter(pk=payment.pk).update(polled_at=timezone.now())
        try:
            sync_payment(payment)
        except GatewayUnreachableError as error:
            logger.warning("Reconciliation stopped at payment %s: %s", payment.pk, error)
            return
        except GatewayError as error:
            logger.warning("Reconciliation skipped payment %s: %s", payment.pk, error)


@shared_task
def close_lapsed_renewals() -> None:
    """For permits past valid_to, turn a draft renewal into a new application and cancel an unpaid one."""
    convert_lapsed_renewal_drafts()
    unpaid_applications = Application.objects.filter(status=Status.AWAITING_PAYMENT)
    for application in unpaid_applications.filter(renews_permit__valid_to__lt=timezone.localdate()):
        try:
            sync_application_payments(application)
        except GatewayError as error:
            logger.warning("Lapsed renewal %s stays open: %s", application.pk, error)
        else:
            cancel_lapsed_renewal(application)


@transaction.atomic
def cancel_lapsed_renewal(application: Application) -> None:
    application = lock_application(application.pk)
    if application.status == Status.AWAITING_PAYMENT:
        apply_transition(application, Status.CANCELLED, actor_id=None, note=LAPSED_RENEWAL_NOTE)
        notify_renewal_lapsed(application)
