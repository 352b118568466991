from django.urls import path
from django.views.generic import TemplateView

from privacy.views import DeletionRequestView

urlpatterns = [
    path("api/deletion-request", DeletionRequestView.as_view()),
    path("privacy", TemplateView.as_view(template_name="privacy/notice.html"), name="privacy_notice"),
]
