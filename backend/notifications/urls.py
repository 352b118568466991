from django.urls import path

from notifications import views

urlpatterns = [
    path("api/notifications", views.NotificationListView.as_view()),
    path("api/notifications/unread-count", views.UnreadCountView.as_view()),
    path("api/notifications/read", views.MarkReadView.as_view()),
    path("api/prefs", views.NotificationPrefView.as_view()),
]
