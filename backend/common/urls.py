from django.urls import path

from common import views

urlpatterns = [path("api/health", views.get_health, name="health")]
