from rest_framework import serializers

from common.serializers import CamelCaseSerializer


class SampleSerializer(CamelCaseSerializer):
    gvm_kg = serializers.IntegerField()
    gvm_tonnes = serializers.SerializerMethodField()

    def validate_gvm_kg(self, gvm_kg):
        return abs(gvm_kg)

    def get_gvm_tonnes(self, row):
        return row["gvm_kg"] // 1000


def test_output_is_camel_case():
    assert SampleSerializer({"gvm_kg": 26000}).data == {"gvmKg": 26000, "gvmTonnes": 26}


def test_validated_data_is_snake_case_and_passes_field_validator():
    serializer = SampleSerializer(data={"gvmKg": -500})

    assert serializer.is_valid()
    assert serializer.validated_data == {"gvm_kg": 500}


def test_errors_are_keyed_in_camel_case():
    serializer = SampleSerializer(data={})

    assert not serializer.is_valid()
    assert set(serializer.errors) == {"gvmKg"}
