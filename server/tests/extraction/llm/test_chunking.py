import pytest

from app.extraction.llm.chunking import split_pages, split_text
from app.extraction.llm.pages import EncodedImage, Page

LINE = "3 Mar 9:00 Math; Room B2\n"


def build_pages(page_count, text_length):
    return [
        Page(EncodedImage(f"image {number}"), text=str(number).ljust(text_length, "."))
        for number in range(1, page_count + 1)
    ]


def list_page_labels(parts):
    return [part for part in parts if isinstance(part, str) and part.startswith("[page")]


def list_image_urls(parts):
    return [part.data_url for part in parts if isinstance(part, EncodedImage)]


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [
        (LINE * 25, 1),
        (LINE * 100, 4),
        (LINE * 800, 10),
        ("3 Mar 9:00 Math; " * 100, 4),
        ("x" * 20_000, 1),
    ],
    ids=["short", "100 lines", "maximum length", "one line of clauses", "indivisible"],
)
def test_text_targets_cover_the_text_once(text, expected_count):
    targets = [chunk.target[0] for chunk in split_text(text)]

    assert len(targets) == expected_count
    assert "".join(targets) == text


def test_text_is_divided_between_lines():
    assert [chunk.target for chunk in split_text(LINE * 40)] == [(LINE * 20,), (LINE * 20,)]


def test_each_text_chunk_has_the_rest_of_the_text_as_context():
    chunk = split_text(LINE * 100)[1]

    assert (chunk.preceding_context, chunk.following_context) == ((LINE * 25,), (LINE * 50,))


@pytest.mark.parametrize("text", ["", " \r\n" * 1_000], ids=["empty", "white space"])
def test_blank_text_has_no_chunk(text):
    assert split_text(text) == []


@pytest.mark.parametrize(("page_count", "expected_count"), [(1, 1), (10, 10), (13, 10), (20, 10)])
def test_each_page_is_the_target_of_one_chunk(page_count, expected_count):
    chunks = split_pages(build_pages(page_count, text_length=100))

    labels = [label for chunk in chunks for label in list_page_labels(chunk.target)]
    assert len(chunks) == expected_count
    assert labels == [f"[page {number}]" for number in range(1, page_count + 1)]


def test_context_of_text_pages_has_no_image():
    chunk = split_pages(build_pages(5, text_length=100))[3]

    assert list_page_labels(chunk.preceding_context) == ["[page 1]", "[page 2]", "[page 3]"]
    assert list_image_urls(chunk.preceding_context) == []


def test_context_of_long_pages_is_limited_to_the_first_and_adjacent_pages():
    chunk = split_pages(build_pages(10, text_length=8_000))[5]

    context = chunk.preceding_context + chunk.following_context
    assert list_page_labels(context) == ["[page 1]", "[page 5]", "[page 7]"]


def test_context_of_scanned_pages_is_the_images_of_the_first_and_adjacent_pages():
    chunk = split_pages(build_pages(10, text_length=0))[5]

    assert list_image_urls(chunk.preceding_context) == ["image 1", "image 5"]
    assert list_image_urls(chunk.following_context) == ["image 7"]
