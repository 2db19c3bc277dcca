import pytest

from app.extraction.raw_schedule import CalendarDate, RawEvent, RawTime, SlotDefinition
from tests.support.normalization import normalize_events, select_fields

DATE = CalendarDate(1, 3, 2027)
LEGEND = (
    SlotDefinition("1", RawTime(8), RawTime(8, 45)),
    SlotDefinition("2", RawTime(8, 55), RawTime(9, 40)),
    SlotDefinition("5", RawTime(14), RawTime(14, 45)),
    SlotDefinition("N", RawTime(19), RawTime(7), name="Night"),
)


@pytest.mark.parametrize(
    ("start_time", "end_time", "expected"),
    [
        (RawTime(9, 5), None, ("09:05", None, [])),
        (RawTime(22), RawTime(24), ("22:00", "00:00", [])),
        (RawTime(14, is_ambiguous=True), None, ("14:00", None, ["ambiguous_time"])),
        (None, RawTime(17), ("17:00", None, ["ambiguous_time"])),
        (RawTime(31), None, (None, None, ["ambiguous_time"])),
    ],
)
def test_times_are_formatted(start_time, end_time, expected):
    events = normalize_events(RawEvent("Shift", DATE, start_time=start_time, end_time=end_time))

    assert select_fields(events, "start_time", "end_time", "warnings") == [expected]


def test_overnight_shift_has_no_end_date():
    events = normalize_events(RawEvent("Shift", DATE, start_time=RawTime(22), end_time=RawTime(6)))

    assert select_fields(events, "end_time", "end_date") == [("06:00", None)]


@pytest.mark.parametrize(
    ("slot_codes", "expected"),
    [
        (("1", "2"), [("08:00", "09:40", [])]),
        (("1", "2", "5"), [("08:00", "09:40", []), ("14:00", "14:45", [])]),
        (("n",), [("19:00", "07:00", [])]),
        (("2", "3"), [(None, None, ["2", "3"])]),
        (("OFF",), [(None, None, ["OFF"])]),
    ],
)
def test_legend_resolves_the_slot_codes_that_it_defines(slot_codes, expected):
    events = normalize_events(RawEvent("A", DATE, slot_codes=slot_codes), slot_definitions=LEGEND)

    assert select_fields(events, "start_time", "end_time", "slot_codes") == expected


def test_legend_names_an_event_that_is_titled_with_its_code():
    events = normalize_events(RawEvent("N", DATE, slot_codes=("N",)), slot_definitions=LEGEND)

    assert select_fields(events, "title") == ["Night"]


@pytest.mark.parametrize(
    ("event_zone", "schedule_zone", "expected"),
    [
        ("Asia/Tokyo", "UTC", ("Asia/Tokyo", [])),
        (None, "america/new_york", ("America/New_York", [])),
        (None, None, (None, [])),
        ("Mars/Olympus", "UTC", (None, ["ambiguous_time"])),
    ],
)
def test_zone_of_the_event_outranks_that_of_the_schedule(event_zone, schedule_zone, expected):
    event = RawEvent("Call", DATE, start_time=RawTime(9), time_zone=event_zone)

    events = normalize_events(event, time_zone=schedule_zone)

    assert select_fields(events, "time_zone", "warnings") == [expected]
