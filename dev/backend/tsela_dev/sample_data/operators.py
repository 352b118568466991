"""Sample profiles and vehicles."""

import itertools
import random
from typing import Any

from accounts.models import OperatorProfile, User
from vehicles.models import Vehicle, VehicleType
from vehicles.services import create_vehicle

DEFAULT_PROFILE = {
    "legal_name": "Thandi Mokoena",
    "id_number": "8001019999085",
    "phone": "+27711234567",
    "business_name": "Mokoena Haulage (Pty) Ltd",
    "reg_number": "2015/999901/07",
    "tax_number": "9999012345",
}

# (make, the VIN's first 11 characters, GVM in kg, seats)
VEHICLE_MODELS: dict[str, list[tuple[str, str, int, int]]] = {
    VehicleType.TRUCK: [
        ("Scania", "9BSR6X400M3", 26000, 2),
        ("Volvo", "YV2RT40D5LA", 33000, 2),
        ("Mercedes-Benz", "WDB96342520", 28000, 2),
        ("Isuzu", "ADMFTR34PK7", 15000, 3),
        ("MAN", "AAMH782256P", 27000, 2),
    ],
    VehicleType.BUS: [("Scania", "9BSK6X200L3", 24000, 60)],
    VehicleType.MINIBUS: [("Toyota", "AHTSS22P807", 3200, 16)],
    VehicleType.CAR: [("Toyota", "AHTKB3FS500", 2750, 7)],
}

PLATE_LETTERS = "BCDFGHJKLMNPRSTVWXYZ"
LETTER_PAIRS = ["".join(pair) for pair in itertools.product(PLATE_LETTERS, repeat=2)]
PLATE_COUNT = len(LETTER_PAIRS) ** 2 * 100
# Coprime with PLATE_COUNT, so the sequence looks random and repeats no plate.
PLATE_STEP = 3_718_427
plate_indexes = itertools.count(random.randrange(PLATE_COUNT), PLATE_STEP)


def create_sample_profile(user: User, **overrides: Any) -> OperatorProfile:
    return OperatorProfile.objects.create(user=user, **DEFAULT_PROFILE | overrides)


def format_registration(plate_index: int) -> str:
    pair_indexes, digits = divmod(plate_index % PLATE_COUNT, 100)
    first_index, second_index = divmod(pair_indexes, len(LETTER_PAIRS))
    return f"{LETTER_PAIRS[first_index]} {digits:02d} {LETTER_PAIRS[second_index]} GP"


def create_sample_vehicle(owner: User, **overrides: Any) -> Vehicle:
    """Create a truck, or the given `type`, with a registration and a VIN of its own."""
    plate_index = next(plate_indexes)
    vehicle_type = overrides.get("type", VehicleType.TRUCK)
    make, vin_prefix, gvm_kg, seats = random.choice(VEHICLE_MODELS[vehicle_type])
    values = {
        "registration": format_registration(plate_index),
        "vin": f"{vin_prefix}{plate_index % 1_000_000:06d}",
        "make": make,
        "type": vehicle_type,
        "gvm_kg": gvm_kg,
        "seats": seats,
    }
    return create_vehicle(owner, values | overrides)
