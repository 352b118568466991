from applications.models import Application
from notifications.models import Notification
from payments.models import Payment
from payments.services.checkout import start_payment

RETURN_URL = "tsela://payment"


def start_attempt(application):
    return start_payment(application.pk, return_url=RETURN_URL)


def post_pay(client, application, return_url=RETURN_URL):
    return client.post(f"/api/applications/{application.id}/pay", {"returnUrl": return_url})


def post_refresh(client, application):
    return client.post(f"/api/applications/{application.id}/refresh-payment")


def post_cancel(client, application):
    return client.post(f"/api/applications/{application.id}/cancel")


def get_application_status(application):
    return Application.objects.get(pk=application.pk).status


def reload_payment(payment):
    return Payment.objects.get(pk=payment.pk)


def list_event_types(application):
    notifications = Notification.objects.filter(target_id=application.pk).order_by("created_at")
    return list(notifications.values_list("event_type", flat=True))
