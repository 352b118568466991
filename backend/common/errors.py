"""The API's error format: `{code, message, fieldErrors}`."""

from typing import Any

from django.core.exceptions import PermissionDenied
from django.core.exceptions import ValidationError as DjangoValidationError
from django.http import Http404
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

NOT_FOUND_MESSAGE = "We could not find that. It may have been removed."
RATE_LIMIT_MESSAGE = "Too many requests. Wait a moment, then try again."
INVALID_FIELDS_MESSAGE = "Some details need to be corrected."


class ConflictError(exceptions.APIException):
    """The request is refused in the record's present state."""

    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"


class ServiceUnavailableError(exceptions.APIException):
    """A service that the request depends on is unreachable."""

    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"


def build_id_conflict() -> ConflictError:
    """The error for a client-chosen id that already identifies another record."""
    return ConflictError("This could not be saved. Go back and start again.", code="id_conflict")


def build_error_body(code: str, message: str, field_errors: dict[str, list[str]] | None = None) -> dict[str, Any]:
    return {"code": code, "message": message, "fieldErrors": field_errors or {}}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, DjangoValidationError):
        exception = exceptions.ValidationError(as_serializer_error(exception))
    elif isinstance(exception, Http404):
        exception = exceptions.NotFound(NOT_FOUND_MESSAGE)
    elif isinstance(exception, PermissionDenied):
        exception = exceptions.PermissionDenied()

    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, exceptions.APIException):
        response.data = _describe_exception(exception)
    return response


def _describe_exception(exception: exceptions.APIException) -> dict[str, Any]:
    if isinstance(exception, exceptions.ValidationError):
        field_errors = {name: _flatten_messages(detail) for name, detail in as_serializer_error(exception).items()}
        general_errors = field_errors.pop(api_settings.NON_FIELD_ERRORS_KEY, [])
        return build_error_body("invalid", " ".join(general_errors) or INVALID_FIELDS_MESSAGE, field_errors)
    if isinstance(exception, exceptions.Throttled):
        return build_error_body("rate_limited", RATE_LIMIT_MESSAGE)
    return build_error_body(str(exception.get_codes()), str(exception.detail))


def _flatten_messages(detail: Any) -> list[str]:
    if isinstance(detail, dict):
        detail = list(detail.values())
    if isinstance(detail, list):
        return [message for item in detail for message in _flatten_messages(item)]
    return [str(detail)]
