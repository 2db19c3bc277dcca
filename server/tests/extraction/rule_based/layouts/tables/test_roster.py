import pytest

from app.extraction.raw_schedule import CalendarDate
from app.extraction.rule_based.timing import Timing
from app.extraction.rule_based.tokens.token_types import MonthToken
from tests.support.normalization import select_fields
from tests.support.tables import build_table, extract_table, extract_table_events

PEOPLE_AS_ROWS = """
    Name       | Band | 1 Feb | 2 Feb | 3 Feb
    Tom Reed   | 5    | D     | D     | N
    Priya Nair | 6    | N     | OFF   | D
    Total      |      | 2     | 1     | 2
"""
PEOPLE_AS_COLUMNS = """
    Date  | Day | Tom Reed | Priya Nair
    1 Feb | Mon | D        | N
    2 Feb | Tue | D        | OFF
    3 Feb | Wed | N        | D
"""


@pytest.mark.parametrize("text", [PEOPLE_AS_ROWS, PEOPLE_AS_COLUMNS])
@pytest.mark.parametrize("participant_name", [None, "Someone Else"])
def test_roster_lists_names_and_no_events_until_one_matches(text, participant_name):
    response = extract_table(text, participant_name=participant_name)

    assert (response["participant_names"], response["events"]) == (["Tom Reed", "Priya Nair"], [])


@pytest.mark.parametrize("text", [PEOPLE_AS_ROWS, PEOPLE_AS_COLUMNS])
@pytest.mark.parametrize("participant_name", ["Priya Nair", " PRIYA  nair"])
def test_shift_codes_of_the_participant_become_slot_codes(text, participant_name):
    events = extract_table_events(text, participant_name=participant_name)

    assert select_fields(events, "title", "date", "slot_codes") == [
        ("N", "2027-02-01", ["N"]),
        ("OFF", "2027-02-02", ["OFF"]),
        ("D", "2027-02-03", ["D"]),
    ]


def test_covered_dates_span_the_header():
    response = extract_table(PEOPLE_AS_ROWS)

    assert response["covered_date_range"] == {"start_date": "2027-02-01", "end_date": "2027-02-03"}


def test_roster_of_25_people_by_31_days_gives_one_row():
    header = " | ".join(["Name", *map(str, range(1, 32))])
    rows = [
        " | ".join([f"Nurse {index}", *(["D", "N", "OFF"] * 20)[index : index + 31]])
        for index in range(25)
    ]

    events = extract_table_events(
        "\n".join([header, *rows]), month=MonthToken(0, 0, 3, 2027), participant_name="Nurse 22"
    )

    assert select_fields(events, "title") == ["N", "OFF", "D"] * 10 + ["N"]
    assert (events[0]["date"], events[-1]["date"]) == ("2027-03-01", "2027-03-31")


def test_weekday_initials_identify_the_month():
    events = extract_table_events("""
        姓名 | 26 | 27 | 28 | 1  | 2
        :    | 五 | 六 | 日 | 一 | 二
        王芳 | 白 |    |    | 夜 |
    """)

    assert select_fields(events, "date") == ["2027-02-26", "2027-03-01"]


def test_row_of_months_dates_the_day_numbers():
    events = extract_table_events("""
        Month | April | May | < | < | <
        Name  | 30    | 1   | 2 | 3 | 4
        Ann   | D     | N   |   |   |
    """)

    assert select_fields(events, "date") == ["2027-04-30", "2027-05-01"]


@pytest.mark.parametrize(
    "text",
    [
        "Staff | 1 Feb | 2 Feb\nAmy | 9-5 | 2200-0600\nBen | OFF | 9-5",
        "Staff | 1 Feb | < | 2 Feb | <\n | In | Out | In | Out\n"
        "Amy | 09:00 | 17:00 | 22:00 | 06:00\nBen | | | 09:00 | 17:00",
    ],
)
def test_hours_in_cells_become_times(text):
    events = extract_table_events(text, participant_name="Amy")

    assert select_fields(events, "title", "start_time", "end_time", "slot_codes") == [
        ("Shift", "09:00", "17:00", []),
        ("Shift", "22:00", "06:00", []),
    ]


def test_stacked_weeks_are_one_roster():
    text = """
        Name | 1 Feb | 2 Feb
        Amy  | D     |
        Ben  | N     | N
        Name | 8 Feb | 9 Feb
        Amy  |       | N
    """

    response = extract_table(text, participant_name="Amy")

    assert response["participant_names"] == ["Amy", "Ben"]
    assert select_fields(response["events"], "date") == ["2027-02-01", "2027-02-09"]


def test_weekdays_fall_in_the_week_of_the_heading():
    day_timing = Timing(date=CalendarDate(18, 1, 2027))

    events = extract_table_events("Name | Mon | Tue\nAmy | | D", day_timing=day_timing)

    assert select_fields(events, "date", "recurrence") == [("2027-01-19", None)]


def test_legend_in_the_last_row_gives_the_times():
    events = extract_table_events("Name | 1 Feb | 2 Feb\nAmy | N |\nN = 19:00-07:00 | < | <")

    assert select_fields(events, "start_time", "end_time") == [("19:00", "07:00")]


def test_groups_with_class_times_are_not_people():
    response = extract_table("Squad | Mon | Wed\nJuniors | 17:00-18:00 |\nSeniors | | 18:00-20:00")

    assert response["participant_names"] == []
    assert select_fields(response["events"], "title") == ["Juniors", "Seniors"]


def test_people_with_one_name_stay_apart():
    response = extract_table(
        "Name | 1 Feb | 2 Feb\nHall | D |\nHall | N |", participant_name="Hall (2)"
    )

    assert response["participant_names"] == ["Hall", "Hall (2)"]
    assert select_fields(response["events"], "title") == ["N"]


def test_only_person_on_a_later_page_is_not_the_user():
    response = extract_table(
        "Name | 1 Feb | 2 Feb\nZoe Adams | D | D",
        previous_table=build_table(PEOPLE_AS_ROWS),
        participant_name="Tom Reed",
    )

    assert (response["participant_names"], response["events"]) == (["Zoe Adams"], [])


@pytest.mark.parametrize(
    "corner", ["Staff//Name", "Date//Name", "姓名//日期", "姓//名", "Employee//(role)"]
)
def test_name_header_may_have_a_line_break(corner):
    response = extract_table(f"""
        {corner} | Mon   | Tue
        Tom      | Tills | Bakery
        Priya    | Stock | Tills
    """)

    assert response["participant_names"] == ["Tom", "Priya"]


def test_participant_may_be_named_surname_first():
    events = extract_table_events(PEOPLE_AS_ROWS, participant_name="Nair, Priya")

    assert select_fields(events, "title") == ["N", "OFF", "D"]
