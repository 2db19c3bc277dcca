import datetime
import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.errors import ApiError, ErrorCode
from app.extraction.llm.client import Completion
from app.extraction.llm.output_parsing import parse_completion
from app.extraction.llm.output_schema import OutputEvent, OutputSchedule
from app.extraction.normalization.schedule import normalize_schedule
from app.extraction.raw_schedule import CalendarDate, RawRecurrence
from tests.support.mock_provider import build_output_event, format_output

MATH = build_output_event("Math")
CHEM = build_output_event('Chem "}]}', notes="Bring {goggles}")
OUTPUT = format_output([MATH, CHEM])
TIMEOUT_ERROR = ApiError(ErrorCode.EXTRACTION_TIMEOUT, "model call timed out")


def list_raw_titles(schedule):
    return [event.title for event in schedule.events]


@pytest.mark.parametrize(
    "text",
    [
        OUTPUT,
        f"```json\n{OUTPUT}\n```",
        f"Here is the schedule:\n{OUTPUT}\nAnything else?",
        f'<think>Perhaps {{"events": []}}</think>\n{OUTPUT}',
        json.dumps(json.loads(OUTPUT), indent=2, sort_keys=True),
    ],
)
def test_reads_json_in_any_wrapping(text):
    schedule = parse_completion(Completion(text))

    assert list_raw_titles(schedule) == ["Math", 'Chem "}]}']
    assert not schedule.is_truncated


@pytest.mark.parametrize(
    "text",
    ["", "I cannot read this.", "{}", '{"events": 3}', OUTPUT[:-1], '{"a":' * 5_000],
    ids=["empty", "prose", "no events", "wrong type", "unclosed", "deep nesting"],
)
def test_rejects_finished_output_that_is_not_a_schedule(text):
    with pytest.raises(ApiError, match="model_invalid_output"):
        parse_completion(Completion(text))


@pytest.mark.parametrize(
    "invalid_event",
    [
        build_output_event("Bad", date="30 Feb"),
        build_output_event("Bad", date="2027-00-01"),
        build_output_event("Bad", date="soon"),
        build_output_event("Bad", time="25:00"),
        build_output_event("Bad", time="6:00 pm"),
        build_output_event("Bad", weeks="9-2"),
        build_output_event("Bad", repeat="monthly"),
        {"title": "Bad", "startTime": "09:00"},
        {"title": "Bad", "details": ["notes"]},
        {},
        "Bad",
        None,
    ],
)
def test_one_invalid_event_is_discarded_and_sets_is_truncated(invalid_event):
    schedule = parse_completion(Completion(format_output([invalid_event, MATH])))

    assert list_raw_titles(schedule) == ["Math"]
    assert schedule.is_truncated


def test_invalid_schedule_field_is_discarded_and_sets_is_truncated():
    schedule = parse_completion(Completion(format_output([MATH], term_start="spring")))

    assert (schedule.term_start_date, schedule.is_truncated) == (None, True)
    assert list_raw_titles(schedule) == ["Math"]


def test_output_cut_off_anywhere_in_an_event_keeps_only_the_earlier_events():
    first_length = OUTPUT.index(',{"title":"Chem')
    prefixes = [OUTPUT[:length] for length in range(first_length, len(OUTPUT) - len("]}"))]

    schedules = {parse_completion(Completion(prefix, TIMEOUT_ERROR)) for prefix in prefixes}

    assert [(list_raw_titles(item), item.is_truncated) for item in schedules] == [(["Math"], True)]


def test_output_cut_off_before_its_first_complete_event_raises_the_interruption():
    output = format_output([MATH], legend=[{"code": "D", "time": "07:00-19:00"}])

    with pytest.raises(ApiError, match="extraction_timeout"):
        parse_completion(Completion(output[: -len("}]}")], TIMEOUT_ERROR))


def test_interruption_after_the_complete_object_is_not_truncation():
    assert not parse_completion(Completion(OUTPUT, TIMEOUT_ERROR)).is_truncated


@pytest.mark.parametrize(
    ("event", "field_name", "expected"),
    [
        ({"title": "Math", "location": None, "notes": "Dr Li"}, "notes", "Dr Li"),
        ({"title": "Math", "details": [{"notes": "a"}, {"notes": "b"}]}, "notes", "a\nb"),
        (build_output_event("Math", codes=[3, 4]), "slot_codes", ("3", "4")),
        (build_output_event("Math", zone="Asia/Tokyo"), "time_zone", "Asia/Tokyo"),
        (
            build_output_event("Math", other_repeat="monthly"),
            "unsupported_recurrence_text",
            "monthly",
        ),
        (build_output_event("Math", until="30 Apr"), "warnings", ("unsupported_recurrence",)),
        (
            build_output_event("Math", uncertain=["date", "time", "text"]),
            "warnings",
            ("ambiguous_date", "ambiguous_time", "low_confidence"),
        ),
        (
            build_output_event("Math", repeat="Tue", interval=2, until="30 Apr"),
            "recurrence",
            RawRecurrence("WEEKLY", interval=2, weekdays=(1,), until_date=CalendarDate(30, 4)),
        ),
    ],
)
def test_converts_event_details(event, field_name, expected):
    schedule = parse_completion(Completion(format_output([event])))

    assert getattr(schedule.events[0], field_name) == expected


JSON_VALUES = st.recursive(
    st.none()
    | st.integers()
    | st.text()
    | st.sampled_from(["3 Mar", "99/99", "1 Jan 0000", "Mon", "24:00", "1-99", "daily", "\ud800"]),
    lambda values: st.lists(values, max_size=2) | st.dictionaries(st.text(), values, max_size=2),
    max_leaves=3,
)


def generate_objects(field_names):
    return st.dictionaries(st.sampled_from(sorted(field_names)), JSON_VALUES, max_size=2)


@settings(derandomize=True, deadline=None, max_examples=100)
@given(
    event_fields=generate_objects({*OutputEvent.model_fields, "details"}),
    schedule_fields=generate_objects(set(OutputSchedule.model_fields) - {"events"}),
)
def test_no_field_value_fails_the_other_events(event_fields, schedule_fields):
    output = format_output([MATH, {**CHEM, **event_fields}], **schedule_fields)

    schedule = parse_completion(Completion(output))
    response = normalize_schedule(
        schedule, capture_date=datetime.date(2027, 1, 9), locale=None, model_used="mock-model"
    )

    assert json.loads(response.model_dump_json())["events"][0]["title"] == "Math"
