from datetime import timedelta

import factory
from dateutil.relativedelta import relativedelta
from django.utils import timezone
from django.utils.crypto import get_random_string

from permits.models import VERIFY_CODE_LENGTH, Permit, PermitStatus
from permits.services import allocate_permit_number, calculate_valid_to
from permits.signing import sign_fragment
from vehicles.tests.factories import VehicleFactory


class PermitFactory(factory.django.DjangoModelFactory):
    """A signed goods permit that started 30 days ago. Given valid_from or valid_to, it derives the other."""

    class Meta:
        model = Permit

    class Params:
        expired = factory.Trait(
            status=PermitStatus.EXPIRED,
            valid_to=factory.LazyFunction(lambda: timezone.localdate() - timedelta(days=30)),
        )
        revoked = factory.Trait(
            status=PermitStatus.REVOKED,
            revoked_at=factory.LazyFunction(timezone.now),
            revocation_reason="The roadworthy certificate was withdrawn.",
        )

    vehicle = factory.SubFactory(VehicleFactory)
    owner = factory.SelfAttribute("vehicle.owner")
    number = factory.LazyAttribute(lambda permit: allocate_permit_number(permit.permit_type))
    permit_type = "goods"
    country_code = "BW"
    country_name = "Botswana"
    business_name = "Karoo Freight (Pty) Ltd"
    registration = factory.SelfAttribute("vehicle.registration")
    vin = factory.SelfAttribute("vehicle.vin")
    entry_post_name = "Kopfontein"
    exit_post_name = "Kopfontein"
    valid_from = None
    valid_to = None
    verify_code = factory.LazyFunction(lambda: get_random_string(VERIFY_CODE_LENGTH))

    @classmethod
    def _generate(cls, strategy, params):
        if "owner" in params and "vehicle" not in params:
            params = {"vehicle__owner": params["owner"], **params}
        return super()._generate(strategy, params)

    @classmethod
    def _create(cls, model_class, **fields):
        permit = model_class(**fields)
        if permit.valid_to is None:
            permit.valid_from = permit.valid_from or timezone.localdate() - timedelta(days=30)
            permit.valid_to = calculate_valid_to(permit.valid_from)
        permit.valid_from = permit.valid_from or permit.valid_to + timedelta(days=1) - relativedelta(months=12)
        permit.signed_fragment = sign_fragment(permit)
        permit.save()
        return permit
