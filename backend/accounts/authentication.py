from datetime import timedelta

from django.utils import timezone
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import SESSION_IDLE_TIMEOUTS, SessionToken, User, hash_secret

# The expiry slides in steps of this size, so that most requests write nothing.
EXPIRY_UPDATE_INTERVAL = timedelta(minutes=5)
# Every request runs this query, so it reads only the columns that requests use.
SESSION_QUERY = SessionToken.objects.select_related("user").only(
    "expires_at", "user__email", "user__role", "user__is_active"
)


def find_session(token: str) -> SessionToken | None:
    """Return the valid session of the bearer `token`, with its user."""
    try:
        session = SESSION_QUERY.get(key=hash_secret(token))
    except SessionToken.DoesNotExist:
        return None
    return session if session.user.is_active and session.expires_at > timezone.now() else None


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, SessionToken]:
        session = find_session(key)
        if session is None:
            raise AuthenticationFailed("Your session has ended. Sign in again.")
        expires_at = timezone.now() + SESSION_IDLE_TIMEOUTS[session.user.role]
        if abs(expires_at - session.expires_at) > EXPIRY_UPDATE_INTERVAL:
            SessionToken.objects.filter(key=session.key).update(expires_at=expires_at)
        return session.user, session
