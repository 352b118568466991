"""A MinIO server on loopback. Unlike the development stand-in, it enforces signatures and upload policies."""

import os
import secrets
import shutil
import socket
import subprocess
import time
from contextlib import contextmanager, suppress

import boto3
import httpx
import pytest

STARTUP_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until_ready(endpoint_url, process):
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx.TransportError):
            if httpx.get(f"{endpoint_url}/minio/health/cluster", trust_env=False).is_success:
                return
        time.sleep(POLL_INTERVAL_SECONDS)
    pytest.fail(f"MinIO did not become ready at {endpoint_url}; exit status: {process.returncode}")


@contextmanager
def run_minio(data_directory, bucket_name):
    """Start MinIO with one private bucket, and yield the S3Storage options that reach it."""
    if shutil.which("minio") is None:
        if os.environ.get("CI") == "true":
            pytest.fail("The minio executable must be on PATH when CI=true")
        pytest.skip("The minio executable is not on PATH")

    address = f"127.0.0.1:{find_free_port()}"
    endpoint_url, access_key, secret_key = f"http://{address}", secrets.token_hex(8), secrets.token_hex(16)
    environment = {
        "PATH": os.environ["PATH"],
        "HOME": str(data_directory),
        "MINIO_ROOT_USER": access_key,
        "MINIO_ROOT_PASSWORD": secret_key,
        "MINIO_BROWSER": "off",
        "MINIO_UPDATE": "off",
    }
    command = ["minio", "server", "--quiet", "--address", address, str(data_directory / "objects")]
    with subprocess.Popen(command, env=environment) as process:
        try:
            wait_until_ready(endpoint_url, process)
            client = boto3.client(
                "s3",
                "us-east-1",
                endpoint_url=endpoint_url,
                aws_access_key_id=access_key,
                aws_secret_access_key=secret_key,
            )
            client.create_bucket(Bucket=bucket_name)
            yield {"endpoint_url": endpoint_url, "access_key": access_key, "secret_key": secret_key}
        finally:
            process.kill()
