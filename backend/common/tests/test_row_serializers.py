from datetime import UTC, datetime

import pytest
from rest_framework import serializers

from common.row_serializers import RowSerializer
from common.serializers import CamelCaseSerializer


class StopSerializer(CamelCaseSerializer):
    post_name = serializers.CharField()


class TripSerializer(CamelCaseSerializer):
    country = serializers.CharField(source="country_code")
    started_at = serializers.DateTimeField(allow_null=True)
    stops = StopSerializer(many=True)
    stop_count = serializers.SerializerMethodField()

    def get_stop_count(self, row):
        return len(row["stops"])


class TripRowSerializer(RowSerializer, TripSerializer):
    pass


@pytest.mark.parametrize("started_at", [None, datetime(2027, 2, 7, 22, tzinfo=UTC)])
def test_output_equals_that_of_standard_serializer(started_at):
    row = {"country_code": "BW", "started_at": started_at, "stops": [{"post_name": "Kopfontein"}], "other": 1}

    assert TripRowSerializer([row], many=True).data == TripSerializer([row], many=True).data
