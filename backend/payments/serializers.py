from django.conf import settings
from rest_framework import serializers

from common.serializers import CamelCaseSerializer
from payments.models import MAX_URL_LENGTH


class PaySerializer(CamelCaseSerializer):
    return_url = serializers.CharField(max_length=MAX_URL_LENGTH, help_text="Must be in the server's allowlist.")

    def validate_return_url(self, return_url: str) -> str:
        if return_url not in settings.PAYMENT_RETURN_URLS:
            raise serializers.ValidationError("This version of the app cannot take payments. Update it and try again.")
        return return_url


class PaymentPageSerializer(CamelCaseSerializer):
    payment_url = serializers.URLField()


class PaymentReturnSerializer(serializers.Serializer):
    reference = serializers.UUIDField()
