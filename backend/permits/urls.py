from django.urls import path

from permits import check_views, views

urlpatterns = [
    path("api/permits", views.PermitListView.as_view()),
    path("api/permits/<uuid:pk>", views.PermitDetailView.as_view()),
    path("api/permits/<uuid:pk>/pdf", views.PermitPdfView.as_view()),
    path("check/service-worker.js", check_views.get_service_worker),
    path("check/offline", check_views.show_offline_page),
    path("check/verification-data", check_views.get_verification_data),
    path("check/<path:verify_code>", check_views.show_public_check),
]
