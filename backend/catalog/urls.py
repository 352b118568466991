from django.urls import path

from catalog.views import CatalogView

urlpatterns = [path("api/catalog", CatalogView.as_view())]
