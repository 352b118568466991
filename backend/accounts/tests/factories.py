import factory

from accounts.models import OperatorProfile, Role, User

PROFILE_BODY = {
    "legalName": "Sipho Dlamini",
    "idNumber": "8503125999081",
    "phone": "+27821234567",
    "businessName": "Maloti Coaches",
    "regNumber": "2018/999902/07",
    "taxNumber": "0123456789",
}


class UserFactory(factory.django.DjangoModelFactory):
    """An operator who has not set up a profile."""

    class Meta:
        model = User
        skip_postgeneration_save = True

    email = factory.Sequence(lambda index: f"user{index}@example.test")
    password = factory.django.Password(None)
    role = Role.OPERATOR
    is_email_verified = True


class OperatorProfileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = OperatorProfile

    user = factory.SubFactory(UserFactory)
    legal_name = "Thandi Mokoena"
    id_number = "8001019999085"
    phone = "+27711234567"
    business_name = "Karoo Freight (Pty) Ltd"
    reg_number = "2015/999901/07"


class OperatorFactory(UserFactory):
    """An operator with a profile. Set its fields as `profile__business_name=...`, or pass `profile=None`."""

    profile = factory.RelatedFactory(OperatorProfileFactory, factory_related_name="user")


class ReviewerFactory(UserFactory):
    role = Role.REVIEWER
