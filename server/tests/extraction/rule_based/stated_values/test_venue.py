import pytest

from tests.support.line_events import extract_text_events
from tests.support.normalization import select_fields


@pytest.mark.parametrize(
    ("introduction", "expected"),
    [
        ("The course is on 4 March, Seminar Room 12.", "Seminar Room 12"),
        ("It will be held at Bramble Works.\n\n4 March", "Bramble Works"),
        ("4 March\n18 Mill Road, Ely", "18 Mill Road, Ely"),
        ("University of Ely\n4 March", "University of Ely"),
        ("Tutor's office\nBuilding 7\nAll levels\n4 March", None),
    ],
)
def test_venue_in_introduction_applies_to_programme(introduction, expected):
    events = extract_text_events("# Craft day", introduction, "9:00 Pottery", "10:00 Weaving")

    assert select_fields(events, "location") == [expected, expected]
