"""A MinIO server on loopback. Unlike the development stand-in, it enforces signatures and upload policies."""

import os
import secrets
import shutil
import subprocess
from contextlib import contextmanager

import boto3
import httpx
import pytest

from common.tests.processes import find_free_port, wait_until

STARTUP_TIMEOUT_SECONDS = 60


def is_minio_ready(endpoint_url):
    try:
        return httpx.get(f"{endpoint_url}/minio/health/cluster", trust_env=False).is_success
    except httpx.TransportError:
        return False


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
            wait_until(lambda: is_minio_ready(endpoint_url), STARTUP_TIMEOUT_SECONDS)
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
