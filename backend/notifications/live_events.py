"""Events for open sockets. Publishing follows the commit, and a Redis failure never fails the write."""

import json
from typing import Any
from uuid import UUID

from django.core.serializers.json import DjangoJSONEncoder

from common.channel_groups import GroupMessage, send_to_groups_on_commit

REVIEWERS_GROUP_NAME = "reviewers"


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def build_group_message(group_name: str, event: dict[str, Any]) -> GroupMessage:
    return group_name, {"type": "event.published", "text": json.dumps(event, cls=DjangoJSONEncoder)}


def publish_to_user(user_id: UUID, event: dict[str, Any]) -> None:
    publish_to_users([(user_id, event)])


def publish_to_users(user_events: list[tuple[UUID, dict[str, Any]]]) -> None:
    """Publish many `(user id, event)` pairs in one call."""
    send_to_groups_on_commit([build_group_message(get_user_group_name(pk), event) for pk, event in user_events])


def publish_to_reviewers(event: dict[str, Any]) -> None:
    send_to_groups_on_commit([build_group_message(REVIEWERS_GROUP_NAME, event)])
