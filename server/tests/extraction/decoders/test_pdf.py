from io import BytesIO

import pytest
from reportlab.lib.pdfencrypt import StandardEncryption
from reportlab.pdfgen.canvas import Canvas

from app.errors import ApiError
from app.extraction.decoders.pdf import open_pdf, render_pdf_page
from tests.support.upload_files import build_text_pdf


def test_opens_a_pdf_at_the_page_limit():
    with open_pdf(build_text_pdf(["Math"] * 20)) as document:
        assert len(document) == 20


def test_opens_a_pdf_with_only_an_owner_password():
    encryption = StandardEncryption("", ownerPassword="owner", canCopy=0)

    with open_pdf(build_text_pdf(["Math"], encrypt=encryption)) as document:
        assert document[0].get_textpage().get_text_bounded().strip() == "Math"


def test_rejects_a_pdf_that_lists_a_missing_page():
    content = build_text_pdf(["Math"]).replace(b"/Count 1", b"/Count 2")

    with pytest.raises(ApiError, match="unsupported_file"):
        open_pdf(content)


@pytest.mark.parametrize("page_size", [(595, 842), (14_400, 14_400), (3, 3), (1_000_000, 0.01)])
def test_rendered_size_is_bounded_for_any_page_size(page_size):
    buffer = BytesIO()
    canvas = Canvas(buffer, pagesize=page_size)
    canvas.showPage()
    canvas.save()

    with open_pdf(buffer.getvalue()) as document:
        image = render_pdf_page(document[0])

    assert image.width * image.height < 4_000_000
    assert max(image.size) <= 16_001
