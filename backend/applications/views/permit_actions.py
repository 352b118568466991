"""Permit routes that also change applications."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsOperator, IsReviewer, get_request_user
from applications.serializers.applications import ApplicationDetailSerializer
from applications.serializers.inputs import RevocationSerializer
from applications.services.renewals import renew_permit
from applications.services.revocation import revoke_permit_and_renewals, surrender_permit
from applications.views.applications import build_detail_response
from common.api import validate_input
from permits.selectors import get_permit_row
from permits.serializers import PermitSerializer


class RenewPermitView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=None, responses=ApplicationDetailSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Start a pre-filled renewal draft, or return the renewal that is already in progress."""
        owner = get_request_user(request)
        renewal = renew_permit(get_object_or_404(owner.permits, pk=pk).pk)
        return build_detail_response(renewal.pk, owner)


class RevokePermitView(APIView):
    permission_classes = (IsReviewer,)

    @extend_schema(request=RevocationSerializer, responses=PermitSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Revoke the permit. An approved renewal is revoked with it, and an open one is cancelled."""
        reason = validate_input(RevocationSerializer, request.data)["reason"]
        revoke_permit_and_renewals(pk, actor=get_request_user(request), reason=reason)
        return Response(PermitSerializer(get_permit_row(pk)).data)


class SurrenderPermitView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=None, responses=PermitSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Give up one's own permit, which has the same effect as revoking it."""
        owner = get_request_user(request)
        surrender_permit(get_object_or_404(owner.permits, pk=pk).pk, owner)
        return Response(PermitSerializer(get_permit_row(pk)).data)
