from django.apps import AppConfig
from django.core import checks


class PermitsConfig(AppConfig):
    name = "permits"

    def ready(self) -> None:
        from permits.signing import check_signing_keys

        checks.register(check_signing_keys)
