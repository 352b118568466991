import uuid

import factory

from accounts.tests.factories import OperatorFactory
from notifications.models import CATEGORY_BY_EVENT_TYPE, EventType, Notification, TargetType
from notifications.services import create_notification


class NotificationFactory(factory.django.DjangoModelFactory):
    """A row that has already been delivered."""

    class Meta:
        model = Notification

    user = factory.SubFactory(OperatorFactory)
    event_type = EventType.APPROVED
    category = factory.LazyAttribute(lambda notification: CATEGORY_BY_EVENT_TYPE[notification.event_type])
    title = "Permit approved"
    body = "Botswana, LM 21 ZX GP"
    target_type = TargetType.PERMIT
    target_id = factory.LazyFunction(uuid.uuid4)


def notify_user(user, **overrides):
    """Create and deliver a notification through the service."""
    fields = {
        "event_type": EventType.APPROVED,
        "title": "Permit approved",
        "body": "Botswana, LM 21 ZX GP",
        "target_type": TargetType.PERMIT,
        "target_id": uuid.uuid4(),
    }
    create_notification(user_id=user.id, **{**fields, **overrides})
