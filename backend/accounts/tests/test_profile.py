import pytest
from django.db import connection

from accounts.serializers import ProfileSerializer
from accounts.tests.clients import create_api_client
from accounts.tests.factories import PROFILE_BODY, UserFactory


def test_profile_is_null_before_setup(db):
    assert create_api_client(UserFactory()).get("/api/me").json()["profile"] is None


def test_put_creates_profile(db):
    api_client = create_api_client(UserFactory())

    api_client.put("/api/profile", PROFILE_BODY)

    assert api_client.get("/api/me").json()["profile"] == {**PROFILE_BODY, "deletionRequestedAt": None}


def test_put_replaces_profile(operator_client):
    assert operator_client.put("/api/profile", PROFILE_BODY).json()["businessName"] == "Maloti Coaches"


def test_all_fields_but_tax_number_are_required(operator_client):
    field_errors = operator_client.put("/api/profile", {}).json()["fieldErrors"]

    assert set(field_errors) == set(PROFILE_BODY) - {"taxNumber"}


def test_identity_numbers_are_encrypted_in_database(operator_client):
    operator_client.put("/api/profile", PROFILE_BODY)

    with connection.cursor() as cursor:
        cursor.execute("SELECT profile::text FROM accounts_operatorprofile profile")
        (row_text,) = cursor.fetchone()

    assert PROFILE_BODY["businessName"] in row_text
    assert PROFILE_BODY["idNumber"] not in row_text
    assert PROFILE_BODY["regNumber"] not in row_text


@pytest.mark.parametrize(
    ("field", "text", "expected"),
    [
        ("idNumber", "850312 5999 08-1", "8503125999081"),
        ("idNumber", "\u202a850312\u00a05999\u2013081", "8503125999081"),
        ("idNumber", "bn 123456", "BN123456"),
        ("idNumber", "123456789", "123456789"),
        ("phone", "082 123 4567", "+27821234567"),
        ("phone", "\u202a+27 (0)82 123 4567\u202c", "+27821234567"),
        ("phone", "00267 72 123 456", "+26772123456"),
        ("regNumber", " ck 1999/000001/23 ", "CK 1999/000001/23"),
        ("taxNumber", "0123/456/78-9", "0123456789"),
        ("taxNumber", " ", None),
    ],
)
def test_input_is_normalized(operator_client, field, text, expected):
    assert operator_client.put("/api/profile", {**PROFILE_BODY, field: text}).json()[field] == expected


@pytest.mark.parametrize(
    ("field", "text", "expected_code"),
    [
        ("idNumber", "8503125999082", "invalid_checksum"),
        ("idNumber", "850312599908", "invalid_length"),
        ("idNumber", "85O3125999081", "invalid_character"),
        ("idNumber", "AB/12345", "invalid_character"),
        ("idNumber", "UNKNOWN", "invalid_format"),
        ("idNumber", "--", "required"),
        ("phone", "082 123 456789", "invalid_length"),
        ("phone", "none", "invalid_format"),
        ("taxNumber", "012345678", "invalid_length"),
        ("taxNumber", "012345678X", "invalid_character"),
        ("legalName", "x" * 121, "max_length"),
    ],
)
def test_error_names_cause(field, text, expected_code):
    serializer = ProfileSerializer(data={**PROFILE_BODY, field: text})

    assert not serializer.is_valid()
    assert {name: errors[0].code for name, errors in serializer.errors.items()} == {field: expected_code}
