"""Django REST framework, the OpenAPI schema and request limits."""

from config.settings.environment import env

DATA_UPLOAD_MAX_MEMORY_SIZE = 64 * 1024

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.JSONObjectParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PAGINATION_CLASS": "common.pagination.CursorPagination",
    "DEFAULT_THROTTLE_CLASSES": ["common.throttling.ApiRateThrottle"],
    "DEFAULT_SCHEMA_CLASS": "common.schema.ErrorDocumentingSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "common.errors.handle_api_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    # An error message can quote a lone surrogate from the request, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
    "URL_FORMAT_OVERRIDE": None,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

# "<count>/<second|minute|hour|day>". Limits by IP address are high because mobile carriers share addresses.
RATE_LIMITS = {
    "api": env.str("RATE_LIMIT_API", default="600/minute"),
    "sign_in": env.str("RATE_LIMIT_SIGN_IN", default="120/minute"),
    "email_form": env.str("RATE_LIMIT_EMAIL_FORM", default="100/hour"),
    "email_recipient": env.str("RATE_LIMIT_EMAIL_RECIPIENT", default="5/hour"),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Tsela API",
    "DESCRIPTION": "Cross-border road transport permits: applications, payments, reviews and notifications.",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/api",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Enums stay inline: several resources have a `status` or `kind` field, each with its own values.
    "POSTPROCESSING_HOOKS": [],
}
