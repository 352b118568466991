import uuid

import django.contrib.postgres.constraints
import django.contrib.postgres.fields.ranges
import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
from django.conf import settings
from django.contrib.postgres.operations import BtreeGistExtension
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("vehicles", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        BtreeGistExtension(),
        migrations.RunSQL("CREATE SEQUENCE permit_serial", "DROP SEQUENCE permit_serial"),
        migrations.CreateModel(
            name="Permit",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("number", models.CharField(max_length=24, unique=True)),
                (
                    "status",
                    models.CharField(
                        choices=[("active", "Active"), ("expired", "Expired"), ("revoked", "Revoked")],
                        default="active",
                        max_length=10,
                    ),
                ),
                (
                    "permit_type",
                    models.CharField(
                        choices=[("goods", "Goods"), ("passenger", "Passenger"), ("tourist", "Tourist")], max_length=10
                    ),
                ),
                ("country_code", models.CharField(max_length=2)),
                ("country_name", models.TextField()),
                ("business_name", models.TextField()),
                ("registration", models.TextField()),
                ("vin", models.CharField(max_length=17, verbose_name="VIN")),
                ("entry_post_name", models.TextField()),
                ("exit_post_name", models.TextField()),
                ("valid_from", models.DateField()),
                ("valid_to", models.DateField()),
                ("issued_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("revoked_at", models.DateTimeField(blank=True, null=True)),
                ("revocation_reason", models.TextField(blank=True)),
                ("verify_code", models.CharField(max_length=32)),
                ("signed_fragment", models.TextField()),
                ("reminded_lead_days", models.PositiveSmallIntegerField(blank=True, null=True)),
                (
                    "owner",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="permits",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="permits", to="vehicles.vehicle"
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["owner", "-issued_at"], name="permit_owner_issued_idx"),
                    models.Index(fields=["vin"], name="permit_vin_idx"),
                    models.Index(fields=["status", "valid_to"], name="permit_status_valid_to_idx"),
                ],
                "constraints": [
                    models.UniqueConstraint(fields=("verify_code",), name="permit_unique_verify_code"),
                    models.CheckConstraint(
                        condition=models.Q(("valid_to__gte", models.F("valid_from"))), name="permit_validity_ordered"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("status", "revoked"), ("revoked_at", None), _connector="XOR"),
                        name="permit_revoked_at_matches_status",
                    ),
                    django.contrib.postgres.constraints.ExclusionConstraint(
                        condition=models.Q(("status", "revoked"), _negated=True),
                        expressions=[
                            ("vehicle", "="),
                            (django.db.models.functions.text.Concat("permit_type", "country_code"), "="),
                            (
                                models.Func(
                                    "valid_from",
                                    "valid_to",
                                    models.Value("[]"),
                                    function="daterange",
                                    output_field=django.contrib.postgres.fields.ranges.DateRangeField(),
                                ),
                                "&&",
                            ),
                        ],
                        name="permit_no_overlap",
                    ),
                ],
            },
        ),
    ]
