from io import BytesIO

import pypdfium2
import pytest
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Table

from app.extraction.rule_based.readers import pdf
from app.extraction.rule_based.readers.pdf import read_pdf
from tests.support.pages import list_contents
from tests.support.upload_files import build_text_pdf, draw_text_image

ROWS = [["Time", "Monday", "Tuesday"], ["9:00", "Art\nRoom 2", "Math"], ["10:00", "", "Law"]]
GRID_STYLE = [("GRID", (0, 0), (-1, -1), 0.5, "black"), ("SPAN", (1, 1), (1, 2))]

# A Type 3 font has no ascent or descent. Its glyphs here are two filled rectangles.
TYPE_3_FONT_PDF = b"""%PDF-1.4
1 0 obj <</Type/Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type/Pages /Kids[3 0 R] /Count 1>> endobj
3 0 obj <</Type/Page /Parent 2 0 R /MediaBox[0 0 200 200] /Contents 4 0 R
  /Resources<</Font<</F 5 0 R>>>>>> endobj
4 0 obj <<>> stream
BT /F 12 Tf 50 100 Td (1-11) Tj ET
endstream endobj
5 0 obj <</Type/Font /Subtype/Type3 /FontBBox[0 0 1 1] /FontMatrix[.001 0 0 .001 0 0]
  /FirstChar 45 /LastChar 49 /Widths[500 0 0 0 500] /CharProcs<</hyphen 6 0 R /one 7 0 R>>
  /Encoding<</Differences[45/hyphen 49/one]>> /ToUnicode 8 0 R>> endobj
6 0 obj <<>> stream
500 0 50 200 450 260 d1 50 200 400 60 re f
endstream endobj
7 0 obj <<>> stream
500 0 50 0 450 700 d1 50 0 400 700 re f
endstream endobj
8 0 obj <<>> stream
2 beginbfchar <2D> <002D> <31> <0031> endbfchar
endstream endobj
trailer <</Root 1 0 R>>
"""


def build_table_pdf(content_angle=0):
    canvas = Canvas(BytesIO())
    canvas.translate(300, 400)
    canvas.rotate(content_angle)
    table = Table(ROWS, style=GRID_STYLE)
    table.wrapOn(canvas, 0, 0)
    table.drawOn(canvas, 0, 0)
    return canvas.getpdfdata()


def build_scanned_pdf(caption="", text_mode=None):
    canvas = Canvas(BytesIO(), pagesize=(500, 150))
    canvas.drawImage(ImageReader(draw_text_image("Book fair")), 0, 0, 500, 100)
    canvas.drawString(20, 110, caption, mode=text_mode)
    return canvas.getpdfdata()


def edit_pdf(content, edit_document):
    buffer = BytesIO()
    with pypdfium2.PdfDocument(content) as document:
        edit_document(document)
        document.save(buffer)
    return buffer.getvalue()


def read_contents(content):
    return list_contents(read_pdf(content).blocks)


def list_merged_texts(content):
    [table] = read_pdf(content).blocks
    return [cell.text for cell in table.cells if cell.row_span > 1]


def test_pages_are_read_in_order():
    content = build_text_pdf(["Book fair\n3 March", "Quiz night"])

    assert read_contents(content) == ["Book fair", "3 March", "Quiz night"]


@pytest.mark.parametrize("content_angle", [0, 90, 180, 270])
@pytest.mark.parametrize("page_rotation", [0, 90])
def test_table_is_read_in_any_rotation(content_angle, page_rotation):
    content = edit_pdf(
        build_table_pdf(content_angle), lambda document: document[0].set_rotation(page_rotation)
    )

    assert read_contents(content) == [ROWS]
    assert list_merged_texts(content) == ["Art\nRoom 2"]


def test_rules_match_the_words_on_a_cropped_page():
    content = edit_pdf(
        build_table_pdf(), lambda document: document[0].set_cropbox(200, 300, 550, 600)
    )

    assert list_merged_texts(content) == ["Art\nRoom 2"]


def test_diagonal_watermark_is_dropped():
    canvas = Canvas(BytesIO())
    canvas.drawString(100, 400, "Book fair on 3 March")
    canvas.rotate(40)
    canvas.drawString(330, 230, "DRAFT")

    assert read_contents(canvas.getpdfdata()) == ["Book fair on 3 March"]


@pytest.mark.parametrize(
    ("caption", "expected"), [("", ["Book fair"]), ("Notice", ["Notice", "Book fair"])]
)
def test_scanned_page_is_read_with_ocr(caption, expected):
    assert read_contents(build_scanned_pdf(caption)) == expected


def test_hidden_text_of_a_scanner_is_replaced_by_ocr(monkeypatch):
    monkeypatch.setattr(pdf, "MAX_CAPTION_LENGTH", 0)
    content = build_scanned_pdf("8ook falr", pypdfium2.raw.FPDF_TEXTRENDERMODE_INVISIBLE)

    assert read_contents(content) == ["Book fair"]


def test_scan_past_the_time_budget_is_skipped_and_text_pages_are_kept(monkeypatch):
    monkeypatch.setattr(pdf, "OCR_TIME_BUDGET_SECONDS", 0)
    text_document = pypdfium2.PdfDocument(build_text_pdf(["Quiz night"]))
    content = edit_pdf(build_scanned_pdf(), lambda document: document.import_pages(text_document))

    document = read_pdf(content)

    assert (list_contents(document.blocks), document.is_truncated) == (["Quiz night"], True)


def build_positioned_pdf(words, letter_spacing, word_spacing):
    """Draw each character separately, with no space character between the words."""
    canvas = Canvas(BytesIO())
    x = 100
    for word in words:
        for character in word:
            canvas.drawString(x, 500, character)
            x += canvas.stringWidth(character) + letter_spacing
        x += word_spacing
    return canvas.getpdfdata()


@pytest.mark.parametrize("letter_spacing", [0, 2, 4])
def test_letter_spaced_text_is_split_only_between_words(letter_spacing):
    content = build_positioned_pdf(["FRIDAY", "12", "MARCH"], letter_spacing, word_spacing=3)

    assert read_contents(content) == ["FRIDAY 12 MARCH"]


def test_adjacent_fills_of_one_color_form_one_merged_cell():
    canvas = Canvas(BytesIO())
    canvas.setFillColor("green")
    for y in (400, 418):
        canvas.roundRect(138, y, 49, 18, radius=0.1, stroke=0, fill=1)
    rows = [["Time", "Monday"], ["9:00", "Art"], ["10:00", ""]]
    table = Table(rows, colWidths=[38, 49], rowHeights=18, style=GRID_STYLE)
    table.wrapOn(canvas, 0, 0)
    table.drawOn(canvas, 100, 400)

    assert list_merged_texts(canvas.getpdfdata()) == ["Art"]


def test_hairline_rules_form_cells():
    canvas = Canvas(BytesIO())
    table = Table(ROWS, style=[("GRID", (0, 0), (-1, -1), 0.05, "black"), ("SPAN", (1, 1), (1, 2))])
    table.wrapOn(canvas, 0, 0)
    table.drawOn(canvas, 100, 400)

    assert list_merged_texts(canvas.getpdfdata()) == ["Art\nRoom 2"]


def test_hyphen_in_a_font_without_metrics_does_not_split_its_word():
    assert read_contents(TYPE_3_FONT_PDF) == ["1-11"]
