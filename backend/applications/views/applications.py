from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from accounts.permissions import IsOperator, get_request_user
from applications.selectors import get_application_detail, get_application_rows
from applications.serializers.applications import ApplicationDetailSerializer, ApplicationSummarySerializer
from applications.serializers.inputs import (
    ApplicationQuerySerializer,
    ApplyAgainSerializer,
    DraftFieldsSerializer,
    NewDraftSerializer,
)
from applications.services.document_reuse import reuse_documents
from applications.services.drafts import create_draft, delete_draft, update_application
from applications.services.renewals import apply_again
from applications.services.submission import resubmit_application, submit_application
from applications.views.access import OperatorWriteView, check_application_is_visible, get_visible_application
from common.api import validate_input


def build_detail_response(application_id: UUID, user: User, status_code: int = status.HTTP_200_OK) -> Response:
    return Response(ApplicationDetailSerializer(get_application_detail(application_id, user)).data, status_code)


class ApplicationListView(OperatorWriteView):
    @extend_schema(parameters=[ApplicationQuerySerializer], responses=ApplicationSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        """An operator's own applications, newest first, or every submitted application for a reviewer.

        A reviewer's list is oldest first when `status` is an open status, and otherwise newest first.
        """
        query = validate_input(ApplicationQuerySerializer, request.query_params)
        rows = self.paginate_queryset(get_application_rows(get_request_user(request), **query))
        return self.get_paginated_response(ApplicationSummarySerializer(rows, many=True).data)

    @extend_schema(request=NewDraftSerializer, responses={201: ApplicationDetailSerializer})
    def post(self, request: Request) -> Response:
        """Start a draft."""
        owner = get_request_user(request)
        fields = validate_input(NewDraftSerializer, request.data)
        draft_id = fields.pop("id", None)
        draft = create_draft(owner, fields, draft_id)
        return build_detail_response(draft.pk, owner, status.HTTP_201_CREATED)


class ApplicationDetailView(OperatorWriteView):
    @extend_schema(responses=ApplicationDetailSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        return build_detail_response(pk, get_request_user(request))

    @extend_schema(request=DraftFieldsSerializer, responses=ApplicationDetailSerializer)
    def patch(self, request: Request, pk: UUID) -> Response:
        """Edit a draft, or the route and start date while information is requested."""
        check_application_is_visible(request, pk)
        update_application(pk, validate_input(DraftFieldsSerializer, request.data))
        return build_detail_response(pk, get_request_user(request))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Delete a draft."""
        check_application_is_visible(request, pk)
        delete_draft(pk)
        return Response(status=status.HTTP_204_NO_CONTENT)


class SubmitView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=None, responses=ApplicationDetailSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Submit a draft for payment. A duplicate is refused with `duplicate_application`."""
        check_application_is_visible(request, pk)
        submit_application(pk)
        return build_detail_response(pk, get_request_user(request))


class ResubmitView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=None, responses=ApplicationDetailSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Return the application to review after a request for information."""
        check_application_is_visible(request, pk)
        resubmit_application(pk)
        return build_detail_response(pk, get_request_user(request))


class ReuseDocumentsView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=None, responses=ApplicationDetailSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Attach all of a draft's `reusableDocuments`."""
        check_application_is_visible(request, pk)
        reuse_documents(pk)
        return build_detail_response(pk, get_request_user(request))


class ApplyAgainView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=ApplyAgainSerializer, responses=ApplicationDetailSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Start a pre-filled draft from a rejected or cancelled application, or one whose permit has ended."""
        source = get_visible_application(request, pk)
        draft = apply_again(source, validate_input(ApplyAgainSerializer, request.data).get("id"))
        return build_detail_response(draft.pk, get_request_user(request))
