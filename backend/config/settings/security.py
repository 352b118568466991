"""Secrets, transport security and sign-in."""

from datetime import timedelta
from urllib.parse import urlsplit

from csp.constants import NONE, SELF
from django.core.exceptions import ImproperlyConfigured

from config.settings.core import PUBLIC_BASE_URL
from config.settings.environment import env, get_required_variable

SECRET_KEY = get_required_variable("SECRET_KEY")
SECRET_KEY_FALLBACKS = env.list("SECRET_KEY_FALLBACKS", default=[])
# django-fernet-encrypted-fields derives its keys from SECRET_KEY, its fallbacks and this salt.
SALT_KEY = get_required_variable("FIELD_ENCRYPTION_SALT")

PERMIT_SIGNING_KEYS = env.parse_value(get_required_variable("PERMIT_SIGNING_KEYS"), dict)
PERMIT_SIGNING_KEY_ID = get_required_variable("PERMIT_SIGNING_KEY_ID")
PERMIT_RETIRED_PUBLIC_KEYS = env.dict("PERMIT_RETIRED_PUBLIC_KEYS", default={})
if PERMIT_SIGNING_KEY_ID not in PERMIT_SIGNING_KEYS:
    raise ImproperlyConfigured(f"PERMIT_SIGNING_KEY_ID {PERMIT_SIGNING_KEY_ID!r} is not a key of PERMIT_SIGNING_KEYS")

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_BASE_URL).hostname])
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
SESSION_COOKIE_AGE = int(timedelta(hours=12).total_seconds())
CSRF_COOKIE_SECURE = True
CSRF_FAILURE_VIEW = "common.views.render_csrf_failure"

AUTH_REDIRECT_URIS = env.list("AUTH_REDIRECT_URIS", default=["tsela://auth"])
PAYMENT_RETURN_URLS = env.list("PAYMENT_RETURN_URLS", default=["tsela://payment"])

CONTENT_SECURITY_POLICY = {
    "DIRECTIVES": {
        "default-src": [SELF],
        "img-src": [SELF, "data:"],
        "object-src": [NONE],
        "base-uri": [NONE],
        "frame-ancestors": [NONE],
        # Browsers apply form-action to the redirect that follows the sign-in form.
        "form-action": [SELF, *sorted({f"{urlsplit(uri).scheme}:" for uri in AUTH_REDIRECT_URIS})],
    }
}

AUTH_USER_MODEL = "accounts.User"
AUTHENTICATION_BACKENDS = ["axes.backends.AxesStandaloneBackend", "accounts.backends.VerifiedEmailBackend"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator", "OPTIONS": {"min_length": 10}},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
PASSWORD_RESET_TIMEOUT = int(timedelta(hours=24).total_seconds())

# The lockout applies to the pair: one address alone would lock out everyone behind a mobile carrier.
AXES_LOCKOUT_PARAMETERS = [["username", "ip_address"]]
AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=15)
AXES_RESET_ON_SUCCESS = True
AXES_RESET_COOL_OFF_ON_FAILURE_DURING_LOCKOUT = False
AXES_USERNAME_FORM_FIELD = "username"
AXES_USERNAME_CALLABLE = "accounts.lockout.get_attempted_email"
AXES_LOCKOUT_CALLABLE = "accounts.lockout.render_lockout"
AXES_CLIENT_IP_CALLABLE = "common.throttling.get_client_ip"
