import re
from datetime import date
from pathlib import Path

import polib
import pytest
import time_machine
from django.utils import translation

import permits
from permits.services import revoke_permit
from permits.tests.factories import PermitFactory

pytestmark = pytest.mark.django_db

CATALOG_PATHS = [Path(permits.__file__).parent / f"locale/{code}/LC_MESSAGES/django.po" for code in ["pt", "fr"]]


def get_title(response):
    return re.search(r"<h1>(.*?)</h1>", response.text)[1]


def check_permit(client, permit, **options):
    return client.get(f"/check/{permit.verify_code}", **options)


@pytest.mark.parametrize(
    ("instant", "expected_title"),
    [
        ("2026-02-07T21:59:59Z", "Not yet valid"),
        ("2026-02-07T22:00:00Z", "Valid"),
        ("2027-02-07T21:59:59Z", "Valid"),
        ("2027-02-07T22:00:00Z", "Expired"),
    ],
)
def test_result_changes_at_agency_midnight_without_nightly_job(client, instant, expected_title):
    permit = PermitFactory(valid_from=date(2026, 2, 8))

    with time_machine.travel(instant, tick=False):
        assert get_title(check_permit(client, permit)) == expected_title


@time_machine.travel("2027-01-08T10:00:00Z")
def test_early_renewal_is_not_yet_valid_while_old_permit_is_valid(client):
    old_permit = PermitFactory(valid_to=date(2027, 2, 7))
    new_permit = PermitFactory(vehicle=old_permit.vehicle, valid_from=date(2027, 2, 8))

    assert [get_title(check_permit(client, permit)) for permit in (old_permit, new_permit)] == [
        "Valid",
        "Not yet valid",
    ]


def test_revocation_shows_on_next_request(client):
    permit = PermitFactory()
    check_permit(client, permit)

    revoke_permit(permit, reason="Forged insurance certificate")

    assert get_title(check_permit(client, permit)) == "Revoked"


def test_revoked_permit_stays_revoked_after_its_last_day(client):
    assert get_title(check_permit(client, PermitFactory(revoked=True, valid_to=date(2025, 1, 1)))) == "Revoked"


def test_page_shows_public_fields(client):
    permit = PermitFactory(valid_from=date(2026, 2, 8))

    values = re.findall(r'data-field="\w+">(.*?)<', check_permit(client, permit).text)

    assert values == [permit.registration, "Karoo Freight (Pty) Ltd", "Goods", "8 February 2026", "7 February 2027"]


def test_page_omits_private_fields(client):
    permit = PermitFactory(revoked=True)
    private_values = [permit.number, permit.vin, permit.country_name, permit.entry_post_name, permit.revocation_reason]

    page = check_permit(client, permit).text

    assert [value for value in [*private_values, permit.owner.email] if value in page] == []


def test_business_name_stays_text(client):
    page = check_permit(client, PermitFactory(business_name="<script>alert(1)</script>")).text

    assert "&lt;script&gt;alert(1)&lt;/script&gt;" in page


def test_placeholder_in_business_name_stays_text(client):
    page = check_permit(client, PermitFactory(business_name="${csp_nonce} $ Freight")).text

    assert "${csp_nonce} $ Freight" in page


@pytest.mark.parametrize("verify_code", ["a" * 32, "short", "%00" + "a" * 31, "%F0%9F%9A%9A", "a" * 32 + "/"])
def test_unknown_code_shows_no_such_permit(client, verify_code):
    response = client.get(f"/check/{verify_code}")

    assert (response.status_code, get_title(response)) == (404, "No such permit")


def test_page_is_neither_stored_nor_indexed(client):
    response = check_permit(client, PermitFactory())

    assert "no-store" in response["Cache-Control"]
    assert response["X-Robots-Tag"] == "noindex"


def test_check_needs_one_query(client, django_assert_num_queries):
    permit = PermitFactory()

    with django_assert_num_queries(1):
        check_permit(client, permit)


def test_page_is_one_response_under_14_kb(client):
    response = check_permit(client, PermitFactory(business_name="運" * 200), query_params={"lang": "fr"})

    assert len(response.serialize()) < 14_000
    assert not re.search(r'\bsrc=|<link(?! rel="icon" href="data:)', response.text)


def test_policy_allows_only_inline_code_with_nonce(client):
    response = check_permit(client, PermitFactory())

    [nonce] = set(re.findall(r'<(?:style|script) nonce="(.+?)"', response.text))

    directives = response["Content-Security-Policy"].split("; ")
    assert {"default-src 'none'", f"style-src 'nonce-{nonce}'", f"script-src 'nonce-{nonce}'"} <= set(directives)


@pytest.mark.parametrize(
    ("accept_language", "expected_title"),
    [("pt-MZ,pt;q=0.9", "Válida"), ("sw,fr;q=0.8", "Valide"), ("en-ZA", "Valid"), ("de", "Valid"), ("", "Valid")],
)
def test_language_follows_accept_language(client, accept_language, expected_title):
    response = check_permit(client, PermitFactory(), headers={"Accept-Language": accept_language})

    assert get_title(response) == expected_title


@pytest.mark.parametrize(("language", "expected_title"), [("fr", "Valide"), ("xx", "Válida")])
def test_switch_overrides_accept_language_with_supported_language(client, language, expected_title):
    response = check_permit(client, PermitFactory(), query_params={"lang": language}, headers={"Accept-Language": "pt"})

    assert get_title(response) == expected_title


def test_language_does_not_outlive_request(client):
    expected_language = translation.get_language()

    check_permit(client, PermitFactory(), query_params={"lang": "fr"})

    assert translation.get_language() == expected_language


@pytest.mark.parametrize("catalog_path", CATALOG_PATHS, ids=["pt", "fr"])
def test_compiled_catalog_holds_every_message_of_its_source(catalog_path):
    source_entries = polib.pofile(catalog_path)
    compiled_entries = polib.mofile(str(catalog_path.with_suffix(".mo")))

    assert {(entry.msgid, entry.msgstr) for entry in compiled_entries} == {
        (entry.msgid, entry.msgstr) for entry in source_entries
    }
