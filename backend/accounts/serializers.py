from rest_framework import serializers

from accounts.models import OperatorProfile, Role
from accounts.profile_fields import normalize_id_number, normalize_phone, normalize_tax_number
from common.serializers import CamelCaseModelSerializer, CamelCaseSerializer, build_required_messages

# The limit on a number as typed, before its separators are removed.
MAX_TYPED_NUMBER_LENGTH = 40


class ProfileSerializer(CamelCaseModelSerializer):
    id_number = serializers.CharField(
        max_length=MAX_TYPED_NUMBER_LENGTH, error_messages=build_required_messages("Enter your ID or passport number.")
    )
    phone = serializers.CharField(
        max_length=MAX_TYPED_NUMBER_LENGTH, error_messages=build_required_messages("Enter your phone number.")
    )
    reg_number = serializers.CharField(
        max_length=MAX_TYPED_NUMBER_LENGTH, error_messages=build_required_messages("Enter the registration number.")
    )
    tax_number = serializers.CharField(
        max_length=MAX_TYPED_NUMBER_LENGTH, allow_blank=True, allow_null=True, default=None
    )
    deletion_requested_at = serializers.DateTimeField(read_only=True, allow_null=True)

    class Meta:
        model = OperatorProfile
        fields = [
            "legal_name",
            "id_number",
            "phone",
            "business_name",
            "reg_number",
            "tax_number",
            "deletion_requested_at",
        ]
        extra_kwargs = {
            "legal_name": {"error_messages": build_required_messages("Enter your legal name.")},
            "business_name": {"error_messages": build_required_messages("Enter the business name.")},
        }

    def validate_id_number(self, text: str) -> str:
        return normalize_id_number(text)

    def validate_phone(self, text: str) -> str:
        return normalize_phone(text)

    def validate_reg_number(self, text: str) -> str:
        return text.upper()

    def validate_tax_number(self, text: str | None) -> str | None:
        return normalize_tax_number(text)


class MeSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    role = serializers.ChoiceField(Role.choices)
    email = serializers.CharField()
    profile = ProfileSerializer(allow_null=True)


class CodeExchangeSerializer(CamelCaseSerializer):
    code = serializers.CharField(max_length=128)
    code_verifier = serializers.RegexField(r"^[A-Za-z0-9._~-]{43,128}$")


class SessionSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    user = MeSerializer()


class PushTokenSerializer(CamelCaseSerializer):
    push_token = serializers.CharField(max_length=255)
