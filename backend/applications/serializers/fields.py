from typing import Any

from rest_framework import serializers

from applications.models import MAX_TEXT_LENGTH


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
            **dict.fromkeys(("required", "blank", "null"), required_message),
            "max_length": f"Keep it to {MAX_TEXT_LENGTH:,} characters or fewer.",
        },
    )


def build_client_id_field() -> serializers.UUIDField:
    return serializers.UUIDField(required=False, help_text="Chosen by the client, to make a retry safe.")
