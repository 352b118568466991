import pytest

from catalog.models import BorderPost, Country, Tariff

pytestmark = pytest.mark.django_db


def get_catalog_entries(client, section, key):
    return {entry[key]: entry for entry in client.get("/api/catalog").json()[section]}


@pytest.mark.parametrize(
    ("permit_type", "expected_cents"), [("goods", 150_000), ("passenger", 120_000), ("tourist", 45_000)]
)
def test_fee_is_in_rand_cents(operator_client, permit_type, expected_cents):
    tariff = get_catalog_entries(operator_client, "permitTypes", "permitType")[permit_type]

    assert (tariff["feeCents"], tariff["currency"]) == (expected_cents, "ZAR")


def test_only_passenger_and_tourist_permits_require_operating_licence(operator_client):
    tariffs = get_catalog_entries(operator_client, "permitTypes", "permitType")

    permit_types = {name for name, row in tariffs.items() if "operating_licence" in row["requiredDocumentKinds"]}

    assert permit_types == {"passenger", "tourist"}


def test_border_posts_follow_display_order(operator_client):
    posts = get_catalog_entries(operator_client, "countries", "code")["BW"]["borderPosts"]

    assert posts[0] == {"code": "bw-martins-drift", "name": "Martin's Drift", "counterpartPostName": "Groblersbrug"}


def test_inactive_country_is_omitted(operator_client):
    Country.objects.filter(pk="MW").update(is_active=False)

    assert "MW" not in get_catalog_entries(operator_client, "countries", "code")


def test_inactive_border_post_is_omitted(operator_client):
    BorderPost.objects.filter(pk="mw-mwanza").update(is_active=False)

    posts = get_catalog_entries(operator_client, "countries", "code")["MW"]["borderPosts"]

    assert [post["code"] for post in posts] == ["mw-dedza", "mw-muloza", "mw-mchinji"]


def test_agency_contact_comes_from_settings(operator_client, settings):
    settings.AGENCY_NAME = "Permit Office"

    assert operator_client.get("/api/catalog").json()["agency"]["name"] == "Permit Office"


def test_administrator_edits_tariff(administrator_client):

    form = {"fee_cents": 160_000, "required_document_kinds": ["id_copy"]}
    administrator_client.post("/admin/catalog/tariff/goods/change/", form)

    tariff = Tariff.objects.get(pk="goods")
    assert (tariff.fee_cents, tariff.required_document_kinds) == (160_000, ["id_copy"])
