from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsOperator, get_request_user
from applications.file_inspection import MAX_FILE_SIZE_BYTES
from applications.models import Application, Document
from applications.selectors import build_document_row
from applications.serializers.documents import LinkedDocumentSerializer, NewUploadSerializer, PendingUploadSerializer
from applications.services.documents import confirm_document_upload, remove_document, start_upload
from applications.views.access import OperatorWriteView, check_application_is_visible
from common.api import validate_input
from common.storage import create_download_link, create_upload_link


def get_visible_document(request: Request, document_id: UUID) -> Document:
    applications = Application.objects.filter_visible_to(get_request_user(request))
    documents = Document.objects.filter(application__in=applications).select_related("application")
    return get_object_or_404(documents, pk=document_id)


def build_document_response(document: Document) -> Response:
    row = {**build_document_row(document), "url": create_download_link(document.file_key)}
    return Response(LinkedDocumentSerializer(row).data)


class UploadView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=NewUploadSerializer, responses={201: PendingUploadSerializer})
    def post(self, request: Request) -> Response:
        """Issue a signed upload link. The file is attached only when the upload is confirmed."""
        values = validate_input(NewUploadSerializer, request.data)
        check_application_is_visible(request, values["application_id"])
        upload = start_upload(values["application_id"], values["kind"])
        row = {"id": upload.pk, "upload": create_upload_link(upload.file_key, MAX_FILE_SIZE_BYTES)}
        return Response(PendingUploadSerializer(row).data, status.HTTP_201_CREATED)


class ConfirmUploadView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=None, responses=LinkedDocumentSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Check the uploaded bytes and attach the document.

        A refused file is a 400 with the code `file_type`, `file_too_large`, `file_damaged`, `image_too_large` or
        `pdf_password`.
        """
        return build_document_response(confirm_document_upload(get_request_user(request), pk))


class DocumentDetailView(OperatorWriteView):
    @extend_schema(responses=LinkedDocumentSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        return build_document_response(get_visible_document(request, pk))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Remove a document. One that a reviewer has seen is kept as superseded."""
        remove_document(get_visible_document(request, pk))
        return Response(status=status.HTTP_204_NO_CONTENT)
