from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import get_request_user
from applications.serializers.messages import MessageSerializer, NewMessageSerializer, ThreadSerializer
from applications.services.messages import mark_messages_read, send_message
from applications.views.access import get_visible_application
from common.api import validate_input


class MessageListView(GenericAPIView):
    @extend_schema(parameters=[ThreadSerializer], responses=MessageSerializer(many=True))
    def get(self, request: Request) -> Response:
        """An application's messages, newest first."""
        query = validate_input(ThreadSerializer, request.query_params)
        application = get_visible_application(request, query["application_id"])
        messages = self.paginate_queryset(application.messages.select_related("sender").order_by("-sent_at", "-id"))
        return self.get_paginated_response(MessageSerializer(messages, many=True).data)

    @extend_schema(request=NewMessageSerializer, responses={201: MessageSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(NewMessageSerializer, request.data)
        application = get_visible_application(request, values["application_id"])
        message = send_message(
            application.pk, sender=get_request_user(request), body=values["body"], message_id=values.get("id")
        )
        return Response(MessageSerializer(message).data, status.HTTP_201_CREATED)


class MarkMessagesReadView(APIView):
    @extend_schema(request=ThreadSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        values = validate_input(ThreadSerializer, request.data)
        mark_messages_read(get_visible_application(request, values["application_id"]), get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
