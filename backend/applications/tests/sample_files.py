from io import BytesIO

from PIL import Image
from pypdf import PdfWriter


def build_image(image_format="JPEG", *, mode="RGB", size=(64, 48), **save_options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def build_pdf(*, page_count=1, user_password=None):
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(width=595, height=842)
    if user_password is not None:
        writer.encrypt(user_password, owner_password="owner", algorithm="AES-256")
    buffer = BytesIO()
    writer.write(buffer)
    return buffer.getvalue()
