from tempfile import TemporaryFile

import pytest
from PIL import Image

from applications.file_inspection import InvalidFileError, inspect_file
from applications.tests.sample_files import build_image, build_pdf

ACCEPTED_FILES = {
    "jpeg": (build_image(), "image/jpeg"),
    "progressive_jpeg": (build_image(progressive=True), "image/jpeg"),
    "cmyk_jpeg": (build_image(mode="CMYK"), "image/jpeg"),
    "multi_picture_jpeg": (build_image("MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))]), "image/jpeg"),
    "png": (build_image("PNG"), "image/png"),
    "png_at_pixel_limit": (build_image("PNG", mode="1", size=(8000, 8000)), "image/png"),
    "pdf": (build_pdf(), "application/pdf"),
    "pdf_with_offset_header": (b"\n" * 600 + build_pdf(), "application/pdf"),
    "pdf_with_owner_password_only": (build_pdf(user_password=""), "application/pdf"),
}

REFUSED_FILES = {
    "empty": (b"", "file_type"),
    "webp": (build_image("WEBP"), "file_type"),
    "gif": (build_image("GIF"), "file_type"),
    "html": (b"<script>alert(1)</script>", "file_type"),
    "truncated_jpeg": (build_image(size=(800, 600))[:2000], "file_damaged"),
    "truncated_png": (build_image("PNG")[:-20], "file_damaged"),
    "truncated_pdf": (build_pdf()[:100], "file_damaged"),
    "pdf_without_pages": (build_pdf(page_count=0), "file_damaged"),
    "pdf_with_user_password": (build_pdf(user_password="secret"), "pdf_password"),
    "png_above_pixel_limit": (build_image("PNG", mode="1", size=(8000, 8001)), "image_too_large"),
}


def inspect_content(content):
    with TemporaryFile() as file:
        file.write(content)
        return inspect_file(file)


@pytest.mark.parametrize(("content", "expected_mime"), ACCEPTED_FILES.values(), ids=ACCEPTED_FILES)
def test_accepted_file_returns_its_type(content, expected_mime):
    assert inspect_content(content) == expected_mime


@pytest.mark.parametrize(("content", "expected_code"), REFUSED_FILES.values(), ids=REFUSED_FILES)
def test_refused_file_names_its_cause(content, expected_code):
    with pytest.raises(InvalidFileError) as error:
        inspect_content(content)

    assert error.value.get_codes() == expected_code
