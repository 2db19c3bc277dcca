import pytest

from app.extraction.participant_names import find_listed_name


@pytest.mark.parametrize(
    ("requested_name", "expected"),
    [
        ("wei  LI", "Wei Li"),
        ("Li Wei", "Li Wei"),
        ("Reed, Tom", "Tom Reed"),
        ("Tom", None),
        (None, None),
    ],
)
def test_word_order_is_ignored_unless_it_tells_two_people_apart(requested_name, expected):
    assert find_listed_name(requested_name, ["Li Wei", "Wei Li", "Tom Reed"]) == expected
