"""Draws the permit's page. As a program, it reads PageContent as JSON on stdin and writes the PDF to stdout."""

import json
import logging
import sys
import unicodedata
from pathlib import Path
from tempfile import TemporaryDirectory

import noto_cjk_sans_jp_regular
import pymupdf_fonts
import segno
from anyascii import anyascii
from fpdf import FPDF
from fpdf.fonts import TTFFont

from permits.pdf_content import PageContent

TEXT_COLOR = "#111111"
MUTED_COLOR = "#5F6672"
ACCENT_COLOR = "#F59E0B"
BORDER_COLOR = "#D9D9D6"
INVALID_COLOR = "#B91C1C"

# Lengths are in millimetres, on A4.
MARGIN = 20
CONTENT_WIDTH = 170
QR_CODE_TOP = 64
QR_CODE_SIZE = 76
POINT = 25.4 / 72

MAIN_FONT = "notosbo"  # Noto Sans Bold: Latin with every southern African diacritic, Greek and Cyrillic
LABEL_FONT = "notos"
SCRIPT_FONT = "figbo"  # FiraGO Bold: Arabic, Devanagari, Georgian, Hebrew and Thai
CJK_FONT = "cjk"


class PermitDocument(FPDF):
    def __init__(self, font_directory: Path) -> None:
        super().__init__(format="A4")
        self.font_directory = font_directory
        self.set_margins(MARGIN, MARGIN)
        self.set_auto_page_break(False)
        self.c_margin = 0
        self.add_page()
        self.load_font(MAIN_FONT)
        self.load_font(LABEL_FONT)

    def load_font(self, font_name: str) -> None:
        if font_name == CJK_FONT:
            path = Path(str(noto_cjk_sans_jp_regular.FONT_PATH))
        else:
            # pymupdf_fonts provides bytes, and fpdf2 takes only paths.
            path = self.font_directory / f"{font_name}.ttf"
            path.write_bytes(pymupdf_fonts.myfont(font_name))
        self.add_font(font_name, fname=path)

    def has_glyph(self, character: str) -> bool:
        fonts = (font for name, font in self.fonts.items() if name != LABEL_FONT)
        return any(isinstance(font, TTFFont) and ord(character) in font.cmap for font in fonts)

    def prepare_text(self, text: str) -> str:
        """Load the fallback fonts that text needs, and transliterate the characters that none covers."""
        text = unicodedata.normalize("NFC", " ".join(text.split()))
        for font_name in [SCRIPT_FONT, CJK_FONT]:
            if font_name not in self.fonts and not all(map(self.has_glyph, text)):
                self.load_font(font_name)
                self.set_fallback_fonts([name for name in self.fonts if name not in (MAIN_FONT, LABEL_FONT)])
                self.set_text_shaping(True)
        return "".join(character if self.has_glyph(character) else anyascii(character) for character in text)

    def draw_text(
        self, text: str, *, size: float, width: float = CONTENT_WIDTH, align: str = "L", color: str = TEXT_COLOR
    ) -> None:
        self.set_font(MAIN_FONT, size=size)
        self.set_text_color(color)
        self.multi_cell(width, size * POINT * 1.35, self.prepare_text(text), align=align, new_x="LEFT")

    def draw_note(self, text: str, *, width: float = CONTENT_WIDTH, align: str = "L") -> None:
        self.set_font(LABEL_FONT, size=9)
        self.set_text_color(MUTED_COLOR)
        self.multi_cell(width, 5, text, align=align, new_x="LEFT")

    def draw_logo(self, left: float, top: float) -> None:
        outline = [(3.5, 3.5), (12.5, 3.5), (12.5, 5.5), (9.25, 5.5), (10.5, 13), (5.5, 13), (6.75, 5.5), (3.5, 5.5)]
        self.set_fill_color(ACCENT_COLOR)
        self.rect(left, top, 16, 16, style="F", round_corners=True, corner_radius=4)
        self.set_fill_color(TEXT_COLOR)
        self.polygon([(left + x, top + y) for x, y in outline], style="F")
        self.set_fill_color(ACCENT_COLOR)
        for dash_top in (6.25, 8.5, 10.75):
            self.rect(left + 7.7, top + dash_top, 0.6, 1.25, style="F")

    def draw_qr_code(self, url: str) -> None:
        image = segno.make_qr(url, error="M", boost_error=False).png_data_uri(scale=8, border=0)
        self.image(image, x=(self.w - QR_CODE_SIZE) / 2, y=QR_CODE_TOP, w=QR_CODE_SIZE)
        self.set_xy(MARGIN, QR_CODE_TOP + QR_CODE_SIZE + 6)

    def draw_row(self, fields: dict[str, str]) -> None:
        self.set_draw_color(BORDER_COLOR)
        self.line(MARGIN, self.y, MARGIN + CONTENT_WIDTH, self.y)
        top = bottom = self.y + 3
        width = CONTENT_WIDTH / len(fields)
        for column_index, (label, value) in enumerate(fields.items()):
            self.set_xy(MARGIN + column_index * width, top)
            self.draw_note(label, width=width)
            # The type shrinks with the length, so that the longest name still fits on the page.
            size = max(5, min(14, 140 / (len(self.prepare_text(value)) + 1) ** 0.5))
            self.draw_text(value, size=size, width=width - 4)
            bottom = max(bottom, self.y)
        self.set_xy(MARGIN, bottom + 3)


def draw_page(document: PermitDocument, content: PageContent) -> None:
    document.set_title(f"Permit {content.number}")
    document.set_lang("en")
    document.draw_logo(MARGIN, MARGIN)
    document.set_xy(MARGIN + 21, MARGIN)
    document.draw_text("Cross-border road transport permit", size=19, width=CONTENT_WIDTH - 21)
    document.draw_text(content.agency_name, size=11, width=CONTENT_WIDTH - 21, color=MUTED_COLOR)

    document.set_fill_color(INVALID_COLOR if content.final_status else TEXT_COLOR)
    document.rect(MARGIN, 43, CONTENT_WIDTH, 13, style="F", round_corners=True, corner_radius=4)
    document.set_xy(MARGIN, 46.2)
    banner_text = content.final_status or "Scan the code to check this permit"
    document.draw_text(banner_text, size=14, align="C", color="#FFFFFF")

    document.draw_qr_code(content.public_check_url)
    document.draw_text(content.number, size=20, align="C")
    document.ln(5)
    for fields in content.rows:
        document.draw_row(fields)
    document.set_xy(MARGIN, 278)
    document.draw_note(f"Created on {content.created_at}. The code shows the permit's current status.", align="C")


def main() -> None:
    # fontTools warns about each font table that it drops from a subset.
    logging.getLogger("fontTools").setLevel(logging.ERROR)
    with TemporaryDirectory() as font_directory:
        document = PermitDocument(Path(font_directory))
        draw_page(document, PageContent(**json.load(sys.stdin)))
        sys.stdout.buffer.write(document.output())


if __name__ == "__main__":
    main()
