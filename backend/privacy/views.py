from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsOperator, get_request_user
from common.serializers import CamelCaseSerializer
from privacy.services import request_deletion


class DeletionReceiptSerializer(CamelCaseSerializer):
    deletion_requested_at = serializers.DateTimeField()


class DeletionRequestView(APIView):
    permission_classes = [IsOperator]

    @extend_schema(request=None, responses=DeletionReceiptSerializer)
    def post(self, request: Request) -> Response:
        """Ask staff to clear this account's personal data within 30 days."""
        requested_at = request_deletion(get_request_user(request))
        return Response(DeletionReceiptSerializer({"deletion_requested_at": requested_at}).data)
