"""Output serializers for dictionaries, such as `.values()` rows, that have a key for each field's source.

They give the same output as a standard serializer, but faster: the fields are built once for the class, and values are
read by key. The fields therefore have no `context`, and a source cannot be dotted.
"""

from collections.abc import Callable
from functools import cache
from typing import Any

from common.serializers import CamelCaseSerializer


class RowSerializer(CamelCaseSerializer):
    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        output = {}
        for name, source, convert_value in list_field_converters(type(self)):
            value = instance if source == "*" else instance[source]
            output[name] = None if value is None else convert_value(value)
        return output


@cache
def list_field_converters(serializer_class: type[RowSerializer]) -> list[tuple[str, Any, Callable[[Any], Any]]]:
    return [(name, field.source, field.to_representation) for name, field in serializer_class().fields.items()]
