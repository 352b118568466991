import uuid

import pytest

from accounts.tests.factories import ReviewerFactory
from applications.models import Message
from applications.tests.factories import ApplicationFactory, MessageFactory
from applications.tests.helpers import get_detail
from notifications.models import Notification

pytestmark = pytest.mark.django_db


@pytest.fixture
def application(operator):
    return ApplicationFactory(owner=operator, under_review=True)


def post_message(client, application, body="Hello", **fields):
    return client.post("/api/messages", {"applicationId": application.id, "body": body, **fields})


def test_thread_lists_both_sides_newest_first(operator_client, reviewer_client, application):
    post_message(operator_client, application, "<script>\U0001f69a")
    post_message(reviewer_client, application, "Noted")

    messages = operator_client.get("/api/messages", {"applicationId": application.id}).json()["results"]

    expected_messages = [("reviewer", "Noted"), ("operator", "<script>\U0001f69a")]
    assert [(message["senderRole"], message["body"]) for message in messages] == expected_messages


@pytest.mark.parametrize(("length", "expected_status"), [(0, 400), (2000, 201), (2001, 400)])
def test_body_has_1_to_2000_characters(operator_client, application, length, expected_status):
    assert post_message(operator_client, application, "x" * length).status_code == expected_status


def test_draft_has_no_thread(operator_client, operator):
    assert post_message(operator_client, ApplicationFactory(owner=operator)).status_code == 409


def test_retried_message_is_stored_once(operator_client, application):
    message_id = uuid.uuid4()

    status_codes = [post_message(operator_client, application, id=message_id).status_code for _ in range(2)]

    assert status_codes == [201, 201]
    assert Message.objects.get().id == message_id


def test_id_of_another_threads_message_is_refused(operator_client, application):
    assert post_message(operator_client, application, id=MessageFactory().id).json()["code"] == "id_conflict"


def test_thread_length_is_limited(operator_client, application, monkeypatch):
    monkeypatch.setattr("applications.services.messages.MAX_MESSAGES_PER_APPLICATION", 1)
    MessageFactory(application=application)

    assert post_message(operator_client, application).json()["code"] == "message_limit"


def test_message_is_unread_only_for_other_side(operator_client, reviewer_client, application):
    post_message(operator_client, application)

    assert get_detail(reviewer_client, application)["hasUnreadMessages"]
    assert not get_detail(operator_client, application)["hasUnreadMessages"]


def test_reading_clears_only_readers_flag(operator_client, reviewer_client, application):
    post_message(operator_client, application)
    post_message(reviewer_client, application)

    reviewer_client.post("/api/messages/read", {"applicationId": application.id})

    assert not get_detail(reviewer_client, application)["hasUnreadMessages"]
    assert get_detail(operator_client, application)["hasUnreadMessages"]


def test_reviewers_message_notifies_operator(reviewer_client, application):
    post_message(reviewer_client, application)

    assert Notification.objects.get().user == application.owner


def test_operators_message_notifies_only_involved_reviewer(operator_client, reviewer, application):
    involved_reviewer = ReviewerFactory()
    MessageFactory(application=application, sender=involved_reviewer)

    post_message(operator_client, application)

    assert Notification.objects.get().user == involved_reviewer
