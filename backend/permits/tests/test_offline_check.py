import hashlib
import json
from datetime import date, timedelta
from io import StringIO
from urllib.parse import unquote_plus

import pytest
import segno
import time_machine
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.asymmetric.utils import encode_dss_signature
from django.core.management import CommandError, call_command
from django.utils import timezone
from django.utils.http import urlsafe_base64_decode

from permits.services import revoke_permit
from permits.signing import (
    build_public_check_url,
    check_signing_keys,
    derive_public_key,
    generate_private_key,
    load_public_key,
)
from permits.tests.factories import PermitFactory

pytestmark = pytest.mark.django_db

DATA_PATH = "/check/verification-data"


def is_signature_valid(client, verify_code, fragment):
    """Verify as docs/public-check.md specifies, with the keys that the server publishes."""
    *fields, encoded_signature = map(unquote_plus, fragment.split("/"))
    public_key = load_public_key(client.get(DATA_PATH).json()["publicKeys"][fields[1]])
    signature = urlsafe_base64_decode(encoded_signature)
    der_signature = encode_dss_signature(int.from_bytes(signature[:32]), int.from_bytes(signature[32:]))
    message = json.dumps([verify_code, *fields], ensure_ascii=False, separators=(",", ":")).encode()
    try:
        public_key.verify(der_signature, message, ec.ECDSA(hashes.SHA256()))
    except InvalidSignature:
        return False
    return True


def test_fragment_holds_only_version_key_id_and_public_fields(settings):
    permit = PermitFactory(valid_from=date(2026, 2, 8), registration="KT 48 RM GP")

    assert permit.signed_fragment.rpartition("/")[0] == (
        f"1/{settings.PERMIT_SIGNING_KEY_ID}/goods/2026-02-08/2027-02-07/KT+48+RM+GP/Karoo+Freight+(Pty)+Ltd"
    )


@pytest.mark.parametrize("business_name", ["Karoo Freight", 'A/B + C #1 "100%" \\', "Ṱhavha 運輸 🚚"])
def test_signature_verifies_with_published_key(client, business_name):
    permit = PermitFactory(business_name=business_name)

    assert is_signature_valid(client, permit.verify_code, permit.signed_fragment)


def test_signature_covers_fields(client):
    permit = PermitFactory()

    assert not is_signature_valid(client, permit.verify_code, permit.signed_fragment.replace("Karoo", "Kudu"))


def test_signature_covers_verify_code(client):
    assert not is_signature_valid(client, PermitFactory().verify_code, PermitFactory().signed_fragment)


def test_old_and_new_permits_verify_after_key_rotation(client, settings):
    old_permit = PermitFactory()
    settings.PERMIT_RETIRED_PUBLIC_KEYS = {
        key_id: derive_public_key(key) for key_id, key in settings.PERMIT_SIGNING_KEYS.items()
    }
    settings.PERMIT_SIGNING_KEYS = {"k2": generate_private_key()}
    settings.PERMIT_SIGNING_KEY_ID = "k2"

    new_permit = PermitFactory()

    assert is_signature_valid(client, old_permit.verify_code, old_permit.signed_fragment)
    assert is_signature_valid(client, new_permit.verify_code, new_permit.signed_fragment)


@pytest.mark.parametrize("business_name", ["Limpopo Long Haulage (Pty) Ltd", "Transportes São João & Irmãos."])
def test_qr_code_is_version_12_or_lower_with_30_character_name(settings, business_name):
    settings.PUBLIC_BASE_URL = "https://permits.transport-agency.example"
    permit = PermitFactory(business_name=business_name, permit_type="passenger", registration="ABCD 1234 EF GP")

    url = build_public_check_url(permit.verify_code, permit.signed_fragment)

    assert len(business_name) == 30
    assert segno.make_qr(url, error="M", boost_error=False).version <= 12


def test_verification_data_lists_hashes_of_unexpired_revoked_permits(client):
    revoked_permit = PermitFactory(revoked=True, valid_to=timezone.localdate())
    PermitFactory(revoked=True, valid_to=timezone.localdate() - timedelta(days=1))
    PermitFactory()

    expected_hash = hashlib.sha256(revoked_permit.verify_code.encode()).hexdigest()[:16]
    assert client.get(DATA_PATH).json()["revokedCodeHashes"] == [expected_hash]


def test_unchanged_verification_data_is_not_sent_again(client):
    etag = client.get(DATA_PATH)["ETag"]

    assert client.get(DATA_PATH, headers={"If-None-Match": etag}).status_code == 304


def test_revocation_changes_etag(client):
    etag = client.get(DATA_PATH)["ETag"]

    revoke_permit(PermitFactory(), reason="Vehicle sold")

    assert client.get(DATA_PATH, headers={"If-None-Match": etag}).status_code == 200


def test_etag_changes_when_one_revocation_replaces_an_expired_one(client):
    PermitFactory(revoked=True, valid_to=timezone.localdate())
    etag = client.get(DATA_PATH)["ETag"]

    with time_machine.travel(timezone.now() + timedelta(days=1)):
        PermitFactory(revoked=True)

        assert client.get(DATA_PATH, headers={"If-None-Match": etag}).status_code == 200


def test_new_key_changes_etag(client, settings):
    etag = client.get(DATA_PATH)["ETag"]

    settings.PERMIT_SIGNING_KEYS = {**settings.PERMIT_SIGNING_KEYS, "k2": generate_private_key()}

    assert client.get(DATA_PATH, headers={"If-None-Match": etag}).status_code == 200


def test_offline_page_has_no_valid_banner(client):
    page = client.get("/check/offline").text

    assert "<h1>Genuine permit</h1>" in page
    assert "<h1>Valid</h1>" not in page


def test_generated_key_passes_system_check(settings):
    output = StringIO()
    call_command("generate_signing_key", "k7", stdout=output)
    _, key_id, private_key = output.getvalue().splitlines()[0].split("=", 2)

    settings.PERMIT_SIGNING_KEYS = {key_id: private_key}
    settings.PERMIT_SIGNING_KEY_ID = "k7"

    assert check_signing_keys() == []


def test_key_generation_refuses_malformed_key_id():
    with pytest.raises(CommandError, match="key_id"):
        call_command("generate_signing_key", "a/b")


@pytest.mark.parametrize(
    ("setting_name", "value"),
    [
        ("PERMIT_SIGNING_KEYS", {"k1": derive_public_key(generate_private_key())}),
        ("PERMIT_RETIRED_PUBLIC_KEYS", {"k0": "not a key"}),
        ("PERMIT_RETIRED_PUBLIC_KEYS", {"a/b": derive_public_key(generate_private_key())}),
    ],
)
def test_system_check_names_unusable_setting(settings, setting_name, value):
    setattr(settings, setting_name, value)

    [error] = check_signing_keys()

    assert setting_name in error.msg
