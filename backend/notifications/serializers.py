from rest_framework import serializers

from common.serializers import CamelCaseSerializer
from notifications.models import ALLOWED_LEAD_DAYS, Category, EventType, TargetType

MAX_NOTIFICATION_ID_COUNT = 500


class NotificationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    category = serializers.ChoiceField(Category.choices)
    event_type = serializers.ChoiceField(EventType.choices)
    title = serializers.CharField()
    body = serializers.CharField()
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    read_at = serializers.DateTimeField(allow_null=True)
    should_alert = serializers.BooleanField()


class NotificationFilterSerializer(CamelCaseSerializer):
    unread = serializers.BooleanField(default=False)


class MarkReadSerializer(CamelCaseSerializer):
    notification_ids = serializers.ListField(
        child=serializers.UUIDField(), required=False, max_length=MAX_NOTIFICATION_ID_COUNT
    )


class UnreadCountSerializer(CamelCaseSerializer):
    unread_count = serializers.IntegerField()


class NotificationPrefSerializer(CamelCaseSerializer):
    expiry = serializers.BooleanField()
    required = serializers.BooleanField()  # type: ignore[assignment]
    messages = serializers.BooleanField()
    lead_days = serializers.ListField(child=serializers.ChoiceField(ALLOWED_LEAD_DAYS))

    def validate_lead_days(self, lead_days: list[int]) -> list[int]:
        return sorted(set(lead_days), reverse=True)
