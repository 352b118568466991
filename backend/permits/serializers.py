from typing import Any

from rest_framework import serializers

from catalog.models import PermitType
from common.row_serializers import RowSerializer
from permits.models import PermitStatus
from permits.signing import build_public_check_url


class PermitSerializer(RowSerializer):
    """A permit, with all that the app displays."""

    id = serializers.UUIDField()
    number = serializers.CharField()
    status = serializers.ChoiceField(PermitStatus.choices)
    permit_type = serializers.ChoiceField(PermitType.choices)
    country = serializers.CharField(source="country_code")
    country_name = serializers.CharField()
    business_name = serializers.CharField()
    vehicle_id = serializers.UUIDField()
    registration = serializers.CharField()
    entry_post_name = serializers.CharField()
    exit_post_name = serializers.CharField()
    valid_from = serializers.DateField()
    valid_to = serializers.DateField()
    revoked_at = serializers.DateTimeField(allow_null=True)
    revocation_reason = serializers.SerializerMethodField()
    public_check_url = serializers.SerializerMethodField(help_text="The content of the QR code.")
    application_id = serializers.UUIDField(allow_null=True)
    renewal_application_id = serializers.UUIDField(allow_null=True, help_text="The draft or open renewal.")
    is_renewed = serializers.BooleanField(help_text="An approved renewal exists, and its permit is not revoked.")

    def get_revocation_reason(self, row: dict[str, Any]) -> str | None:
        return row["revocation_reason"] or None

    def get_public_check_url(self, row: dict[str, Any]) -> str:
        return build_public_check_url(row["verify_code"], row["signed_fragment"])


class PermitListQuerySerializer(serializers.Serializer):
    scope = serializers.ChoiceField(
        ["current", "past"], required=False, help_text="current: validTo is today or later. past: the rest."
    )
