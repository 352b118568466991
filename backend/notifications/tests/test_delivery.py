from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.core import mail
from django.db import transaction
from django.utils import timezone

from accounts.tests.factories import OperatorFactory
from common.tests.concurrency import THREAD_COUNT, run_concurrently
from common.tests.processes import find_free_port
from notifications.models import CATEGORY_BY_EVENT_TYPE, EventType, Notification, NotificationPref
from notifications.tasks import REDELIVERY_DELAY, redeliver_notifications, send_notification_emails
from notifications.tests.factories import NotificationFactory, notify_user

# Delivery follows a real commit.
pytestmark = pytest.mark.django_db(transaction=True)


def test_every_event_type_has_category():
    assert set(CATEGORY_BY_EVENT_TYPE) == set(EventType)


def test_notification_is_emailed(operator):
    notify_user(operator)

    assert [(message.to, message.subject) for message in mail.outbox] == [([operator.email], "Permit approved")]


def test_email_body_replaces_body_in_email(operator):
    notify_user(operator, email_body="Open the app once before you travel.")

    assert "Open the app once before you travel." in mail.outbox[0].body


def test_rolled_back_cause_leaves_no_row_and_no_email(operator):
    with transaction.atomic():
        notify_user(operator)
        transaction.set_rollback(True)

    assert (Notification.objects.count(), mail.outbox) == (0, [])


@pytest.mark.parametrize(
    ("category", "event_type"),
    [("expiry", "expiring"), ("required", "info_requested"), ("required", "payment_failed"), ("messages", "message")],
)
def test_disabled_category_fills_inbox_without_alert_or_email(operator, category, event_type):
    NotificationPref.objects.create(user=operator, **{category: False})

    notify_user(operator, event_type=event_type)

    assert (Notification.objects.get().should_alert, mail.outbox) == (False, [])


def test_status_alerts_cannot_be_disabled(operator):
    NotificationPref.objects.create(user=operator, expiry=False, required=False, messages=False)

    notify_user(operator, event_type=EventType.REJECTED)

    assert Notification.objects.get().should_alert


def test_closed_account_gets_nothing():
    notify_user(OperatorFactory(is_active=False))

    assert (Notification.objects.count(), mail.outbox) == (0, [])


def test_email_is_sent_after_smtp_outage(operator, settings, time_machine):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", find_free_port()
    notify_user(operator)
    assert Notification.objects.get().is_email_pending
    settings.EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"
    time_machine.move_to(timezone.now() + REDELIVERY_DELAY)

    redeliver_notifications()

    assert len(mail.outbox) == 1


def test_redelivery_does_not_repeat_sent_email(operator, time_machine):
    notify_user(operator)
    time_machine.move_to(timezone.now() + REDELIVERY_DELAY)

    redeliver_notifications()

    assert len(mail.outbox) == 1


def test_concurrent_workers_send_one_email():
    notification = NotificationFactory(is_email_pending=True)

    run_concurrently([lambda: send_notification_emails([str(notification.id)])] * THREAD_COUNT)

    assert len(mail.outbox) == 1


@pytest.mark.parametrize(("smtp_code", "is_retried"), [(550, False), (451, True)])
def test_refused_recipient_is_retried_only_for_temporary_error(operator, smtp_code, is_retried):
    refusal = SMTPRecipientsRefused({operator.email: (smtp_code, b"Refused")})

    with patch("django.core.mail.message.EmailMessage.send", side_effect=refusal):
        notify_user(operator)

    assert Notification.objects.get().is_email_pending == is_retried


def test_one_refused_email_does_not_block_the_next():
    first, second = NotificationFactory.create_batch(2, is_email_pending=True)
    refusal = SMTPRecipientsRefused({first.user.email: (451, b"Mailbox busy")})

    with patch("django.core.mail.message.EmailMessage.send", side_effect=[refusal, 1]):
        send_notification_emails([str(first.id), str(second.id)])

    assert Notification.objects.get(is_email_pending=True) == first
