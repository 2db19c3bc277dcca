import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.extraction.rule_based.document import Line
from app.extraction.rule_based.readers.text.reader import read_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("* **6 pm** - _Kick off_", "6 pm - Kick off"),
        ("> - [x] `Review` &amp; merge", "Review & merge"),
        ("•\tLunch", "Lunch"),
        ("2. Lunch", "Lunch"),
        ("[Intro](https://example.com/a_(b)) ![logo](a.png)", "Intro"),
        ("`Intro <https://example.com>`_", "Intro"),
        (".. note:: Times are UTC", "Times are UTC"),
        ("~~3 March~~ 4 March<!-- 5\nMarch -->", "4 March"),
        ("好的~~明天见~~", "好的~~明天见~~"),
        ("snake_case_name 2*3*4 C# #12", "snake_case_name 2*3*4 C# #12"),
        ("9.30 Welcome", "9.30 Welcome"),
        ("3、4节 物理", "3、4节 物理"),
    ],
)
def test_markup_is_removed(text, expected_text):
    assert [line.text for line in read_text(text).blocks] == [expected_text]


@pytest.mark.parametrize(
    ("text", "expected_prominence"),
    [("# Day", 2.0), ("## Day ##", 1.7), ("Day\n===", 2.0), ("**Day**", 1.1), ("Day", 1.0)],
)
def test_heading_has_prominence(text, expected_prominence):
    assert read_text(text).blocks == (Line("Day", expected_prominence, starts_paragraph=True),)


def test_blank_line_starts_a_paragraph():
    lines = read_text("a\r\nb\r\n\r\nc").blocks

    assert [line.starts_paragraph for line in lines] == [True, False, True]


FRAGMENTS = ["|", "\t", ",", ";", '"', " ", "    ", "\n", "\n", "---", "**", "# ", "Mon", "1", "课"]


@settings(derandomize=True, deadline=None, max_examples=200)
@given(st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=2), max_size=60).map("".join))
def test_any_text_gives_blocks_with_content(text):
    blocks = read_text(text).blocks

    assert all(block.text if isinstance(block, Line) else block.cells for block in blocks)


@pytest.mark.parametrize(
    "text",
    [
        ":seedling: Soil basics",
        "## Soil basics {#soil}",
        "Soil basics[^1]",
        "Soil basics ([slides](a.pdf), [notes](b.pdf))",
        "Soil basics [[slides](a.pdf)] [[video]](b.mp4)",
        '<img src="leaf.png"> Soil basics',
    ],
)
def test_markup_without_readable_text_is_removed(text):
    assert [line.text for line in read_text(text).blocks] == ["Soil basics"]


@pytest.mark.parametrize("tag", ["s", "del", "strike"])
def test_date_struck_out_with_html_is_removed(tag):
    document = read_text(f"Rehearsal <{tag}>4 May</{tag}> 11 May")

    assert [line.text for line in document.blocks] == ["Rehearsal 11 May"]
