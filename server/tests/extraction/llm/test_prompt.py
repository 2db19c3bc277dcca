"""The prompt, its examples and the output schema must agree."""

import openai
import pytest

from app.extraction.llm.messages import SYSTEM_PROMPT
from app.extraction.llm.output_schema import OutputEvent, OutputSchedule
from tests.support.api import build_text_body
from tests.support.mock_provider import create_text_reply

TIMETABLE_OUTPUT, ROSTER_OUTPUT = [
    line for line in SYSTEM_PROMPT.splitlines() if line.lstrip().startswith('{"title"')
]


def select_fields(events, *names):
    return [tuple(event[name] for name in names) for event in events]


@pytest.fixture
def timetable(client, provider):
    provider.set_reply(create_text_reply(TIMETABLE_OUTPUT))
    return client.post("/extract", json=build_text_body("timetable")).json()


@pytest.fixture
def extract_roster(client, provider):
    provider.set_reply(create_text_reply(ROSTER_OUTPUT))
    return lambda name: client.post(
        "/extract", json=build_text_body("roster", participantName=name)
    ).json()


@pytest.mark.parametrize("name", sorted({*OutputSchedule.model_fields, *OutputEvent.model_fields}))
def test_prompt_describes_each_field(name):
    assert f"`{name}`" in SYSTEM_PROMPT


def test_schema_is_unchanged_by_the_strict_conversion_of_the_sdk():
    strict_schema = openai.pydantic_function_tool(OutputSchedule)["function"]["parameters"]

    assert OutputSchedule.model_json_schema() == strict_schema


def test_timetable_example_gives_dates_computed_from_the_term(timetable):
    assert select_fields(timetable["events"], "title", "date", "endDate", "recurrence") == [
        ("CS 101", "2027-01-11", None, "FREQ=WEEKLY"),
        ("CS 101", "2027-01-13", None, "FREQ=WEEKLY"),
        ("CS 101", "2027-01-15", None, "FREQ=WEEKLY"),
        ("物理", "2027-01-11", None, None),
        ("Midterm", "2027-03-10", None, None),
        ("Reading week", "2027-03-15", "2027-03-19", None),
    ]


def test_timetable_example_gives_term_dates(timetable):
    assert (timetable["termStartDate"], timetable["termEndDate"]) == ("2027-01-11", "2027-04-30")


def test_timetable_example_gives_weeks_periods_and_zone(timetable):
    fields = select_fields(timetable["events"], "weekNumbers", "slotCodes", "timeZone")

    assert fields[3] == ([1, 3, 5, 7], ["1", "2"], "America/New_York")


def test_roster_example_takes_times_from_the_legend(extract_roster):
    events = extract_roster("ana silva")["events"]

    assert select_fields(events, "title", "date", "startTime", "endTime", "slotCodes") == [
        ("Night", "2027-05-03", "19:00", "07:00", []),
        ("OFF", "2027-05-04", None, None, ["OFF"]),
    ]


def test_roster_example_gives_the_covered_date_range(extract_roster):
    covered_date_range = extract_roster("Silva, Ana")["coveredDateRange"]

    assert covered_date_range == {"startDate": "2027-05-03", "endDate": "2027-05-05"}


@pytest.mark.parametrize("participant_name", [None, "Ana Costa"])
def test_roster_gives_names_and_no_events_without_a_matching_name(extract_roster, participant_name):
    roster = extract_roster(participant_name)

    assert (roster["participantNames"], roster["events"]) == (["Silva, Ana", "Chen, Wei"], [])
