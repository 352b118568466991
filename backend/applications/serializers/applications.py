from django.utils.timezone import get_default_timezone
from rest_framework import serializers

from applications.models import Kind, Status
from applications.serializers.documents import DocumentSerializer, ReusableDocumentSerializer
from applications.serializers.fields import BlankAsNullChoiceField, BlankAsNullField
from catalog.models import DocumentKind, PermitType
from common.row_serializers import RowSerializer
from common.serializers import CamelCaseSerializer
from permits.serializers import PermitSerializer
from vehicles.models import VehicleType


class ApplicationSummarySerializer(RowSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(Kind.choices)
    status = serializers.ChoiceField(Status.choices)
    permit_type = BlankAsNullChoiceField(PermitType.choices, allow_null=True)
    country = serializers.CharField(source="country_id", allow_null=True)
    country_name = serializers.CharField(allow_null=True)
    registration = BlankAsNullField(source="current_registration")
    business_name = BlankAsNullField()
    draft_step = serializers.IntegerField()
    # Naming the time zone saves a thread-local lookup for each value of a page.
    submitted_at = serializers.DateTimeField(allow_null=True, default_timezone=get_default_timezone())
    updated_at = serializers.DateTimeField(default_timezone=get_default_timezone())
    permit_id = serializers.UUIDField(allow_null=True)
    has_unread_messages = serializers.BooleanField()
    renewed_permit_valid_to = serializers.DateField(allow_null=True)


class ApplicationVehicleSerializer(RowSerializer):
    registration = serializers.CharField()
    vin = serializers.CharField()
    make = serializers.CharField()
    type = serializers.ChoiceField(VehicleType.choices)
    gvm_kg = serializers.IntegerField()
    seats = serializers.IntegerField()


class ApplicationEventSerializer(RowSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(Status.choices, help_text="The status after the change.")
    note = BlankAsNullField()
    created_at = serializers.DateTimeField()


class ApplicationPaymentSerializer(RowSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(("pending", "paid", "failed"))
    amount_cents = serializers.IntegerField()
    gateway_ref = BlankAsNullField()
    updated_at = serializers.DateTimeField()


class ValidityPeriodSerializer(CamelCaseSerializer):
    valid_from = serializers.DateField()
    valid_to = serializers.DateField()


class ApplicantSerializer(CamelCaseSerializer):
    legal_name = serializers.CharField()
    id_number = serializers.CharField()
    phone = serializers.CharField()
    email = serializers.CharField(source="user.email")
    business_name = serializers.CharField()
    reg_number = serializers.CharField()
    tax_number = serializers.CharField(allow_null=True)


class VinConflictSerializer(CamelCaseSerializer):
    business_name = serializers.CharField()
    registration = serializers.CharField()
    record_type = serializers.ChoiceField(("permit", "application"))


class ApplicationDetailSerializer(ApplicationSummarySerializer):
    version = serializers.IntegerField()
    vehicle_id = serializers.UUIDField(allow_null=True)
    vehicle = ApplicationVehicleSerializer(allow_null=True)
    entry_post = serializers.CharField(source="entry_post_id", allow_null=True)
    exit_post = serializers.CharField(source="exit_post_id", allow_null=True)
    entry_post_name = serializers.CharField(allow_null=True)
    exit_post_name = serializers.CharField(allow_null=True)
    start_date = serializers.DateField(allow_null=True)
    fee_cents = serializers.IntegerField(allow_null=True)
    currency = serializers.CharField()
    decided_at = serializers.DateTimeField(allow_null=True)
    decision_reason = BlankAsNullField()
    info_request = BlankAsNullField(help_text="The latest request for information.")
    renews_permit_id = serializers.UUIDField(allow_null=True)
    required_document_kinds = serializers.ListField(child=serializers.ChoiceField(DocumentKind.choices))
    events = ApplicationEventSerializer(many=True, help_text="Oldest first.")
    documents = DocumentSerializer(many=True)
    reusable_documents = ReusableDocumentSerializer(many=True)
    payments = ApplicationPaymentSerializer(many=True, help_text="Newest first.")
    permit = PermitSerializer(allow_null=True)
    proposed_validity = ValidityPeriodSerializer(allow_null=True, help_text="Set while under review.")
    applicant = ApplicantSerializer(allow_null=True, help_text="For a reviewer only.")
    vin_conflicts = VinConflictSerializer(many=True, help_text="For a reviewer only.")


class QueueCountsSerializer(CamelCaseSerializer):
    under_review = serializers.IntegerField()
    info_requested = serializers.IntegerField()
