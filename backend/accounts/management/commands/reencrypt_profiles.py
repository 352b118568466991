from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db import transaction

from accounts.models import OperatorProfile

ENCRYPTED_FIELD_NAMES = ["id_number", "reg_number"]
# The field returns a value that no key decrypts as it is stored, and every Fernet token starts like this.
FERNET_PREFIX = "gAAAAA"


class Command(BaseCommand):
    help = "Encrypt every profile with the current SECRET_KEY, so that SECRET_KEY_FALLBACKS can be emptied."

    def handle(self, *args: Any, **options: Any) -> None:
        user_ids = list(OperatorProfile.objects.values_list("user_id", flat=True))
        for user_id in user_ids:
            with transaction.atomic():
                profile = OperatorProfile.objects.select_for_update().get(user_id=user_id)
                if any(getattr(profile, name).startswith(FERNET_PREFIX) for name in ENCRYPTED_FIELD_NAMES):
                    raise CommandError(f"No key decrypts profile {user_id}; add its key to SECRET_KEY_FALLBACKS")
                profile.save(update_fields=ENCRYPTED_FIELD_NAMES)
        self.stdout.write(f"Re-encrypted {len(user_ids)} profiles.")
