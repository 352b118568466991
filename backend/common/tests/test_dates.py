from datetime import UTC, date, datetime

from common.dates import format_date, format_datetime


def test_day_has_no_leading_zero():
    assert format_date(date(2027, 3, 5)) == "5 March 2027"


def test_datetime_is_in_agency_time_zone():
    assert format_datetime(datetime(2027, 3, 4, 22, 30, tzinfo=UTC)) == "5 March 2027, 00:30"
