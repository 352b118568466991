"""Identifies an upload by its content. The file name and the declared type are not trusted."""

from typing import IO

from PIL import Image
from pypdf import PasswordType, PdfReader
from rest_framework import status
from rest_framework.exceptions import APIException

JPEG_MIME = "image/jpeg"
PNG_MIME = "image/png"
PDF_MIME = "application/pdf"
FILE_EXTENSIONS = {JPEG_MIME: "jpg", PNG_MIME: "png", PDF_MIME: "pdf"}

MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_MEGAPIXELS = 64
# PDF readers accept a header anywhere in the first 1024 bytes.
PDF_HEADER_SEARCH_BYTES = 1024

FILE_ERROR_MESSAGES = {
    "file_type": "Choose a JPEG, PNG or PDF file.",
    "file_too_large": "This file is larger than 10 MB. Choose a smaller one.",
    "file_damaged": "This file is damaged and cannot be opened. Save or photograph it again.",
    "image_too_large": f"This image has more than {MAX_IMAGE_MEGAPIXELS} megapixels. Choose a smaller one.",
    "pdf_password": "This PDF needs a password. Save a copy without one, or take a photo of the document.",
}


class InvalidFileError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST

    def __init__(self, code: str) -> None:
        super().__init__(FILE_ERROR_MESSAGES[code], code=code)


def detect_mime(file: IO[bytes]) -> str:
    file.seek(0)
    header = file.read(PDF_HEADER_SEARCH_BYTES)
    if header.startswith(b"\xff\xd8\xff"):
        return JPEG_MIME
    if header.startswith(b"\x89PNG\r\n\x1a\n"):
        return PNG_MIME
    if b"%PDF-" in header:
        return PDF_MIME
    raise InvalidFileError("file_type")


def check_image(file: IO[bytes]) -> None:
    with Image.open(file, formats=("JPEG", "PNG")) as image:
        if image.width * image.height > MAX_IMAGE_MEGAPIXELS * 1_000_000:
            raise InvalidFileError("image_too_large")
        if image.format == "PNG":
            image.verify()
        else:
            # JPEG has no checksums. Decoding at the smallest scale finds truncation with little memory.
            image.draft(None, (1, 1))
            image.load()


def check_pdf(file: IO[bytes]) -> None:
    reader = PdfReader(file)
    # A PDF with only an owner password opens with the empty user password.
    if reader.is_encrypted and reader.decrypt("") == PasswordType.NOT_DECRYPTED:
        raise InvalidFileError("pdf_password")
    if not reader.pages:
        raise InvalidFileError("file_damaged")


def inspect_file(file: IO[bytes]) -> str:
    """Return the MIME type of a file that a reviewer can open, or raise InvalidFileError."""
    mime = detect_mime(file)
    try:
        if mime == PDF_MIME:
            check_pdf(file)
        else:
            check_image(file)
    except InvalidFileError:
        raise
    except Image.DecompressionBombError as error:
        raise InvalidFileError("image_too_large") from error
    except Exception as error:
        # Pillow and pypdf raise many unrelated exception types for malformed input.
        raise InvalidFileError("file_damaged") from error
    return mime
