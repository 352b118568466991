from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from permits.signing import KEY_ID_PATTERN, derive_public_key, generate_private_key


class Command(BaseCommand):
    help = "Print a new permit signing key as environment settings."
    # The key settings are not valid until this command has run once.
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("key_id", help="1 to 8 letters or digits that no earlier key has used, such as k1.")

    def handle(self, *args: Any, key_id: str, **options: Any) -> None:
        if not KEY_ID_PATTERN.fullmatch(key_id):
            raise CommandError(f"key_id must be 1 to 8 letters or digits, got {key_id!r}")
        private_key = generate_private_key()
        self.stdout.write(f"PERMIT_SIGNING_KEYS={key_id}={private_key}")
        self.stdout.write(f"PERMIT_SIGNING_KEY_ID={key_id}")
        self.stdout.write("# When this key is retired:")
        self.stdout.write(f"# PERMIT_RETIRED_PUBLIC_KEYS={key_id}={derive_public_key(private_key)}")
