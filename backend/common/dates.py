"""The date format of emails and PDFs: "5 March 2027", in the agency's time zone."""

from datetime import date, datetime

from django.utils import dateformat, timezone


def format_date(value: date) -> str:
    return dateformat.format(value, "j F Y")


def format_datetime(value: datetime) -> str:
    return dateformat.format(timezone.localtime(value), "j F Y, H:i")
