from typing import Any

from drf_spectacular.openapi import AutoSchema

from common.serializers import ErrorSerializer

ERROR_DESCRIPTIONS = {
    "400": "Invalid input",
    "401": "No valid token",
    "403": "Wrong role",
    "404": "Absent, or another operator's",
    "429": "Rate limit reached",
}
WRITE_ERROR_DESCRIPTIONS = {
    "409": "Refused in the record's present state",
    "413": "Body too large",
    "415": "Body is not JSON",
    "503": "The payment gateway or the file storage is unreachable",
}


class ErrorDocumentingSchema(AutoSchema):
    """Adds the shared error responses to every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        content = {"application/json": {"schema": self.resolve_serializer(ErrorSerializer(), "response").ref}}
        descriptions = ERROR_DESCRIPTIONS if self.method == "GET" else ERROR_DESCRIPTIONS | WRITE_ERROR_DESCRIPTIONS
        for status_code, description in sorted(descriptions.items()):
            operation["responses"].setdefault(status_code, {"content": content, "description": description})
        return operation
