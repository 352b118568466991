import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("tsela")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

# Times are in the agency's time zone.
BEAT_SCHEDULES = {
    "permits.tasks.run_nightly_permit_job": crontab(hour=0, minute=5),
    "payments.tasks.reconcile_payments": crontab(),
    "payments.tasks.close_lapsed_renewals": crontab(minute=10),
    "applications.tasks.purge_abandoned_uploads": crontab(minute=20),
    "notifications.tasks.redeliver_notifications": crontab(),
    "accounts.tasks.redeliver_account_emails": crontab(),
    "accounts.tasks.purge_expired_credentials": crontab(minute=30),
    "privacy.tasks.send_deletion_reminders": crontab(hour=7, minute=0),
}
app.conf.beat_schedule = {name: {"task": name, "schedule": schedule} for name, schedule in BEAT_SCHEDULES.items()}
