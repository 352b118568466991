import django.contrib.postgres.indexes
from django.contrib.postgres.operations import AddIndexConcurrently, RemoveIndexConcurrently
from django.db import migrations, models

import applications.search

# search_text is " <business name> <registration> <permit number>", so parts 2 and 3 are the first two values.
# The high cost makes the planner read the result from the index instead of calling the function for each row.
CREATE_FUNCTION = """
    CREATE OR REPLACE FUNCTION list_search_substrings(search_text text) RETURNS text[]
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000
    RETURN ARRAY(
        SELECT substr(token, start_index, substring_length)
        FROM unnest((string_to_array(search_text, ' '))[2:3]) AS token,
             unnest(ARRAY[6, 12]) AS substring_length,
             generate_series(1, length(token) - substring_length + 1) AS start_index
    )
"""


class Migration(migrations.Migration):
    # The indexes are built without blocking writes, which PostgreSQL cannot do in a transaction.
    # Each is dropped first, in case an interrupted run left it behind.
    atomic = False

    dependencies = [("applications", "0001_initial")]

    operations = [
        migrations.RunSQL("DROP INDEX CONCURRENTLY IF EXISTS application_status_order", migrations.RunSQL.noop),
        migrations.RunSQL("DROP INDEX CONCURRENTLY IF EXISTS application_search_substrings", migrations.RunSQL.noop),
        AddIndexConcurrently(
            model_name="application",
            index=models.Index(fields=["status", "submitted_at", "id"], name="application_status_order"),
        ),
        migrations.RunSQL(CREATE_FUNCTION, reverse_sql="DROP FUNCTION list_search_substrings"),
        AddIndexConcurrently(
            model_name="application",
            index=django.contrib.postgres.indexes.GinIndex(
                applications.search.SearchSubstrings("search_text"),
                gin_pending_list_limit=64,
                name="application_search_substrings",
            ),
        ),
        # The planner has no statistics for an indexed expression until the table is analysed.
        migrations.RunSQL("ANALYZE applications_application", reverse_sql=migrations.RunSQL.noop),
        RemoveIndexConcurrently(model_name="application", name="application_status_submitted"),
    ]
