from django.contrib.postgres.fields import ArrayField
from django.core.validators import MinValueValidator, RegexValidator
from django.db import models

CURRENCY = "ZAR"


class PermitType(models.TextChoices):
    GOODS = "goods"
    PASSENGER = "passenger"
    TOURIST = "tourist"


class DocumentKind(models.TextChoices):
    VEHICLE_REGISTRATION = "vehicle_registration", "Vehicle registration"
    ROADWORTHY = "roadworthy", "Roadworthy certificate"
    ID_COPY = "id_copy", "ID copy"
    OPERATING_LICENCE = "operating_licence", "Operating licence"
    INSURANCE = "insurance", "Insurance"


class Tariff(models.Model):
    """The fee and the required documents of one permit type."""

    permit_type = models.CharField(primary_key=True, max_length=16, choices=PermitType)
    fee_cents = models.PositiveIntegerField(
        validators=[MinValueValidator(1)], help_text="In cents: 150000 is R 1,500.00."
    )
    required_document_kinds = ArrayField(models.CharField(max_length=32, choices=DocumentKind))

    class Meta:
        ordering = ("permit_type",)
        constraints = (models.CheckConstraint(name="tariff_fee_positive", condition=models.Q(fee_cents__gt=0)),)

    def __str__(self) -> str:
        return self.get_permit_type_display()


class Country(models.Model):
    code = models.CharField(
        primary_key=True,
        max_length=2,
        validators=[RegexValidator(r"^[A-Z]{2}\Z", "Enter the two-letter ISO code in capitals, such as BW.")],
    )
    name = models.CharField(max_length=60)
    is_active = models.BooleanField(default=True, help_text="Untick to stop new applications for this country.")

    class Meta:
        ordering = ("name",)
        verbose_name_plural = "countries"

    def __str__(self) -> str:
        return self.name


class BorderPost(models.Model):
    code = models.SlugField(primary_key=True, max_length=60)
    country = models.ForeignKey(Country, on_delete=models.PROTECT, related_name="border_posts")
    name = models.CharField(max_length=60)
    counterpart_post_name = models.CharField(max_length=60, help_text="The post on the other side of the border.")
    display_order = models.PositiveSmallIntegerField(default=100, help_text="Lower numbers are listed first.")
    is_active = models.BooleanField(default=True, help_text="Untick to stop new applications through this post.")

    class Meta:
        ordering = ("display_order", "name")

    def __str__(self) -> str:
        return self.name
