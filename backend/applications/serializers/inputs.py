"""Request bodies and query parameters of the application routes."""

from rest_framework import serializers

from applications.models import DRAFT_STEP_COUNT, Status
from applications.serializers.fields import build_text_field
from catalog.models import PermitType
from common.serializers import CamelCaseSerializer, build_client_id_field

MAX_AGE_DAYS = 3650


class ApplicationQuerySerializer(CamelCaseSerializer):
    scope = serializers.ChoiceField(("current", "past"), required=False, help_text="`current` is draft or open.")
    status = serializers.ChoiceField(Status.choices, required=False)
    min_age_days = serializers.IntegerField(
        required=False, min_value=0, max_value=MAX_AGE_DAYS, help_text="Days since submission."
    )
    search = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=120,
        help_text="Part of the business name, registration or permit number of a submitted application.",
    )


class DraftFieldsSerializer(CamelCaseSerializer):
    permit_type = serializers.ChoiceField(
        PermitType.choices, required=False, error_messages={"invalid_choice": "Choose a permit type."}
    )
    country = serializers.CharField(source="country_id", required=False, max_length=2)
    vehicle_id = serializers.UUIDField(required=False)
    entry_post = serializers.CharField(source="entry_post_id", required=False, max_length=60)
    exit_post = serializers.CharField(source="exit_post_id", required=False, max_length=60)
    start_date = serializers.DateField(required=False)
    draft_step = serializers.IntegerField(required=False, min_value=1, max_value=DRAFT_STEP_COUNT)


class NewDraftSerializer(DraftFieldsSerializer):
    id = build_client_id_field()


class ApplyAgainSerializer(CamelCaseSerializer):
    id = build_client_id_field()


class DecisionSerializer(CamelCaseSerializer):
    expected_version = serializers.IntegerField(min_value=1, help_text="The `version` that the reviewer saw.")


class RejectionSerializer(DecisionSerializer):
    reason = build_text_field("Enter the reason for rejecting this application.")


class InformationRequestSerializer(DecisionSerializer):
    text = build_text_field("Say what the operator needs to provide.")


class RevocationSerializer(CamelCaseSerializer):
    reason = build_text_field("Enter the reason for revoking this permit.")
