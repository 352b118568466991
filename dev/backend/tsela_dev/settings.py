"""Development settings: the production settings, pointed at the local stand-ins over plain HTTP."""

import base64
import os

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

DEV_HOST = os.environ.get("DEV_HOST", "127.0.0.1")
API_PORT = os.environ.get("API_PORT", "8000")
GATEWAY_PORT = os.environ.get("GATEWAY_PORT", "8010")
STORAGE_PORT = os.environ.get("STORAGE_PORT", "8020")
APP_PORT = os.environ.get("APP_PORT", "8081")

_hosts = sorted({DEV_HOST, "localhost", "127.0.0.1"})
_preview_origins = [f"http://{host}:{APP_PORT}" for host in _hosts]


def _list_app_urls(path: str) -> str:
    preview_urls = [f"{origin}/{path}" for origin in _preview_origins]
    return ",".join([f"tsela://{path}", f"exp://{DEV_HOST}:{APP_PORT}/--/{path}", *preview_urls])


def _derive_signing_key() -> str:
    """Return a constant key, so that QR codes stay valid across restarts."""
    private_key = ec.derive_private_key(int.from_bytes(b"tsela development key"), ec.SECP256R1())
    return base64.b64encode(private_key.private_bytes(Encoding.DER, PrivateFormat.PKCS8, NoEncryption())).decode()


_default_variables = {
    "SECRET_KEY": "dev-secret-key",
    "FIELD_ENCRYPTION_SALT": "dev-encryption-salt",
    "PERMIT_SIGNING_KEYS": f"dev={_derive_signing_key()}",
    "PERMIT_SIGNING_KEY_ID": "dev",
    "PUBLIC_BASE_URL": f"http://{DEV_HOST}:{API_PORT}",
    "ALLOWED_HOSTS": ",".join(_hosts),
    "PROXY_COUNT": "0",
    "AGENCY_NAME": "Road Transport Permit Office",
    "AGENCY_EMAIL": "permits@example.test",
    "AGENCY_PHONE": "+27 12 000 0000",
    "AUTH_REDIRECT_URIS": _list_app_urls("auth"),
    "PAYMENT_RETURN_URLS": _list_app_urls("payment"),
    "DATABASE_URL": "postgres://postgres@127.0.0.1:5432/tsela",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "EMAIL_URL": "consolemail://",
    "S3_ENDPOINT_URL": f"http://{DEV_HOST}:{STORAGE_PORT}",
    "S3_BUCKET": "tsela-documents",
    "S3_REGION": "us-east-1",
    "S3_ACCESS_KEY_ID": "S3RVER",
    "S3_SECRET_ACCESS_KEY": "S3RVER",
    "AWS_EC2_METADATA_DISABLED": "true",
    "GATEWAY_URL": f"http://{DEV_HOST}:{GATEWAY_PORT}",
    "GATEWAY_API_KEY": "dev-gateway-key",
    "GATEWAY_WEBHOOK_SECRET": "dev-gateway-secret",
    # End-to-end runs send every request from one address, faster than a person does.
    "RATE_LIMIT_API": "6000/minute",
    "RATE_LIMIT_SIGN_IN": "1000/minute",
    "RATE_LIMIT_EMAIL_FORM": "1000/hour",
}
for _name, _value in _default_variables.items():
    os.environ.setdefault(_name, _value)

from config.settings import *  # noqa: E402, F403
from config.settings import INSTALLED_APPS, MIDDLEWARE, STORAGES  # noqa: E402

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "tsela_dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGINS = _preview_origins

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
# The default policy cuts the sign-in popup off from the browser preview that opened it.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None

STORAGES = {**STORAGES, "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"}}
STATIC_ROOT = None
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True

# Console mail goes to standard output. Through the worker's logger, its links would be redacted.
CELERY_WORKER_REDIRECT_STDOUTS = False

if os.environ.get("DEV_MAIL_DIRECTORY"):
    EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
    EMAIL_FILE_PATH = os.environ["DEV_MAIL_DIRECTORY"]
