import pytest
from django.core.management import CommandError, call_command

from accounts.management.commands.reencrypt_profiles import ENCRYPTED_FIELD_NAMES
from accounts.models import OperatorProfile


def clear_derived_keys():
    for name in ENCRYPTED_FIELD_NAMES:
        field_attributes = vars(OperatorProfile._meta.get_field(name))
        field_attributes.pop("keys", None)
        field_attributes.pop("f", None)


@pytest.fixture
def set_keys(settings):
    """Change the keys as a restart does: each field caches the keys that it derives."""

    def apply_keys(secret_key, fallbacks):
        settings.SECRET_KEY, settings.SECRET_KEY_FALLBACKS = secret_key, fallbacks
        clear_derived_keys()

    yield apply_keys
    clear_derived_keys()


def test_profile_is_readable_without_old_key_after_rotation(operator, settings, set_keys):
    set_keys("new key", [settings.SECRET_KEY])

    call_command("reencrypt_profiles")

    set_keys("new key", [])
    assert OperatorProfile.objects.get().id_number == operator.profile.id_number


def test_rotation_stops_when_old_key_is_missing(operator, set_keys):
    set_keys("new key", [])

    with pytest.raises(CommandError, match="SECRET_KEY_FALLBACKS"):
        call_command("reencrypt_profiles")
