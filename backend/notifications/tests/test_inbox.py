import pytest
from django.utils import timezone

from notifications.tests.factories import NotificationFactory

DEFAULT_PREFS = {"expiry": True, "required": True, "messages": True, "leadDays": [60, 30, 7]}


def list_ids(api_client, **query):
    return [row["id"] for row in api_client.get("/api/notifications", query).json()["results"]]


def test_inbox_lists_own_notifications_newest_first(operator, operator_client):
    older, newer = NotificationFactory.create_batch(2, user=operator)
    NotificationFactory()

    assert list_ids(operator_client) == [str(newer.id), str(older.id)]


def test_unread_filter_omits_read_notifications(operator, operator_client):
    unread = NotificationFactory(user=operator)
    NotificationFactory(user=operator, read_at=timezone.now())

    assert list_ids(operator_client, unread="true") == [str(unread.id)]


def test_pages_cover_notifications_with_equal_times(operator, operator_client):
    notifications = NotificationFactory.create_batch(60, user=operator, created_at=timezone.now())

    first_page = operator_client.get("/api/notifications").json()
    second_page = operator_client.get("/api/notifications", {"cursor": first_page["next"]}).json()

    rows = first_page["results"] + second_page["results"]
    assert sorted(row["id"] for row in rows) == sorted(str(notification.id) for notification in notifications)
    assert second_page["next"] is None


@pytest.mark.parametrize("row_count", [1, 50])
def test_inbox_takes_two_queries(operator, operator_client, django_assert_num_queries, row_count):
    NotificationFactory.create_batch(row_count, user=operator)

    with django_assert_num_queries(2):
        operator_client.get("/api/notifications")


def test_unread_count_counts_own_unread(operator, operator_client):
    NotificationFactory(user=operator)
    NotificationFactory(user=operator, read_at=timezone.now())
    NotificationFactory()

    assert operator_client.get("/api/notifications/unread-count").json() == {"unreadCount": 1}


def test_read_marks_listed_notifications(operator, operator_client):
    first, _ = NotificationFactory.create_batch(2, user=operator)

    assert operator_client.post("/api/notifications/read", {"notificationIds": [first.id]}).json() == {"unreadCount": 1}


def test_read_without_ids_marks_all(operator, operator_client):
    NotificationFactory.create_batch(2, user=operator)

    assert operator_client.post("/api/notifications/read").json() == {"unreadCount": 0}


def test_read_with_empty_list_marks_none(operator, operator_client):
    NotificationFactory(user=operator)

    assert operator_client.post("/api/notifications/read", {"notificationIds": []}).json() == {"unreadCount": 1}


def test_read_ignores_another_users_notification(operator_client):
    notification = NotificationFactory()

    operator_client.post("/api/notifications/read", {"notificationIds": [notification.id]})

    notification.refresh_from_db()
    assert notification.read_at is None


def test_prefs_have_defaults(operator_client):
    assert operator_client.get("/api/prefs").json() == DEFAULT_PREFS


def test_prefs_are_saved_with_sorted_unique_lead_days(operator_client):
    operator_client.put("/api/prefs", {**DEFAULT_PREFS, "messages": False, "leadDays": [1, 14, 1]})

    assert operator_client.get("/api/prefs").json() == {**DEFAULT_PREFS, "messages": False, "leadDays": [14, 1]}


def test_prefs_refuse_unlisted_lead_day(operator_client):
    response = operator_client.put("/api/prefs", {**DEFAULT_PREFS, "leadDays": [45]})

    assert set(response.json()["fieldErrors"]) == {"leadDays"}
