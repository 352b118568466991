"""Real server processes on loopback, sharing the test database and a Redis server of their own."""

import os
import signal
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path
from urllib.parse import urlsplit

from django.db import connection

from common.tests.processes import find_free_port, is_port_open, wait_until

BACKEND_DIRECTORY = Path(__file__).parents[1]
STARTUP_TIMEOUT_SECONDS = 120


class ServerStack(ExitStack):
    """Redis, gunicorn, uvicorn and a Celery worker. All of them write to `log_path`."""

    def __init__(self, directory):
        super().__init__()
        self.directory = directory
        self.log_path = directory / "servers.log"
        self.mail_directory = directory / "mail"
        self.redis_port, self.http_port, self.socket_port = (find_free_port() for _ in range(3))
        database_url = urlsplit(os.environ["DATABASE_URL"])._replace(path=f"/{connection.settings_dict['NAME']}")
        self.variables = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "tsela_dev.settings",
            "PYTHONPATH": str(BACKEND_DIRECTORY.parent / "dev/backend"),
            "DATABASE_URL": database_url.geturl(),
            "REDIS_URL": f"redis://127.0.0.1:{self.redis_port}/0",
            "DEV_MAIL_DIRECTORY": str(self.mail_directory),
        }

    def start_servers(self):
        self.start_redis()
        self.start_module(f"gunicorn config.wsgi --bind 127.0.0.1:{self.http_port} --access-logfile -")
        self.start_module(f"uvicorn config.asgi:application --host 127.0.0.1 --port {self.socket_port}")
        self.start_module("celery --app config worker --pool solo --without-mingle --without-gossip --loglevel INFO")
        wait_until(lambda: " ready." in self.read_log(), STARTUP_TIMEOUT_SECONDS)
        wait_until(lambda: is_port_open(self.http_port) and is_port_open(self.socket_port), STARTUP_TIMEOUT_SECONDS)

    def start_module(self, command):
        self.start_process([sys.executable, "-m", *command.split()])

    def start_redis(self):
        options = ["--bind", "127.0.0.1", "--port", str(self.redis_port), "--save", "", "--dir", str(self.directory)]
        self.redis_process = self.start_process(["redis-server", *options])
        wait_until(lambda: is_port_open(self.redis_port))

    def start_process(self, command):
        with self.log_path.open("a") as log_file:
            process = subprocess.Popen(
                command,
                cwd=BACKEND_DIRECTORY,
                env=self.variables,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        self.callback(kill_process_group, process)
        return process

    @contextmanager
    def stop_redis(self):
        kill_process_group(self.redis_process)
        try:
            yield
        finally:
            self.start_redis()

    @contextmanager
    def freeze_redis(self):
        self.redis_process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.redis_process.send_signal(signal.SIGCONT)

    def read_log(self):
        return self.log_path.read_text()

    def read_mail(self):
        return "".join(path.read_text() for path in self.mail_directory.glob("*"))


def kill_process_group(process):
    if process.poll() is None:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()
