"""The content of one request, as extractors receive it."""

from dataclasses import dataclass, field


@dataclass(frozen=True)
class TextSource:
    text: str = field(repr=False)


@dataclass(frozen=True)
class ImageSource:
    content: bytes = field(repr=False)


@dataclass(frozen=True)
class PdfSource:
    content: bytes = field(repr=False)


Source = TextSource | ImageSource | PdfSource
