import pytest

from vehicles.serializers import VehicleInputSerializer
from vehicles.tests.factories import VEHICLE_BODY
from vehicles.validation import build_registration_key


def parse_body(**overrides):
    serializer = VehicleInputSerializer(data={**VEHICLE_BODY, **overrides})
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


@pytest.mark.parametrize(
    ("text", "expected_registration", "expected_key"),
    [
        ("lm21zx gp", "LM21ZX GP", "LM21ZXGP"),
        ("CA 123\u2013456", "CA 123-456", "CA123456"),
        ("\u202aBUS 1  -  ZN\u202c", "BUS 1 - ZN", "BUS1ZN"),
    ],
)
def test_registration_keeps_spacing_but_key_does_not(text, expected_registration, expected_key):
    registration = parse_body(registration=text)["registration"]

    assert (registration, build_registration_key(registration)) == (expected_registration, expected_key)


@pytest.mark.parametrize("text", ["azztest0000000001", "AZZT EST0 0000 00001", "*AZZ-TEST00-00000001*"])
def test_vin_ignores_case_and_separators(text):
    assert parse_body(vin=text)["vin"] == "AZZTEST0000000001"


@pytest.mark.parametrize("value", [26_000, "26000", "26\u00a0000", "26,000", "26.000", "26 000KG"])
def test_gvm_accepts_thousands_separators_and_unit(value):
    assert parse_body(gvmKg=value)["gvm_kg"] == 26_000


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("registration", "LM21ZXGP / AB123GP", "multiple_values"),
        ("registration", "A", "invalid_length"),
        ("registration", "ABCDEF1234567", "invalid_length"),
        ("registration", " - ", "required"),
        ("registration", "LM 21 \U0001f69a", "invalid_character"),
        ("vin", "AZZTEST000000001", "invalid_length"),
        ("vin", "AZZTEST00000000011", "invalid_length"),
        ("vin", "AZZTEST000000000I", "forbidden_letter"),
        ("vin", "AZZTEST000000000O", "forbidden_letter"),
        ("vin", "AZZTEST000000000Q", "forbidden_letter"),
        ("vin", "AZZTEST000000000<", "invalid_character"),
        ("make", "Vol\x00vo", "null_characters_not_allowed"),
        ("make", "V" * 61, "max_length"),
        ("type", "trailer", "invalid_choice"),
        ("gvmKg", "26000.00", "not_whole_kilograms"),
        ("gvmKg", "3,5 t", "not_whole_kilograms"),
        ("gvmKg", 499, "min_value"),
        ("gvmKg", 200_001, "max_value"),
        ("seats", "8+1", "invalid"),
        ("seats", 0, "min_value"),
        ("seats", 121, "max_value"),
    ],
)
def test_invalid_value_names_its_cause(field_name, value, expected_code):
    serializer = VehicleInputSerializer(data={**VEHICLE_BODY, field_name: value})

    assert not serializer.is_valid()
    assert {name: errors[0].code for name, errors in serializer.errors.items()} == {field_name: expected_code}
