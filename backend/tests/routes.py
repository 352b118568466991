"""One row for each operation in openapi.yaml: a valid request about an operator's record, and who may send it."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path

import yaml
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from accounts.sessions import issue_authorization_code
from accounts.tests.browser import CODE_CHALLENGE, CODE_VERIFIER
from accounts.tests.factories import PROFILE_BODY
from applications.models import PendingUpload
from applications.tests.factories import ApplicationFactory, DocumentFactory, MessageFactory
from applications.tests.helpers import create_expiring_permit
from applications.tests.sample_files import build_image
from notifications.tests.factories import NotificationFactory
from vehicles.tests.factories import VEHICLE_BODY, VehicleFactory

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.yaml"

PREFS = {"expiry": True, "required": True, "messages": False, "leadDays": [30]}
UPLOAD = {"kind": "insurance", "mime": "image/png", "sizeBytes": 1000}

# Expected statuses for: anonymous, the owner, another operator, a reviewer. OK is any 2xx.
OK = "2xx"
PUBLIC = (OK, OK, OK, OK)
ANY_USER = (401, OK, OK, OK)
ANY_OPERATOR = (401, OK, OK, 403)
OWNER = (401, OK, 404, 403)
OWNER_OR_REVIEWER = (401, OK, 404, OK)
REVIEWER = (401, 403, 403, OK)


@dataclass(frozen=True)
class Route:
    operation: str
    expected_statuses: tuple
    create_record: Callable = lambda owner: None
    # The query of a GET, and otherwise the body. A function takes the record.
    data: dict | Callable = field(default_factory=dict)

    def __str__(self):
        return self.operation

    def build_data(self, record):
        return self.data(record) if callable(self.data) else self.data

    def send_request(self, api_client, record, **overrides):
        method, path_template = self.operation.split()
        path = path_template.format(id=getattr(record, "pk", None))
        return getattr(api_client, method.lower())(path, {**self.build_data(record), **overrides})


@cache
def read_openapi_document():
    return yaml.safe_load(OPENAPI_PATH.read_text())


def list_documented_operations():
    paths = read_openapi_document()["paths"]
    return {f"{method.upper()} {path}": spec for path, methods in paths.items() for method, spec in methods.items()}


def build_application_factory(status):
    return lambda owner: ApplicationFactory(owner=owner, with_documents=True, **{status: True})


create_draft = build_application_factory("draft")
create_unpaid = build_application_factory("awaiting_payment")
create_under_review = build_application_factory("under_review")


def create_vehicle(owner):
    return VehicleFactory(owner=owner)


def create_document(owner):
    return DocumentFactory(application__owner=owner, application__info_requested=True)


def create_stored_upload(owner):
    upload = PendingUpload.objects.create(application=create_draft(owner), kind="insurance")
    default_storage.save(upload.file_key, ContentFile(build_image()))
    return upload


def create_thread(owner):
    return MessageFactory(application__owner=owner).application


def create_notification(owner):
    return NotificationFactory(user=owner)


def build_reference(**fields):
    return lambda application: {"applicationId": application.pk, **fields}


def build_decision(**fields):
    return lambda application: {"expectedVersion": application.version, **fields}


ROUTES = [
    Route(
        "POST /api/session",
        PUBLIC,
        lambda owner: issue_authorization_code(owner, CODE_CHALLENGE),
        lambda code: {"code": code, "codeVerifier": CODE_VERIFIER},
    ),
    Route("DELETE /api/session", ANY_USER),
    Route("GET /api/me", ANY_USER),
    Route("PUT /api/me/push-token", ANY_USER, data={"pushToken": "installation-1"}),
    Route("PUT /api/profile", ANY_OPERATOR, data=PROFILE_BODY),
    Route("POST /api/deletion-request", ANY_OPERATOR),
    Route("GET /api/catalog", ANY_USER),
    Route("GET /api/vehicles", ANY_OPERATOR, create_vehicle),
    Route("POST /api/vehicles", ANY_OPERATOR, data=VEHICLE_BODY),
    Route("GET /api/vehicles/{id}", OWNER, create_vehicle),
    Route("PUT /api/vehicles/{id}", OWNER, create_vehicle, VEHICLE_BODY),
    Route("DELETE /api/vehicles/{id}", OWNER, create_vehicle),
    Route("GET /api/applications", ANY_USER, create_under_review),
    Route("POST /api/applications", ANY_OPERATOR, data={"permitType": "goods", "country": "BW"}),
    Route("GET /api/applications/queue-counts", REVIEWER),
    Route("GET /api/applications/{id}", OWNER_OR_REVIEWER, create_under_review),
    Route("PATCH /api/applications/{id}", OWNER, create_draft, {"draftStep": 3}),
    Route("DELETE /api/applications/{id}", OWNER, create_draft),
    Route("POST /api/applications/{id}/submit", OWNER, create_draft),
    Route("POST /api/applications/{id}/reuse-documents", OWNER, create_draft),
    Route("POST /api/applications/{id}/resubmit", OWNER, build_application_factory("info_requested")),
    Route("POST /api/applications/{id}/apply-again", OWNER, build_application_factory("rejected")),
    Route("POST /api/applications/{id}/pay", OWNER, create_unpaid, {"returnUrl": "tsela://payment"}),
    Route("POST /api/applications/{id}/refresh-payment", OWNER, create_unpaid),
    Route("POST /api/applications/{id}/cancel", OWNER, create_unpaid),
    Route("POST /api/applications/{id}/approve", REVIEWER, create_under_review, build_decision()),
    Route("POST /api/applications/{id}/reject", REVIEWER, create_under_review, build_decision(reason="Expired.")),
    Route("POST /api/applications/{id}/request-info", REVIEWER, create_under_review, build_decision(text="Resend.")),
    Route("POST /api/documents", OWNER, create_draft, build_reference(**UPLOAD)),
    Route("POST /api/documents/{id}/confirm", OWNER, create_stored_upload),
    Route("GET /api/documents/{id}", OWNER_OR_REVIEWER, create_document),
    Route("DELETE /api/documents/{id}", OWNER, create_document),
    Route("GET /api/messages", OWNER_OR_REVIEWER, create_thread, build_reference()),
    Route("POST /api/messages", OWNER_OR_REVIEWER, create_thread, build_reference(body="Hello.")),
    Route("POST /api/messages/read", OWNER_OR_REVIEWER, create_thread, build_reference()),
    Route("GET /api/permits", ANY_OPERATOR, create_expiring_permit),
    Route("GET /api/permits/{id}", OWNER_OR_REVIEWER, create_expiring_permit),
    Route("GET /api/permits/{id}/pdf", OWNER_OR_REVIEWER, create_expiring_permit),
    Route("POST /api/permits/{id}/renew", OWNER, create_expiring_permit),
    Route("POST /api/permits/{id}/surrender", OWNER, create_expiring_permit),
    Route("POST /api/permits/{id}/revoke", REVIEWER, create_expiring_permit, {"reason": "Withdrawn."}),
    Route("GET /api/notifications", ANY_USER, create_notification),
    Route("GET /api/notifications/unread-count", ANY_USER),
    Route("POST /api/notifications/read", ANY_USER),
    Route("GET /api/prefs", ANY_USER),
    Route("PUT /api/prefs", ANY_USER, data=PREFS),
]
ROUTES_BY_OPERATION = {route.operation: route for route in ROUTES}
