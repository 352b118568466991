"""Fields are declared in snake_case and appear in JSON, errors and the schema in camelCase.

`validated_data`, `validate_<name>` and `get_<name>` keep the snake_case name. The base classes have no docstring,
because every schema in openapi.yaml would inherit it as its description.
"""

from functools import cache
from typing import Any

from rest_framework import serializers


@cache
def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if json_name != name:
                self._bind_to_python_name(field, name, json_name)
            fields[json_name] = field
        return fields

    def _bind_to_python_name(self, field: Any, name: str, json_name: str) -> None:
        field.source = field.source or name
        if isinstance(field, serializers.SerializerMethodField):
            field.method_name = field.method_name or f"get_{name}"
        if validator := getattr(self, f"validate_{name}", None):
            setattr(self, f"validate_{json_name}", validator)


class CamelCaseModelSerializer(CamelCaseSerializer, serializers.ModelSerializer):
    pass


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))


def build_required_messages(message: str) -> dict[str, Any]:
    """Return `error_messages` that give `message` for every form of a missing value."""
    return dict.fromkeys(("required", "blank", "null", "invalid_choice"), message)


def build_client_id_field() -> serializers.UUIDField:
    return serializers.UUIDField(required=False, help_text="Chosen by the client, to make a retry safe.")
