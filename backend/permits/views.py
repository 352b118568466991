from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsOperator, get_request_user
from common.api import validate_input
from permits.models import Permit, build_visibility_filter
from permits.pdf import render_permit_pdf
from permits.selectors import get_permit_rows
from permits.serializers import PermitListQuerySerializer, PermitSerializer


@extend_schema_view(get=extend_schema(parameters=[PermitListQuerySerializer]))
class PermitListView(ListAPIView):
    """The operator's permits, newest first."""

    permission_classes = [IsOperator]
    serializer_class = PermitSerializer

    def get_queryset(self) -> QuerySet[Permit, Any]:
        query = validate_input(PermitListQuerySerializer, self.request.query_params)
        rows = get_permit_rows(get_request_user(self.request)).order_by("-issued_at", "-id")
        match query.get("scope"):
            case "current":
                return rows.filter(valid_to__gte=timezone.localdate())
            case "past":
                return rows.filter(valid_to__lt=timezone.localdate())
        return rows


class PermitDetailView(APIView):
    @extend_schema(responses=PermitSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        row = get_object_or_404(get_permit_rows(get_request_user(request)), pk=pk)
        return Response(PermitSerializer(row).data)


class PermitPdfView(APIView):
    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        """Accept `Accept: application/pdf`, which no renderer declares. Errors remain JSON."""
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(responses={(200, "application/pdf"): OpenApiTypes.BINARY})
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        """The permit's details and QR code on one A4 page."""
        permit = get_object_or_404(Permit, build_visibility_filter(get_request_user(request)), pk=pk)
        disposition = content_disposition_header(as_attachment=True, filename=f"{permit.number}.pdf")
        headers = {"Content-Disposition": disposition}
        return HttpResponse(render_permit_pdf(permit), content_type="application/pdf", headers=headers)
