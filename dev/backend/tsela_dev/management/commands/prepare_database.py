import sys
from argparse import ArgumentParser
from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, call_command
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5
DATABASE_URL_EXAMPLE = "postgres://user:password@127.0.0.1:5432/tsela"
REDIS_URL_EXAMPLE = "redis://127.0.0.1:6379/0"


def get_first_line(error: Exception) -> str:
    return " ".join(str(error).partition("\n")[0].split()).rstrip(".")


def check_redis() -> None:
    try:
        timeouts = {"socket_connect_timeout": CONNECT_TIMEOUT_SECONDS, "socket_timeout": CONNECT_TIMEOUT_SECONDS}
        redis.Redis.from_url(settings.REDIS_URL, **timeouts).ping()
    except (redis.RedisError, ValueError) as error:
        sys.exit(f"Cannot use Redis ({get_first_line(error)}). Start it, or set REDIS_URL={REDIS_URL_EXAMPLE}")


def create_database(*, should_recreate: bool) -> None:
    name = connection.settings_dict["NAME"]
    overrides: dict[str, Any] = {"dbname": "postgres", "connect_timeout": CONNECT_TIMEOUT_SECONDS}
    try:
        with psycopg.connect(**connection.get_connection_params() | overrides, autocommit=True) as server:
            if should_recreate:
                server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))
            if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
                server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    except psycopg.Error as error:
        remedy = f"Start it, or set DATABASE_URL={DATABASE_URL_EXAMPLE}"
        sys.exit(f"Cannot use PostgreSQL ({get_first_line(error)}). {remedy}")


class Command(BaseCommand):
    help = "Check that PostgreSQL and Redis answer, create the database if it is absent, and migrate it."
    requires_system_checks: list[str] = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        check_redis()
        create_database(should_recreate=options["recreate"])
        call_command("migrate", verbosity=0)
