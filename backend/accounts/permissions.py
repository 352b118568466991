from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.models import User


class IsOperator(BasePermission):
    message = "Only an operator can do this."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, User) and request.user.is_operator


class IsReviewer(BasePermission):
    message = "Only a reviewer can do this."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, User) and request.user.is_reviewer


def get_request_user(request: Request) -> User:
    """Return `request.user`, typed as a User, in a view that requires authentication."""
    if not isinstance(request.user, User):
        raise TypeError(f"request.user must be a User, got {type(request.user).__name__}")
    return request.user
