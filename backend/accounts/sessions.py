"""The PKCE code exchange and per-device session tokens."""

import base64
import hashlib
import secrets
from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.models import SESSION_IDLE_TIMEOUTS, AuthorizationCode, SessionToken, User, hash_secret
from common.channel_groups import send_to_groups_on_commit

AUTHORIZATION_CODE_LIFETIME = timedelta(seconds=60)


def calculate_code_challenge(code_verifier: str) -> str:
    return base64.urlsafe_b64encode(hashlib.sha256(code_verifier.encode()).digest()).rstrip(b"=").decode()


def issue_authorization_code(user: User, code_challenge: str) -> str:
    code = secrets.token_urlsafe(32)
    AuthorizationCode.objects.create(
        code_hash=hash_secret(code),
        user=user,
        code_challenge=code_challenge,
        expires_at=timezone.now() + AUTHORIZATION_CODE_LIFETIME,
    )
    return code


def redeem_authorization_code(code: str, code_verifier: str) -> User:
    """Return the code's user. Any attempt consumes the code, whether or not `code_verifier` matches."""
    codes = AuthorizationCode.objects.filter(code_hash=hash_secret(code))
    authorization_code = codes.select_related("user").first()
    # Of several concurrent attempts, only one deletes the row.
    deleted_count, _ = codes.delete()
    if (
        authorization_code is None
        or deleted_count == 0
        or authorization_code.expires_at <= timezone.now()
        or not authorization_code.user.is_active
        or not secrets.compare_digest(authorization_code.code_challenge, calculate_code_challenge(code_verifier))
    ):
        raise ValidationError("That sign-in has expired. Sign in again.")
    return authorization_code.user


def create_session(user: User) -> str:
    """Return a new bearer token. Only its hash is stored."""
    token = secrets.token_urlsafe(32)
    expires_at = timezone.now() + SESSION_IDLE_TIMEOUTS[user.role]
    SessionToken.objects.create(key=hash_secret(token), user=user, expires_at=expires_at)
    return token


def end_sessions(sessions: QuerySet[SessionToken]) -> None:
    """Delete `sessions` and close their sockets."""
    group_names = [session.group_name for session in sessions]
    sessions.delete()
    send_to_groups_on_commit([(group_name, {"type": "session.ended"}) for group_name in group_names])


def end_all_sessions(user: User) -> None:
    user.authorization_codes.all().delete()
    end_sessions(user.session_tokens.all())
