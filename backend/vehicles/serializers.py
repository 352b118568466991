from typing import Any

from rest_framework import serializers

from common.serializers import CamelCaseSerializer, build_client_id_field, build_required_messages
from vehicles.models import MAX_GVM_KG, MAX_SEATS, MIN_GVM_KG, MIN_SEATS, Vehicle, VehicleType
from vehicles.validation import parse_kilograms, parse_registration, parse_vin

MAX_INPUT_LENGTH = 60
GVM_RANGE_MESSAGE = f"Enter a GVM from {MIN_GVM_KG} to {MAX_GVM_KG:,} kg."
SEATS_RANGE_MESSAGE = f"Enter from {MIN_SEATS} to {MAX_SEATS} seats."


class KilogramsField(serializers.IntegerField):
    """Parses text strictly: IntegerField alone reads "26.000" as 26."""

    def to_internal_value(self, data: Any) -> int:
        is_text = isinstance(data, str) and len(data) <= MAX_INPUT_LENGTH
        return super().to_internal_value(parse_kilograms(data) if is_text else data)


class VehicleInputSerializer(CamelCaseSerializer):
    registration = serializers.CharField(
        max_length=MAX_INPUT_LENGTH, error_messages=build_required_messages("Enter the number plate.")
    )
    vin = serializers.CharField(max_length=MAX_INPUT_LENGTH, error_messages=build_required_messages("Enter the VIN."))
    make = serializers.CharField(max_length=MAX_INPUT_LENGTH, error_messages=build_required_messages("Enter the make."))
    type = serializers.ChoiceField(VehicleType.choices, error_messages=build_required_messages("Choose a type."))
    gvm_kg = KilogramsField(
        min_value=MIN_GVM_KG,
        max_value=MAX_GVM_KG,
        error_messages={
            **build_required_messages("Enter the GVM."),
            "invalid": "Enter the GVM in whole kilograms.",
            "min_value": GVM_RANGE_MESSAGE,
            "max_value": GVM_RANGE_MESSAGE,
        },
    )
    seats = serializers.IntegerField(
        min_value=MIN_SEATS,
        max_value=MAX_SEATS,
        error_messages={
            **build_required_messages("Enter the number of seats."),
            "invalid": "Enter the number of seats as a whole number.",
            "min_value": SEATS_RANGE_MESSAGE,
            "max_value": SEATS_RANGE_MESSAGE,
        },
    )

    def validate_registration(self, value: str) -> str:
        return parse_registration(value)

    def validate_vin(self, value: str) -> str:
        return parse_vin(value)


class NewVehicleSerializer(VehicleInputSerializer):
    id = build_client_id_field()


class VehicleQuerySerializer(CamelCaseSerializer):
    application_id = serializers.UUIDField(required=False, help_text="Sets each vehicle's unavailableReason.")


class VehicleSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    registration = serializers.CharField()
    vin = serializers.CharField()
    make = serializers.CharField()
    type = serializers.ChoiceField(VehicleType.choices)
    gvm_kg = serializers.IntegerField()
    seats = serializers.IntegerField()
    active_permit_count = serializers.IntegerField()
    has_open_application = serializers.BooleanField()
    unavailable_reason = serializers.SerializerMethodField()

    def get_unavailable_reason(self, vehicle: Vehicle) -> str | None:
        return self.context.get("unavailable_reasons", {}).get(vehicle.pk)
