from typing import Any

from django.core.management import BaseCommand

from accounts.models import User
from tsela_dev.sample_data.seed import seed_database


class Command(BaseCommand):
    help = "Fill the database with sample data, unless it already has a user. The storage stand-in must be running."

    def handle(self, *args: Any, **options: Any) -> None:
        if not User.objects.exists():
            self.stdout.write("Creating the sample data. This happens on the first start only.")
            seed_database()
