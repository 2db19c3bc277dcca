import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.extraction.rule_based.document import Line, Page, Rule, Rules
from app.extraction.rule_based.readers.geometry.assembly import build_document
from tests.support.pages import build_page, build_word, list_contents

POSITIONS = st.integers(20, 80).map(lambda value: value * 5)
TEXTS = st.sampled_from(["Mon", "Tue", "3 March", "9:00", "10:00", "7", "Art", "数学"])
WORDS = st.builds(build_word, TEXTS, POSITIONS, POSITIONS, st.sampled_from([10, 10, 25]))
RULES = st.builds(Rule, POSITIONS, st.sampled_from([100, 200]), st.sampled_from([300, 450]))


def build_page_with_margins(header, body, footer):
    words = (build_word(header, 0, 20), build_word(body, 0, 200), build_word(footer, 0, 770))
    return Page(height=800, words=words)


@pytest.mark.parametrize(
    "footer", ["{}", "- {} -", "{}/2", "Page {} of 2", "第{}页", "Draft, page {}"]
)
def test_running_header_appears_once_and_footer_never(footer):
    pages = [
        build_page_with_margins("Spring term", "Art", footer.format(1)),
        build_page_with_margins("Spring term", "Law", footer.format(2)),
    ]

    assert list_contents(build_document(pages).blocks) == ["Spring term", "Art", "Law"]


def test_headers_that_differ_by_their_date_are_kept():
    pages = [
        build_page_with_margins("1 March", "Art", "1"),
        build_page_with_margins("2 March", "Law", "2"),
    ]

    assert list_contents(build_document(pages).blocks) == ["1 March", "Art", "2 March", "Law"]


def test_last_table_row_alone_on_the_next_page_is_a_table():
    pages = [build_page("09:00    Art\n10:00    Law"), build_page("11:00    Math")]

    assert list_contents(build_document(pages).blocks)[1] == [["11:00", "Math"]]


@settings(derandomize=True, deadline=None, max_examples=60)
@given(st.lists(WORDS, max_size=40, unique=True), st.lists(RULES), st.lists(RULES))
def test_every_character_of_any_page_appears_once(words, horizontal_rules, vertical_rules):
    page = Page(500, tuple(words), Rules(tuple(horizontal_rules), tuple(vertical_rules)))

    blocks = build_document([page]).blocks

    items = [
        item for block in blocks for item in ([block] if isinstance(block, Line) else block.cells)
    ]
    assert sort_characters(items) == sort_characters(words)


def sort_characters(items):
    return sorted(character for item in items for character in item.text if not character.isspace())
