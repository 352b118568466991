from typing import Any

from django.core.management.base import BaseCommand

from permits.nightly_job import run_nightly_job


class Command(BaseCommand):
    help = "Expire permits and send the reminders that are due. Safe to run at any time, and more than once."

    def handle(self, *args: Any, **options: Any) -> None:
        result = run_nightly_job()
        self.stdout.write(f"Permits expired: {result.expired_count}. Reminders sent: {result.reminded_count}.")
