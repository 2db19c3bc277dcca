from dataclasses import replace

import pytest

from app.extraction.raw_schedule import CalendarDate, RawEvent, RawRecurrence, RawTime
from app.extraction.rule_based.plausibility import flag_implausible_events
from tests.support.line_events import extract_text_events

EVENT = RawEvent("Pottery", CalendarDate(4, 3), start_time=RawTime(9), end_time=RawTime(10))
WEEKLY = RawRecurrence("WEEKLY", weekdays=(0,))


@pytest.mark.parametrize(
    "changes",
    [
        {"title": "Pottery 10:30"},
        {"title": "October"},
        {"title": "of the Board"},
        {"title": "Course information"},
        {"title": "Pottery " * 20},
        {"location": "Pottery"},
        {"end_time": RawTime(8)},
        {"recurrence": WEEKLY, "start_time": None, "end_time": None},
    ],
)
def test_malformed_event_is_flagged(changes):
    (event,) = flag_implausible_events([replace(EVENT, **changes)], document_title=None)

    assert event.warnings == ("low_confidence",)


@pytest.mark.parametrize(
    "changes",
    [{"start_time": None}, {"end_time": None}, {"recurrence": WEEKLY}, {"title": "Craft day"}],
)
def test_event_that_differs_from_majority_is_flagged(changes):
    events = flag_implausible_events([EVENT, EVENT, EVENT, replace(EVENT, **changes)], "Craft day")

    assert [event.warnings for event in events] == [(), (), (), ("low_confidence",)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("4 March Sets\n11 March Maps\nThe portal will be slow on 20 March.", ["Portal"]),
        ("Date|Topic\n4 March|Sets\n11 March|Maps\n\nChecked 2 March\nQuiz 9 March", ["Checked"]),
        ("Hello!\nSun at last.\nWe are hosting a picnic.\nBring hats\nWhen: 9 May 1pm", ["Picnic"]),
        ("4 March\n9:00\nKilns\nGlaze\nClay\n10:00\nLooms", ["Kilns"]),
    ],
)
def test_mentioned_date_or_guessed_title_is_flagged(text, expected):
    events = extract_text_events(text)

    assert [event["title"] for event in events if "low_confidence" in event["warnings"]] == expected


def test_two_classes_in_one_weekly_slot_are_flagged():
    pottery = replace(EVENT, recurrence=WEEKLY)
    weaving = replace(pottery, title="Weaving")
    glazing = replace(pottery, title="Glazing", start_time=RawTime(8))

    events = flag_implausible_events([pottery, weaving, glazing, glazing], document_title=None)

    assert [event.title for event in events if event.warnings] == ["Pottery", "Weaving"]
