import factory

from accounts.tests.factories import OperatorFactory
from vehicles.models import Vehicle, VehicleType
from vehicles.validation import build_registration_key

VEHICLE_BODY = {
    "registration": "LM 21 ZX GP",
    "vin": "AZZTEST0000000001",
    "make": "Volvo",
    "type": "truck",
    "gvmKg": 26_000,
    "seats": 2,
}


class VehicleFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Vehicle

    owner = factory.SubFactory(OperatorFactory)
    registration = factory.Sequence(lambda index: f"ZZ {index:04d} GP")
    registration_key = factory.LazyAttribute(lambda vehicle: build_registration_key(vehicle.registration))
    vin = factory.Sequence(lambda index: f"AZZTEST{index:010d}")
    make = "Volvo"
    type = VehicleType.TRUCK
    gvm_kg = 26_000
    seats = 2
