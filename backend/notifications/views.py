from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import get_request_user
from common.api import validate_input
from notifications import services
from notifications.serializers import (
    MarkReadSerializer,
    NotificationFilterSerializer,
    NotificationPrefSerializer,
    NotificationSerializer,
    UnreadCountSerializer,
)


@extend_schema_view(get=extend_schema(parameters=[NotificationFilterSerializer]))
class NotificationListView(ListAPIView):
    """The inbox, newest first."""

    serializer_class = NotificationSerializer

    def get_queryset(self) -> QuerySet:
        filters = validate_input(NotificationFilterSerializer, self.request.query_params)
        notifications = get_request_user(self.request).notifications.defer("email_body")
        return notifications.filter(read_at=None) if filters["unread"] else notifications


class UnreadCountView(APIView):
    @extend_schema(responses=UnreadCountSerializer)
    def get(self, request: Request) -> Response:
        return _build_unread_count_response(request)


class MarkReadView(APIView):
    @extend_schema(request=MarkReadSerializer, responses=UnreadCountSerializer)
    def post(self, request: Request) -> Response:
        """Mark the listed notifications as read, or all of them if `notificationIds` is absent."""
        values = validate_input(MarkReadSerializer, request.data)
        services.mark_notifications_read(get_request_user(request), values.get("notification_ids"))
        return _build_unread_count_response(request)


class NotificationPrefView(APIView):
    @extend_schema(responses=NotificationPrefSerializer)
    def get(self, request: Request) -> Response:
        return Response(NotificationPrefSerializer(services.get_prefs(get_request_user(request))).data)

    @extend_schema(request=NotificationPrefSerializer, responses=NotificationPrefSerializer)
    def put(self, request: Request) -> Response:
        values = validate_input(NotificationPrefSerializer, request.data)
        prefs = services.save_prefs(get_request_user(request), values)
        return Response(NotificationPrefSerializer(prefs).data)


def _build_unread_count_response(request: Request) -> Response:
    unread_count = services.count_unread_notifications(get_request_user(request))
    return Response(UnreadCountSerializer({"unread_count": unread_count}).data)
