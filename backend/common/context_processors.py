from django.conf import settings
from django.http import HttpRequest


def get_agency_context(request: HttpRequest | None = None) -> dict[str, dict[str, str]]:
    return {"agency": {"name": settings.AGENCY_NAME, "email": settings.AGENCY_EMAIL, "phone": settings.AGENCY_PHONE}}
