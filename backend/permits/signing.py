"""The signed fragment of a permit's QR code. docs/public-check.md specifies the format."""

import base64
import json
import re
from typing import Any
from urllib.parse import quote_plus

from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.asymmetric.utils import decode_dss_signature
from django.conf import settings
from django.core import checks
from django.utils.http import urlsafe_base64_encode

from permits.models import Permit

FORMAT_VERSION = "1"
KEY_ID_PATTERN = re.compile(r"[A-Za-z0-9]{1,8}")
SCALAR_BYTE_COUNT = 32


def generate_private_key() -> str:
    """Return a new P-256 private key as base64 DER PKCS#8."""
    key_bytes = ec.generate_private_key(ec.SECP256R1()).private_bytes(
        serialization.Encoding.DER, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    return base64.b64encode(key_bytes).decode()


def load_private_key(encoded_key: str) -> ec.EllipticCurvePrivateKey:
    key = serialization.load_der_private_key(base64.b64decode(encoded_key), password=None)
    if not isinstance(key, ec.EllipticCurvePrivateKey) or not isinstance(key.curve, ec.SECP256R1):
        raise ValueError("encoded_key must be a P-256 private key")
    return key


def load_public_key(encoded_key: str) -> ec.EllipticCurvePublicKey:
    key = serialization.load_der_public_key(base64.b64decode(encoded_key))
    if not isinstance(key, ec.EllipticCurvePublicKey) or not isinstance(key.curve, ec.SECP256R1):
        raise ValueError("encoded_key must be a P-256 public key")
    return key


def derive_public_key(encoded_private_key: str) -> str:
    """Return the public half of encoded_private_key as base64 DER SPKI."""
    public_key = load_private_key(encoded_private_key).public_key()
    key_bytes = public_key.public_bytes(serialization.Encoding.DER, serialization.PublicFormat.SubjectPublicKeyInfo)
    return base64.b64encode(key_bytes).decode()


def get_public_keys() -> dict[str, str]:
    """Return every key that verifies a fragment, retired ones included, by key id."""
    current_keys = {key_id: derive_public_key(key) for key_id, key in settings.PERMIT_SIGNING_KEYS.items()}
    return {**settings.PERMIT_RETIRED_PUBLIC_KEYS, **current_keys}


def sign_fragment(permit: Permit) -> str:
    key_id = settings.PERMIT_SIGNING_KEY_ID
    fields = [
        FORMAT_VERSION,
        key_id,
        str(permit.permit_type),
        permit.valid_from.isoformat(),
        permit.valid_to.isoformat(),
        permit.registration,
        permit.business_name,
    ]
    # The decoded values are signed, so a scanner that normalizes percent-encoding does not invalidate a permit.
    message = json.dumps([permit.verify_code, *fields], ensure_ascii=False, separators=(",", ":")).encode()
    der_signature = load_private_key(settings.PERMIT_SIGNING_KEYS[key_id]).sign(message, ec.ECDSA(hashes.SHA256()))
    # WebCrypto takes r and s concatenated, not DER.
    signature = b"".join(scalar.to_bytes(SCALAR_BYTE_COUNT) for scalar in decode_dss_signature(der_signature))
    return "/".join([*(quote_plus(field, safe="()") for field in fields), urlsafe_base64_encode(signature)])


def build_public_check_url(verify_code: str, signed_fragment: str) -> str:
    return f"{settings.PUBLIC_BASE_URL}/check/{verify_code}#{signed_fragment}"


def check_signing_keys(**kwargs: Any) -> list[checks.CheckMessage]:
    """System check: report unusable key settings at start-up, instead of at the first approval."""
    messages = []
    for setting_name, load_key, key_format in [
        ("PERMIT_SIGNING_KEYS", load_private_key, "PKCS#8 P-256 private key"),
        ("PERMIT_RETIRED_PUBLIC_KEYS", load_public_key, "SPKI P-256 public key"),
    ]:
        for key_id, encoded_key in getattr(settings, setting_name).items():
            if not KEY_ID_PATTERN.fullmatch(key_id):
                messages.append(f"Every key id in {setting_name} must be 1 to 8 letters or digits.")
                continue
            try:
                load_key(encoded_key)
            except (ValueError, TypeError, UnsupportedAlgorithm):
                messages.append(f"{setting_name}[{key_id!r}] is not a base64 DER {key_format}.")
    return [
        checks.Error(message, hint="See manage.py generate_signing_key.", id="permits.E001") for message in messages
    ]
