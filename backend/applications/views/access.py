from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.http import Http404
from django.shortcuts import get_object_or_404
from rest_framework.generics import GenericAPIView
from rest_framework.permissions import SAFE_METHODS, IsAuthenticated
from rest_framework.request import Request

from accounts.permissions import IsOperator, get_request_user
from applications.models import Application


class OperatorWriteView(GenericAPIView):
    """Both roles can read. Only an operator can write."""

    def get_permissions(self) -> Sequence[Any]:
        return [IsAuthenticated() if self.request.method in SAFE_METHODS else IsOperator()]


def get_visible_application(request: Request, application_id: UUID) -> Application:
    return get_object_or_404(Application.objects.filter_visible_to(get_request_user(request)), pk=application_id)


def check_application_is_visible(request: Request, application_id: UUID) -> None:
    """Raise Http404 as get_visible_application does, for a service that reads the row itself, under its lock."""
    if not Application.objects.filter_visible_to(get_request_user(request)).filter(pk=application_id).exists():
        raise Http404
