"""Draws specimen certificates, so that the document viewer has realistic pages to show."""

import unicodedata
from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

PAGE_WIDTH = 900
PAGE_HEIGHT = 1270
MARGIN = 80
ROW_HEIGHT = 92
PAPER_COLOR = "#FCFBF6"
TEXT_COLOR = "#1F2937"
LABEL_COLOR = "#6B7280"
RULE_COLOR = "#D6D3C9"
STAMP_COLOR = "#B91C1C"

load_font = cache(ImageFont.load_default)


def draw_text(
    canvas: ImageDraw.ImageDraw, position: tuple[int, int], text: str, *, size: int, color: str, anchor: str = "la"
) -> None:
    """Draw one line, in a smaller font if it would exceed the margins."""
    # Pillow's built-in font has no accented letters.
    text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    text_width = load_font(size).getlength(text)
    scale = min(1.0, (PAGE_WIDTH - 2 * MARGIN) / max(text_width, 1))
    canvas.text(position, text, font=load_font(int(size * scale)), fill=color, anchor=anchor)


def draw_footer(canvas: ImageDraw.ImageDraw) -> None:
    baseline = PAGE_HEIGHT - 170
    signature_offsets = (0, -46, -6, -34, -12, -52, -4, -24, -16, -20)
    signature = [(MARGIN + 10 + index * 28, baseline - 12 + offset) for index, offset in enumerate(signature_offsets)]
    canvas.line(signature, fill="#1E3A8A", width=3, joint="curve")
    canvas.line((MARGIN, baseline, MARGIN + 320, baseline), fill=TEXT_COLOR, width=2)
    draw_text(canvas, (MARGIN, baseline + 12), "Authorised officer", size=20, color=LABEL_COLOR)

    stamp_center = (PAGE_WIDTH - MARGIN - 110, baseline - 40)
    canvas.circle(stamp_center, 110, outline=STAMP_COLOR, width=5)
    canvas.circle(stamp_center, 96, outline=STAMP_COLOR, width=2)
    draw_text(canvas, stamp_center, "SPECIMEN", size=32, color=STAMP_COLOR, anchor="mm")


def render_certificate(*, title: str, issuer: str, color: str, rows: dict[str, str], image_format: str) -> bytes:
    """Return one page as JPEG or PDF bytes."""
    image = Image.new("RGB", (PAGE_WIDTH, PAGE_HEIGHT), PAPER_COLOR)
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((30, 30, PAGE_WIDTH - 30, PAGE_HEIGHT - 30), outline=color, width=4)
    canvas.rectangle((30, 30, PAGE_WIDTH - 30, 230), fill=color)
    draw_text(canvas, (PAGE_WIDTH // 2, 92), issuer.upper(), size=22, color="white", anchor="mm")
    draw_text(canvas, (PAGE_WIDTH // 2, 156), title, size=48, color="white", anchor="mm")

    for index, (label, value) in enumerate(rows.items()):
        top = 285 + index * ROW_HEIGHT
        draw_text(canvas, (MARGIN, top), label.upper(), size=18, color=LABEL_COLOR)
        draw_text(canvas, (MARGIN, top + 26), value, size=32, color=TEXT_COLOR)
        canvas.line((MARGIN, top + 76, PAGE_WIDTH - MARGIN, top + 76), fill=RULE_COLOR, width=2)
    draw_footer(canvas)

    output = BytesIO()
    image.save(output, image_format, quality=80)
    return output.getvalue()
