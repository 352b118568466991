from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsReviewer, get_request_user
from applications.selectors import count_queue
from applications.serializers.applications import ApplicationDetailSerializer, QueueCountsSerializer
from applications.serializers.inputs import DecisionSerializer, InformationRequestSerializer, RejectionSerializer
from applications.services.review import approve_application, reject_application, request_information
from applications.views.access import check_application_is_visible
from applications.views.applications import build_detail_response
from common.api import validate_input


class QueueCountsView(APIView):
    permission_classes = (IsReviewer,)

    @extend_schema(responses=QueueCountsSerializer)
    def get(self, request: Request) -> Response:
        return Response(QueueCountsSerializer(count_queue()).data)


class ApproveView(APIView):
    permission_classes = (IsReviewer,)

    @extend_schema(request=DecisionSerializer, responses=ApplicationDetailSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Approve and issue the permit. A changed application is refused with `stale_version`."""
        reviewer = get_request_user(request)
        check_application_is_visible(request, pk)
        approve_application(pk, reviewer=reviewer, **validate_input(DecisionSerializer, request.data))
        return build_detail_response(pk, reviewer)


class RejectView(APIView):
    permission_classes = (IsReviewer,)

    @extend_schema(request=RejectionSerializer, responses=ApplicationDetailSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        reviewer = get_request_user(request)
        check_application_is_visible(request, pk)
        reject_application(pk, reviewer=reviewer, **validate_input(RejectionSerializer, request.data))
        return build_detail_response(pk, reviewer)


class RequestInformationView(APIView):
    permission_classes = (IsReviewer,)

    @extend_schema(request=InformationRequestSerializer, responses=ApplicationDetailSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        reviewer = get_request_user(request)
        check_application_is_visible(request, pk)
        values = validate_input(InformationRequestSerializer, request.data)
        request_information(pk, reviewer=reviewer, **values)
        return build_detail_response(pk, reviewer)
