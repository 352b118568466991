"""Normalizes vehicle fields as operators type, paste or scan them."""

import re

from rest_framework.exceptions import ValidationError

from common.text import normalize_text
from vehicles.models import MAX_REGISTRATION_LENGTH, VIN_LENGTH

MIN_REGISTRATION_KEY_LENGTH = 2
MAX_REGISTRATION_KEY_LENGTH = 12
KILOGRAMS_PATTERN = re.compile(r"(?P<number>-?\d{1,3}(?:[ ,.]\d{3})+|-?\d+) ?(?:KG)?", re.ASCII)


def build_registration_key(registration: str) -> str:
    return re.sub(r"[^A-Z0-9]", "", registration)


def parse_registration(text: str) -> str:
    registration = normalize_text(text)
    if re.search(r"[/,;&]", registration):
        raise ValidationError("Enter one number plate. Add each vehicle separately.", code="multiple_values")
    if re.search(r"[^A-Z0-9 .-]", registration):
        raise ValidationError("A number plate has only letters and digits.", code="invalid_character")
    key = build_registration_key(registration)
    if not key:
        raise ValidationError("Enter the number plate.", code="required")
    is_key_length_valid = MIN_REGISTRATION_KEY_LENGTH <= len(key) <= MAX_REGISTRATION_KEY_LENGTH
    if not is_key_length_valid or len(registration) > MAX_REGISTRATION_LENGTH:
        raise ValidationError(
            f"A number plate has {MIN_REGISTRATION_KEY_LENGTH} to {MAX_REGISTRATION_KEY_LENGTH} letters and digits.",
            code="invalid_length",
        )
    return registration


def parse_vin(text: str) -> str:
    vin = re.sub(r"[ *-]", "", normalize_text(text))
    if re.search(r"[^A-Z0-9]", vin):
        raise ValidationError("A VIN has only letters and digits.", code="invalid_character")
    if len(vin) != VIN_LENGTH:
        raise ValidationError(f"A VIN has {VIN_LENGTH} characters. This one has {len(vin)}.", code="invalid_length")
    if re.search(r"[IOQ]", vin):
        raise ValidationError(
            "A VIN never has the letters I, O or Q. Check for the digits 1 and 0.", code="forbidden_letter"
        )
    return vin


def parse_kilograms(text: str) -> int:
    """Parse a mass with optional thousands separators and unit. A decimal fraction or tonnes is an error."""
    match = KILOGRAMS_PATTERN.fullmatch(normalize_text(text))
    if not match:
        raise ValidationError("Enter the GVM in whole kilograms, such as 26000.", code="not_whole_kilograms")
    return int(re.sub(r"[ ,.]", "", match["number"]))
