from django.db.models import Prefetch
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from catalog.models import BorderPost, Country, Tariff
from catalog.serializers import CatalogSerializer
from common.context_processors import get_agency_context


class CatalogView(APIView):
    @extend_schema(responses=CatalogSerializer)
    def get(self, request: Request) -> Response:
        """The fees, required documents, destination countries and border posts, and the agency's contact details."""
        active_posts = Prefetch("border_posts", BorderPost.objects.filter(is_active=True))
        catalog = {
            "permit_types": Tariff.objects.all(),
            "countries": Country.objects.filter(is_active=True).prefetch_related(active_posts),
            **get_agency_context(),
        }
        return Response(CatalogSerializer(catalog).data)
