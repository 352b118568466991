import factory
from django.utils import timezone

from applications.tests.factories import ApplicationFactory
from payments.models import Payment, PaymentStatus
from payments.services.checkout import PAYMENT_TIMEOUT


class PaymentFactory(factory.django.DjangoModelFactory):
    """The row only: the gateway does not know it."""

    class Meta:
        model = Payment

    class Params:
        paid = factory.Trait(
            status=PaymentStatus.PAID,
            is_settled=True,
            received_cents=factory.SelfAttribute("amount_cents"),
            received_currency=factory.SelfAttribute("currency"),
        )

    application = factory.SubFactory(ApplicationFactory, awaiting_payment=True)
    amount_cents = factory.SelfAttribute("application.fee_cents")
    currency = "ZAR"
    gateway_ref = factory.Sequence(lambda index: f"GW-{index:06d}")
    return_url = "tsela://payment"
    expires_at = factory.LazyFunction(lambda: timezone.now() + PAYMENT_TIMEOUT)
