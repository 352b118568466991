"""The private bucket. Clients reach it only through signed links."""

import logging
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO, TypedDict, cast

from boto3.exceptions import Boto3Error
from botocore.exceptions import BotoCoreError, ClientError
from django.core.files import File
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from storages.backends.s3 import S3Storage

from common.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)


class UploadLink(TypedDict):
    url: str
    fields: dict[str, str]


class MissingFileError(Exception):
    pass


class FileTooLargeError(Exception):
    pass


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except (Boto3Error, BotoCoreError, ClientError) as error:
        logger.warning("Storage request failed: %s", error)
        message = "Documents cannot be saved right now. Try again in a few minutes."
        raise ServiceUnavailableError(message, code="storage_unavailable") from error


def create_upload_link(file_key: str, max_size_bytes: int) -> UploadLink:
    """Sign a form POST that writes file_key. It can be sent repeatedly until it expires."""
    storage = cast(S3Storage, default_storage)
    link: UploadLink = storage.bucket.meta.client.generate_presigned_post(
        storage.bucket_name,
        file_key,
        Conditions=[["content-length-range", 1, max_size_bytes]],
        ExpiresIn=storage.querystring_expire,
    )
    return link


def create_download_link(file_key: str) -> str:
    # Storage.url() builds a boto3 session of 18 MB in each thread. The bucket's client is shared and thread-safe.
    storage = cast(S3Storage, default_storage)
    parameters = {"Bucket": storage.bucket_name, "Key": file_key}
    return storage.bucket.meta.client.generate_presigned_url("get_object", parameters, storage.querystring_expire)


def open_file(file_key: str) -> File:
    try:
        return default_storage.open(file_key)
    except FileNotFoundError as error:
        raise MissingFileError(f"The bucket has no {file_key}") from error


def download_file(file_key: str, destination: IO[bytes], max_size_bytes: int) -> int:
    """Return the size in bytes. Raises MissingFileError, or FileTooLargeError before downloading anything."""
    with translate_storage_errors(), open_file(file_key) as file:
        if file.size > max_size_bytes:
            raise FileTooLargeError(f"{file_key} has {file.size} bytes, max_size_bytes is {max_size_bytes}")
        shutil.copyfileobj(file, destination)
    return destination.tell()


def save_file(file_key: str, file: IO[bytes], mime: str) -> None:
    file.seek(0)
    with translate_storage_errors():
        default_storage.save(file_key, UploadedFile(file, file_key, mime))


def delete_file(file_key: str) -> None:
    with translate_storage_errors():
        default_storage.delete(file_key)
