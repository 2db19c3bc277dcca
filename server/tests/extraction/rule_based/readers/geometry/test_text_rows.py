import pytest

from app.extraction.rule_based.readers.geometry.text_rows import join_words
from tests.support.pages import build_page


@pytest.mark.parametrize(
    ("drawing", "expected"),
    [
        ("2027-03-\n14", "2027-03-14"),
        ("2027-\n03-14", "2027-03-14"),
        ("14/03/\n2027", "14/03/2027"),
        ("14-Mar-\n27", "14-Mar-27"),
        ("9:00-\n10:00", "9:00-\n10:00"),
    ],
)
def test_line_break_is_dropped_only_inside_a_date(drawing, expected):
    assert join_words(build_page(drawing).words) == expected
