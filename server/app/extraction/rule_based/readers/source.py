"""Dispatches a source to the reader for its kind."""

from app.extraction.rule_based.document import Document
from app.extraction.rule_based.readers.image import read_image
from app.extraction.rule_based.readers.pdf import read_pdf
from app.extraction.rule_based.readers.text.reader import read_text
from app.extraction.sources import ImageSource, PdfSource, Source, TextSource


def read_source(source: Source) -> Document:
    """Read `source`. Images and PDFs are CPU-bound for seconds: call from a worker process."""
    match source:
        case TextSource():
            return read_text(source.text)
        case ImageSource():
            return read_image(source.content)
        case PdfSource():
            return read_pdf(source.content)
