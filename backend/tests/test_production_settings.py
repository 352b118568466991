"""Runs manage.py with the production settings, the variables of .env.example and no dev/ on its path."""

import os
import re
import subprocess
import sys
from pathlib import Path

import pytest

from config.celery import app as celery_app

BACKEND_DIRECTORY = Path(__file__).parents[1]
EXAMPLE_TEXT = (BACKEND_DIRECTORY / ".env.example").read_text()
REQUIRED_NAMES = re.findall(r"^(\w+)=", EXAMPLE_TEXT, re.MULTILINE)


def run_python(*arguments, **overrides):
    variables = {name: os.environ[name] for name in REQUIRED_NAMES}
    variables |= {
        "SECRET_KEY": "0123456789" * 6,
        "PUBLIC_BASE_URL": "https://permits.example",
        "EMAIL_URL": "smtp+tls://127.0.0.1:587",
        **overrides,
    }
    command = [sys.executable, *arguments]
    return subprocess.run(command, cwd=BACKEND_DIRECTORY, env=variables, capture_output=True, text=True, check=False)


def test_deploy_check_is_clean():
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize("name", REQUIRED_NAMES)
def test_missing_setting_stops_start_with_its_name(name):
    result = run_python("-c", "import config.wsgi", **{name: ""})

    assert result.returncode == 1
    assert f"Set the {name} environment variable" in result.stderr


def test_example_file_lists_every_variable():
    source = "".join(path.read_text() for path in (BACKEND_DIRECTORY / "config/settings").glob("*.py"))

    read_names = set(re.findall(r'(?:env\.\w+|get_required_variable)\("(\w+)"', source))

    assert read_names == set(re.findall(r"^(?:# )?([A-Z0-9_]+)=", EXAMPLE_TEXT, re.MULTILINE))


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    assert set(celery_app.conf.beat_schedule) <= set(celery_app.tasks)


def test_pages_send_content_security_policy(client):
    policy = client.get("/privacy")["Content-Security-Policy"]

    assert "default-src 'self'" in policy
    assert "tsela:" in policy
    assert "unsafe" not in policy
