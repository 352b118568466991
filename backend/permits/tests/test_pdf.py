from datetime import date
from io import BytesIO

import pytest
import segno
from PIL import Image
from pypdf import PdfReader

from permits.pdf import render_permit_pdf
from permits.signing import build_public_check_url
from permits.tests.factories import PermitFactory

pytestmark = pytest.mark.django_db


def read_single_page(permit):
    [page] = PdfReader(BytesIO(render_permit_pdf(permit))).pages
    return page


def test_endpoint_sends_pdf_named_after_permit(operator, operator_client):
    permit = PermitFactory(owner=operator)

    response = operator_client.get(f"/api/permits/{permit.id}/pdf", headers={"Accept": "application/pdf"})

    assert response.content.startswith(b"%PDF")
    assert response["Content-Disposition"] == f'attachment; filename="{permit.number}.pdf"'


def test_page_holds_permit_details():
    permit = PermitFactory(valid_from=date(2026, 2, 8), exit_post_name="Ramatlabama")
    expected_values = [permit.number, permit.business_name, permit.registration, "Goods", "Botswana", "Kopfontein"]

    text = read_single_page(permit).extract_text()

    assert [value for value in [*expected_values, "Ramatlabama", "7 February 2027"] if value not in text] == []


def test_qr_code_holds_public_check_url():
    permit = PermitFactory()
    url = build_public_check_url(permit.verify_code, permit.signed_fragment)
    expected_matrix = segno.make_qr(url, error="M", boost_error=False).matrix

    [embedded_image] = read_single_page(permit).images

    modules = embedded_image.image.convert("L").resize((len(expected_matrix),) * 2, Image.Resampling.NEAREST)
    assert [int(value == 0) for value in modules.tobytes()] == [module for row in expected_matrix for module in row]


@pytest.mark.parametrize("business_name", ["Ṱhavhaḓaḽa", "Conceição", "Транспорт", "运输公司", "**<b>Bold</b>**"])
def test_business_name_is_printed_as_written(business_name):
    text = read_single_page(PermitFactory(business_name=business_name)).extract_text()

    # pypdf reads the high byte of a CFF glyph code as a NUL character.
    assert business_name in text.replace("\0", "")


def test_character_without_glyph_is_transliterated():
    assert "Karoo selam" in read_single_page(PermitFactory(business_name="Karoo ሰላም")).extract_text()


@pytest.mark.parametrize(("trait", "expected_title"), [("revoked", "Revoked"), ("expired", "Expired")])
def test_final_status_is_printed(trait, expected_title):
    assert expected_title in read_single_page(PermitFactory(**{trait: True})).extract_text()
