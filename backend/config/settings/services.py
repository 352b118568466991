"""PostgreSQL, Redis, mail, file storage and the payment gateway."""

from typing import Any

from boto3.s3.transfer import TransferConfig
from botocore.config import Config

from config.settings.core import AGENCY_EMAIL, TIME_ZONE
from config.settings.environment import env, get_required_variable

DATABASES = {"default": env.db_url_config(get_required_variable("DATABASE_URL"))}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 10,
}

# Neither cache uses Redis, so that rate limits keep working while it is down.
CACHES = {
    "default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache", "OPTIONS": {"MAX_ENTRIES": 5_000}},
    "shared": {
        "BACKEND": "django.core.cache.backends.db.DatabaseCache",
        "LOCATION": "common_shared_cache",
        "OPTIONS": {"MAX_ENTRIES": 50_000},
    },
}

REDIS_URL = get_required_variable("REDIS_URL")
REDIS_TIMEOUT_SECONDS = 0.5

CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_connect_timeout": REDIS_TIMEOUT_SECONDS}]},
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_TIMEZONE = TIME_ZONE
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

_email_config = env.email_url_config(get_required_variable("EMAIL_URL"))
EMAIL_BACKEND = _email_config["EMAIL_BACKEND"]
EMAIL_HOST = _email_config["EMAIL_HOST"]
EMAIL_PORT = _email_config["EMAIL_PORT"]
EMAIL_HOST_USER = _email_config["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _email_config["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _email_config.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _email_config.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default=f"Tsela <{AGENCY_EMAIL}>")

S3_ENDPOINT_URL = get_required_variable("S3_ENDPOINT_URL")
S3_BUCKET = get_required_variable("S3_BUCKET")
S3_REGION = get_required_variable("S3_REGION")
S3_ACCESS_KEY_ID = get_required_variable("S3_ACCESS_KEY_ID")
S3_SECRET_ACCESS_KEY = get_required_variable("S3_SECRET_ACCESS_KEY")

STORAGES: dict[str, Any] = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "endpoint_url": S3_ENDPOINT_URL,
            "bucket_name": S3_BUCKET,
            "region_name": S3_REGION,
            "access_key": S3_ACCESS_KEY_ID,
            "secret_key": S3_SECRET_ACCESS_KEY,
            "querystring_expire": 600,
            # A file is streamed through the disk in one request. Transfer threads and parts would stay in memory.
            "max_memory_size": 256 * 1024,
            "transfer_config": TransferConfig(use_threads=False, multipart_threshold=16 * 1024 * 1024),
            "client_config": Config(
                signature_version="s3v4",
                s3={"addressing_style": "path"},
                connect_timeout=2,
                read_timeout=5,
                retries={"total_max_attempts": 2},
                # Several S3-compatible stores reject the checksum trailers that boto3 sends by default.
                request_checksum_calculation="when_required",
                response_checksum_validation="when_required",
            ),
        },
    },
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

GATEWAY_URL = get_required_variable("GATEWAY_URL").rstrip("/")
GATEWAY_API_KEY = get_required_variable("GATEWAY_API_KEY")
GATEWAY_WEBHOOK_SECRET = get_required_variable("GATEWAY_WEBHOOK_SECRET")
