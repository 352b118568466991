from django.contrib.postgres.operations import AddIndexConcurrently, RemoveIndexConcurrently
from django.db import migrations, models


class Migration(migrations.Migration):
    # The indexes are built without blocking writes, which PostgreSQL cannot do in a transaction.
    # Each is dropped first, in case an interrupted run left it behind.
    atomic = False

    dependencies = [("permits", "0001_initial")]

    operations = [
        migrations.RunSQL("DROP INDEX CONCURRENTLY IF EXISTS permit_owner_order_idx", migrations.RunSQL.noop),
        migrations.RunSQL("DROP INDEX CONCURRENTLY IF EXISTS permit_revoked_code_idx", migrations.RunSQL.noop),
        AddIndexConcurrently(
            model_name="permit",
            index=models.Index(fields=["owner", "-issued_at", "-id", "valid_to"], name="permit_owner_order_idx"),
        ),
        AddIndexConcurrently(
            model_name="permit",
            index=models.Index(
                fields=["valid_to"],
                include=["verify_code"],
                condition=models.Q(status="revoked"),
                name="permit_revoked_code_idx",
            ),
        ),
        RemoveIndexConcurrently(model_name="permit", name="permit_owner_issued_idx"),
    ]
