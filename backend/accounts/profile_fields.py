"""Normalizes what operators type or paste into the profile. Each error's code names its cause."""

import re

import phonenumbers
from rest_framework.exceptions import ValidationError
from stdnum import luhn

from common.text import normalize_text

ID_NUMBER_LENGTH = 13
TAX_NUMBER_LENGTH = 10
DEFAULT_PHONE_REGION = "ZA"


def remove_separators(text: str) -> str:
    return re.sub(r"[ -]", "", normalize_text(text))


def normalize_id_number(text: str) -> str:
    number = remove_separators(text)
    if not number:
        raise ValidationError("Enter your ID or passport number.", code="required")
    if not re.fullmatch(r"[A-Z0-9]+", number):
        raise ValidationError("Use only letters and digits.", code="invalid_character")
    if len(number) == ID_NUMBER_LENGTH:
        if not number.isdigit():
            message = "An ID number has only digits. Check for a letter O or I."
            raise ValidationError(message, code="invalid_character")
        if not luhn.is_valid(number):
            raise ValidationError("This ID number has a mistake. Check each digit.", code="invalid_checksum")
    elif not 6 <= len(number) <= 9:
        message = f"An ID number has 13 digits, and a passport number 6 to 9 characters. This has {len(number)}."
        raise ValidationError(message, code="invalid_length")
    elif number.isalpha():
        raise ValidationError("A passport number has at least one digit.", code="invalid_format")
    return number


def normalize_phone(text: str) -> str:
    try:
        number = phonenumbers.parse(text, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException as error:
        raise ValidationError("Enter a phone number, such as 071 123 4567.", code="invalid_format") from error
    if not phonenumbers.is_valid_number(number):
        message = "Check the number of digits and the country code of this phone number."
        raise ValidationError(message, code="invalid_length")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_tax_number(text: str | None) -> str | None:
    number = re.sub(r"[/.]", "", remove_separators(text or ""))
    if not number:
        return None
    if not re.fullmatch(r"[0-9]+", number):
        raise ValidationError("A tax number has only digits.", code="invalid_character")
    if len(number) != TAX_NUMBER_LENGTH:
        raise ValidationError(f"A tax number has 10 digits. This has {len(number)}.", code="invalid_length")
    return number
