from typing import Any

from rest_framework import serializers

from applications.models import MAX_TEXT_LENGTH
from common.serializers import build_required_messages


class BlankAsNullField(serializers.CharField):
    """Outputs null for a column that stores an absent value as the empty string."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_null=True, **kwargs)

    def to_representation(self, value: str) -> Any:
        return value or None


class BlankAsNullChoiceField(serializers.ChoiceField):
    def to_representation(self, value: str) -> Any:
        return value or None


def build_text_field(required_message: str) -> serializers.CharField:
    return serializers.CharField(
        max_length=MAX_TEXT_LENGTH,
        error_messages={
            **build_required_messages(required_message),
            "max_length": f"Keep it to {MAX_TEXT_LENGTH:,} characters or fewer.",
        },
    )
