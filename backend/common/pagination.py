from typing import Any
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import DataError
from django.db.models import QuerySet
from rest_framework import pagination
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.request import Request
from rest_framework.response import Response


class CursorPagination(pagination.CursorPagination):
    """Returns `{results, next}`, where `next` is the `cursor` parameter of the following page, or null.

    Pages follow the queryset's `order_by()`, or `ordering` if it has none. `.values()` rows must include the first
    ordering field, and that field must be non-null and nearly unique.
    """

    page_size = 50
    ordering = ("-created_at", "-id")

    def get_ordering(self, request: Request, queryset: QuerySet, view: Any) -> tuple[Any, ...]:
        return tuple(queryset.query.order_by) or super().get_ordering(request, queryset, view)

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any] | None:
        try:
            return super().paginate_queryset(queryset, request, view)
        except (NotFound, DjangoValidationError, DataError, ValueError, OverflowError) as error:
            if self.cursor_query_param not in request.query_params:
                raise
            raise ValidationError({"cursor": ["This list has changed. Load it again."]}) from error

    def get_next_cursor(self) -> str | None:
        next_url = self.get_next_link()
        return parse_qs(urlsplit(next_url).query)[self.cursor_query_param][0] if next_url else None

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.get_next_cursor()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }
