from datetime import timedelta

import pytest
from django.utils import timezone

from applications.tests.factories import ApplicationFactory

pytestmark = pytest.mark.django_db


def list_ids(client, **query):
    return [row["id"] for row in client.get("/api/applications", query).json()["results"]]


def get_ids(*applications):
    return [str(application.id) for application in applications]


def create_aged_application(age_days, **fields):
    return ApplicationFactory(submitted_at=timezone.now() - timedelta(days=age_days), **fields)


def test_operator_lists_own_applications_newest_first(operator_client, operator):
    older, newer = ApplicationFactory.create_batch(2, owner=operator)
    ApplicationFactory(under_review=True)

    assert list_ids(operator_client) == get_ids(newer, older)


def test_scope_separates_current_from_past(operator_client, operator):
    draft = ApplicationFactory(owner=operator)
    under_review = ApplicationFactory(owner=operator, under_review=True)
    rejected = ApplicationFactory(owner=operator, rejected=True)

    assert list_ids(operator_client, scope="current") == get_ids(under_review, draft)
    assert list_ids(operator_client, scope="past") == get_ids(rejected)


@pytest.mark.parametrize("query", [{}, {"status": "draft"}])
def test_queue_omits_drafts(reviewer_client, query):
    ApplicationFactory()

    assert list_ids(reviewer_client, **query) == []


def test_open_status_is_listed_oldest_first(reviewer_client):
    newer, older = (create_aged_application(age_days, under_review=True) for age_days in (1, 5))
    ApplicationFactory(rejected=True)

    assert list_ids(reviewer_client, status="under_review") == get_ids(older, newer)


def test_decided_status_is_listed_newest_first(reviewer_client):
    older, newer = (create_aged_application(age_days, rejected=True) for age_days in (5, 1))

    assert list_ids(reviewer_client, status="rejected") == get_ids(newer, older)


def test_queue_filters_by_minimum_age(reviewer_client):
    older, _ = (create_aged_application(age_days, under_review=True) for age_days in (3, 2))

    assert list_ids(reviewer_client, minAgeDays=3) == get_ids(older)


@pytest.mark.parametrize("term", ["haulage", "dlamini's h", "dl", "lm21zxgp", "21 ZX", "cb-g-2027-004512", "4512"])
def test_search_matches_business_registration_and_permit_number(reviewer_client, term):
    application = ApplicationFactory(
        approved=True, business_name="Dlamini's Haulage", registration="LM 21 ZX GP", permit__number="CB-G-2027-004512"
    )
    ApplicationFactory(under_review=True)

    assert list_ids(reviewer_client, search=term) == get_ids(application)


@pytest.mark.parametrize(
    "term", ["Route 66 Long Distance Carriers", "long distance", "ng distance carr", "te 66 l", "route 66 long"]
)
def test_search_matches_long_part_of_business_name(reviewer_client, term):
    application = ApplicationFactory(under_review=True, business_name="Route 66 Long Distance Carriers")
    ApplicationFactory(under_review=True)

    assert list_ids(reviewer_client, search=term) == get_ids(application)


def test_search_skips_name_that_has_only_both_ends_of_term(reviewer_client):
    ApplicationFactory(under_review=True, business_name="Johannesburg North Freight Lines")

    assert list_ids(reviewer_client, search="Johannesburg South Freight Lines") == []


@pytest.mark.parametrize("term", ["CB-G-2027-0045", "CB-G-2027-00", "G-2027-004512", "2027-004512", "004512"])
def test_search_matches_part_of_permit_number(reviewer_client, term):
    application = ApplicationFactory(approved=True, permit__number="CB-G-2027-004512")
    ApplicationFactory(approved=True, permit__number="CB-G-2027-014612")

    assert list_ids(reviewer_client, search=term) == get_ids(application)


def test_search_for_complete_permit_number_skips_longer_serial(reviewer_client):
    application = ApplicationFactory(approved=True, permit__number="CB-G-2027-100000")
    ApplicationFactory(approved=True, permit__number="CB-G-2027-1000001")

    assert list_ids(reviewer_client, search="CB-G-2027-100000") == get_ids(application)


@pytest.mark.parametrize("term", ["%", "_", "\U0001f69a", "<script>"])
def test_search_treats_wildcards_as_text(reviewer_client, term):
    ApplicationFactory(under_review=True)

    assert list_ids(reviewer_client, search=term) == []


def test_queue_pages_cover_every_row_once(reviewer_client, operator):
    applications = ApplicationFactory.create_batch(51, owner=operator, under_review=True)

    first_page = reviewer_client.get("/api/applications", {"status": "under_review"}).json()
    second_page_ids = list_ids(reviewer_client, status="under_review", cursor=first_page["next"])

    assert [row["id"] for row in first_page["results"]] + second_page_ids == get_ids(*applications)


def test_queue_counts_cover_only_applications_awaiting_decision(reviewer_client):
    ApplicationFactory.create_batch(2, under_review=True)
    ApplicationFactory(info_requested=True)
    ApplicationFactory(awaiting_payment=True)

    assert reviewer_client.get("/api/applications/queue-counts").json() == {"underReview": 2, "infoRequested": 1}


@pytest.mark.parametrize("term", ["são joão", "SÃO JOÃO", "ṰHAVHA", "ṰHAVHA SÃO joão"])
def test_search_matches_accented_name_in_any_case(reviewer_client, term):
    application = ApplicationFactory(under_review=True, business_name="Ṱhavha São JOÃO")

    assert list_ids(reviewer_client, search=term) == get_ids(application)
