from rest_framework import serializers

from catalog.models import CURRENCY, DocumentKind, PermitType
from common.serializers import CamelCaseSerializer


class TariffSerializer(CamelCaseSerializer):
    permit_type = serializers.ChoiceField(PermitType.choices)
    fee_cents = serializers.IntegerField()
    currency = serializers.SerializerMethodField()
    required_document_kinds = serializers.ListField(child=serializers.ChoiceField(DocumentKind.choices))

    def get_currency(self, tariff: object) -> str:
        return CURRENCY


class BorderPostSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    name = serializers.CharField()
    counterpart_post_name = serializers.CharField()


class CountrySerializer(CamelCaseSerializer):
    code = serializers.CharField()
    name = serializers.CharField()
    border_posts = BorderPostSerializer(many=True)


class AgencySerializer(CamelCaseSerializer):
    name = serializers.CharField()
    email = serializers.CharField()
    phone = serializers.CharField()


class CatalogSerializer(CamelCaseSerializer):
    permit_types = TariffSerializer(many=True)
    countries = CountrySerializer(many=True)
    agency = AgencySerializer()
