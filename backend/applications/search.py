"""The reviewer's search, which ignores case and punctuation. Each form of term has an index that suits it."""

import re
from typing import Any, TypeVar

from django.contrib.postgres.fields import ArrayField
from django.db.models import Func, QuerySet, TextField, Value
from django.db.models.functions import Concat, Lower, StrIndex

TRIGRAM_LENGTH = 3
# The SQL function list_search_substrings uses the same lengths.
SHORT_SUBSTRING_LENGTH = 6
LONG_SUBSTRING_LENGTH = 12
PERMIT_NUMBER_PATTERN = re.compile(r"(cb)([a-z])(\d{4})(\d{6,})")
# The substring index omits permit numbers, so a token that can be part of one must not use it.
PERMIT_NUMBER_FRAGMENT_PATTERN = re.compile(r"(cb|b)?[a-z]?\d*")

QuerySetT = TypeVar("QuerySetT", bound=QuerySet[Any, Any])


class SearchSubstrings(Func):
    """Every short and long substring of the business name and the registration in a search_text value."""

    function = "list_search_substrings"
    output_field = ArrayField(TextField())


def build_search_token(field_name: str) -> Concat:
    """Return a space followed by the field's letters and digits in lower case."""
    alphanumeric = Func(
        field_name,
        Value("[^[:alnum:]]"),
        Value(""),
        Value("g"),
        function="REGEXP_REPLACE",
        output_field=TextField(),
    )
    return Concat(Value(" "), Lower(alphanumeric), output_field=TextField())


def filter_by_search_term(applications: QuerySetT, term: str) -> QuerySetT:
    """Keep the applications that have term in their business name, registration or permit number."""
    token = "".join(filter(str.isalnum, term)).lower()
    if not token:
        return applications.none()
    if len(token) < TRIGRAM_LENGTH:
        # The trigram index finds such a token only at the start of a value.
        return applications.filter(search_text__contains=f" {token}")
    # All permit numbers share most of their trigrams, so a complete one is looked up in the unique index.
    if match := PERMIT_NUMBER_PATTERN.fullmatch(token):
        return applications.filter(permit__number="-".join(match.groups()).upper())
    if is_selective_token(token):
        return filter_by_substrings(applications, token)
    return applications.filter(search_text__contains=token)


def is_selective_token(token: str) -> bool:
    """Return whether token is a long name or a registration. A short word can be in a tenth of all rows."""
    minimum_length = LONG_SUBSTRING_LENGTH if token.isalpha() else SHORT_SUBSTRING_LENGTH
    return len(token) >= minimum_length and not PERMIT_NUMBER_FRAGMENT_PATTERN.fullmatch(token)


def filter_by_substrings(applications: QuerySetT, token: str) -> QuerySetT:
    """Look up the token's two ends, which few rows have. Each of its trigrams is in a share of the whole table."""
    length = LONG_SUBSTRING_LENGTH if len(token) >= LONG_SUBSTRING_LENGTH else SHORT_SUBSTRING_LENGTH
    # StrIndex checks the whole token. LIKE would lead the planner back to the trigram index.
    return applications.alias(
        substrings=SearchSubstrings("search_text"), token_position=StrIndex("search_text", Value(token))
    ).filter(substrings__contains=[token[:length], token[-length:]], token_position__gt=0)
