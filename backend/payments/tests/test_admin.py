import pytest
from django.contrib.auth.models import Permission
from django.utils import timezone

from accounts.models import User
from applications.tests.factories import ApplicationFactory
from payments.tests.factories import PaymentFactory
from payments.tests.helpers import reload_payment

pytestmark = pytest.mark.django_db

REFUNDS_URL = "/admin/payments/refund/"


@pytest.fixture
def refund():
    return PaymentFactory(application=ApplicationFactory(under_review=True), paid=True, refund_reason="already_paid")


def list_gateway_refs(client, query=None):
    return [row.gateway_ref for row in client.get(REFUNDS_URL, query).context["cl"].result_list]


def post_mark_refunded(client, payment):
    return client.post(REFUNDS_URL, {"action": "mark_refunded", "_selected_action": [payment.pk]})


def test_refund_is_listed_with_its_amount_and_reason(administrator_client, refund):
    page = administrator_client.get(REFUNDS_URL).text

    assert refund.gateway_ref in page
    assert "R 1,500.00" in page
    assert "The application was already paid" in page


def test_fee_of_a_cancelled_paid_application_is_listed(administrator_client):
    payment = PaymentFactory(application=ApplicationFactory(cancelled=True), paid=True)

    assert list_gateway_refs(administrator_client) == [payment.gateway_ref]


@pytest.mark.parametrize("status", ["under_review", "approved", "rejected"])
def test_applied_fee_is_not_listed(administrator_client, status):
    PaymentFactory(application=ApplicationFactory(**{status: True}), paid=True)

    assert list_gateway_refs(administrator_client) == []


def test_marked_refund_leaves_the_list(administrator_client, refund):
    post_mark_refunded(administrator_client, refund)

    assert list_gateway_refs(administrator_client) == []


def test_completed_refunds_have_their_own_filter(administrator_client):
    payment = PaymentFactory(paid=True, refund_reason="already_paid", refunded_at=timezone.now())

    assert list_gateway_refs(administrator_client, {"refund_status": "refunded"}) == [payment.gateway_ref]


def test_view_permission_cannot_mark_a_refund(client, refund):
    viewer = User.objects.create_user("viewer@example.test", is_staff=True)
    viewer.user_permissions.add(Permission.objects.get(codename="view_refund"))
    client.force_login(viewer)

    post_mark_refunded(client, refund)

    assert reload_payment(refund).refunded_at is None


def test_payment_can_be_viewed(administrator_client, refund):
    assert refund.gateway_ref in administrator_client.get(f"/admin/payments/payment/{refund.pk}/change/").text


def test_payment_cannot_be_edited(administrator_client, refund):
    response = administrator_client.post(f"/admin/payments/payment/{refund.pk}/change/", {"status": "failed"})

    assert response.status_code == 403


def test_payment_is_found_by_its_gateway_reference(administrator_client):
    payment, _ = PaymentFactory.create_batch(2)

    response = administrator_client.get("/admin/payments/payment/", {"q": payment.gateway_ref})

    assert list(response.context["cl"].result_list) == [payment]
