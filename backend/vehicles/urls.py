from django.urls import path

from vehicles.views import VehicleDetailView, VehicleListView

urlpatterns = [
    path("api/vehicles", VehicleListView.as_view()),
    path("api/vehicles/<uuid:pk>", VehicleDetailView.as_view()),
]
