import pytest

from permits.tests.factories import PermitFactory

pytestmark = pytest.mark.django_db


def test_search_finds_permit_by_number(administrator_client):
    permit, _ = PermitFactory.create_batch(2)

    response = administrator_client.get("/admin/permits/permit/", {"q": permit.number})

    assert list(response.context["cl"].result_list) == [permit]


def test_detail_omits_verify_code(administrator_client):
    permit = PermitFactory()

    page = administrator_client.get(f"/admin/permits/permit/{permit.id}/change/").text

    assert permit.number in page
    assert permit.verify_code not in page


@pytest.mark.parametrize("action", ["change", "delete"])
def test_administrator_cannot_modify_permit(administrator_client, action):
    assert administrator_client.post(f"/admin/permits/permit/{PermitFactory().id}/{action}/").status_code == 403
