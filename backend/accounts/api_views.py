from typing import Any, cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import SessionToken
from accounts.permissions import IsOperator, get_request_user
from accounts.serializers import (
    CodeExchangeSerializer,
    MeSerializer,
    ProfileSerializer,
    PushTokenSerializer,
    SessionSerializer,
)
from accounts.services import save_profile
from accounts.sessions import create_session, end_sessions, redeem_authorization_code
from common.api import validate_input


class SessionView(APIView):
    def initialize_request(self, request: Any, *args: Any, **kwargs: Any) -> Request:
        if request.method == "POST":
            # Sign-in takes no token, and must not fail on an expired one that the app still sends.
            self.authentication_classes = []
            self.permission_classes = [AllowAny]
        return super().initialize_request(request, *args, **kwargs)

    @extend_schema(request=CodeExchangeSerializer, responses={201: SessionSerializer}, auth=[])
    def post(self, request: Request) -> Response:
        """Exchange a sign-in code for this device's bearer token."""
        values = validate_input(CodeExchangeSerializer, request.data)
        user = redeem_authorization_code(**values)
        return Response(SessionSerializer({"token": create_session(user), "user": user}).data, status.HTTP_201_CREATED)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Sign this device out."""
        end_sessions(SessionToken.objects.filter(key=cast(SessionToken, request.auth).key))
        return Response(status=status.HTTP_204_NO_CONTENT)


class MeView(APIView):
    @extend_schema(responses=MeSerializer)
    def get(self, request: Request) -> Response:
        return Response(MeSerializer(request.user).data)


class PushTokenView(APIView):
    @extend_schema(request=PushTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        """Store the installation id with this device's session."""
        values = validate_input(PushTokenSerializer, request.data)
        SessionToken.objects.filter(key=cast(SessionToken, request.auth).key).update(**values)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileView(APIView):
    permission_classes = [IsOperator]

    @extend_schema(request=ProfileSerializer, responses=ProfileSerializer)
    def put(self, request: Request) -> Response:
        values = validate_input(ProfileSerializer, request.data)
        profile = save_profile(get_request_user(request), values)
        return Response(ProfileSerializer(profile).data)
