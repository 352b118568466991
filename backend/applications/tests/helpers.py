from datetime import timedelta

from django.utils import timezone

from applications.tests.factories import ApplicationFactory


def get_relative_date(day_count):
    return timezone.localdate() + timedelta(days=day_count)


def get_detail(client, application):
    return client.get(f"/api/applications/{application.id}").json()


def post_action(client, application, action, **body):
    return client.post(f"/api/applications/{application.id}/{action}", body)


def post_decision(client, application, action, **body):
    return post_action(client, application, action, expectedVersion=application.version, **body)


def request_upload(client, application, **overrides):
    body = {"applicationId": application.id, "kind": "roadworthy", "mime": "image/jpeg", "sizeBytes": 1000}
    return client.post("/api/documents", {**body, **overrides})


def store_upload(client, stored_objects, application, content):
    """Request an upload link and put content under its key. Returns the URL that confirms it."""
    upload = request_upload(client, application).json()
    stored_objects[upload["upload"]["fields"]["key"]] = content
    return f"/api/documents/{upload['id']}/confirm"


def create_expiring_permit(owner, days_left=30):
    """Return a permit together with the approved application and documents behind it."""
    valid_to = get_relative_date(days_left)
    return ApplicationFactory(owner=owner, approved=True, with_documents=True, permit__valid_to=valid_to).permit


def create_renewal(renewed_permit, **fields):
    start_date = renewed_permit.valid_to + timedelta(days=1)
    defaults = {"owner": renewed_permit.owner, "vehicle": renewed_permit.vehicle, "start_date": start_date}
    return ApplicationFactory(renews_permit=renewed_permit, **{**defaults, **fields})
