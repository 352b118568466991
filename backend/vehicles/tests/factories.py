import factory

from accounts.tests.factories import OperatorFactory
from vehicles.models import Vehicle, VehicleType
from vehicles.validation import build_registration_key


class VehicleFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Vehicle

    class Params:
        bus = factory.Trait(type=VehicleType.BUS, gvm_kg=18_000, seats=60)

    owner = factory.SubFactory(OperatorFactory)
    registration = factory.Sequence(lambda index: f"ZZ {index:04d} GP")
    registration_key = factory.LazyAttribute(lambda vehicle: build_registration_key(vehicle.registration))
    vin = factory.Sequence(lambda index: f"AZZTEST{index:010d}")
    make = "Volvo"
    type = VehicleType.TRUCK
    gvm_kg = 26_000
    seats = 2
