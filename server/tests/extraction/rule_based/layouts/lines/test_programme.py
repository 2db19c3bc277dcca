import pytest

from tests.support.line_events import extract_page_events, extract_text_events, summarize_events
from tests.support.normalization import select_fields


@pytest.mark.parametrize(
    "text",
    [
        "4 March\n0930 Pottery\n1030 Weaving\n1400 Glazing",
        "4 March\nAM 9:30 Pottery\nAM 10:30 Weaving\nPM 2:00 Glazing",
        "4 March\n9:30am Pottery\n10:30am Weaving\n2pm onwards Glazing",
        "9:30 Pottery\n10:30 Weaving\n14:00 Glazing\n\nWhen: 4 March 9:00-17:00",
        "When: 4 March 9:30-17:00\n9:30-10:00 Pottery\n10:30-11:00 Weaving\n14:00-15:00 Glazing",
        "4 March\n\nTown Hall\n\n9:30\n\nPottery\n\nAda Cole, Director\n\n10:30\n\nWeaving\n\n"
        "14:00\n\nGlazing",
    ],
)
def test_programme_layouts_give_same_events(text):
    assert select_fields(extract_text_events(text), "date", "start_time", "title") == [
        ("2027-03-04", "09:30", "Pottery"),
        ("2027-03-04", "10:30", "Weaving"),
        ("2027-03-04", "14:00", "Glazing"),
    ]


def test_years_at_line_starts_are_not_times():
    assert extract_text_events("2005 Founded", "2010 First kiln", "2020 New studio") == []


def test_two_sessions_under_headline_are_events():
    events = extract_text_events("4 March 9:00-12:00", "Pottery (9-10am)", "Weaving (10am-noon)")

    assert select_fields(events, "title") == ["Pottery", "Weaving"]


def test_titled_day_heading_takes_time_from_its_text():
    events = extract_text_events(
        "## 4 March - Canal cruise",
        "A slow boat through the old town, 5pm",
        "## 5 March - Farewell supper",
        "Three courses and a speech, 7pm",
    )

    assert summarize_events(events) == [
        "2027-03-04 17:00 Canal cruise",
        "2027-03-05 19:00 Farewell supper",
    ]


def test_each_matchup_under_date_is_event():
    events = extract_text_events(
        "6 March", "Otters v Herons", "Pike v Newts", "13 March", "Newts v Otters", "Pike v Herons"
    )

    assert summarize_events(events) == [
        "2027-03-06 Otters v Herons",
        "2027-03-06 Pike v Newts",
        "2027-03-13 Newts v Otters",
        "2027-03-13 Pike v Herons",
    ]


def test_calendar_app_prints_end_time_beside_location():
    events = extract_page_events(
        "March 4", "Dentist\t9:00 AM", "12 Mill Road\t10:00 AM", "Review 1:00 PM", "Zoom 1:30 PM"
    )

    assert summarize_events(events) == [
        "2027-03-04 09:00-10:00 Dentist @ 12 Mill Road",
        "2027-03-04 13:00-13:30 Review @ Zoom",
    ]


def test_numbered_chinese_item_is_titled_by_its_name():
    events = extract_text_events(
        "一、春假：4月6日（农历二月三十）至9日放假，共4天。全体师生在4月10日（星期六）照常到校。",
        "二、秋假：11月3日至5日放假，共3天。全体师生在11月6日（星期六）照常到校。",
    )

    assert summarize_events(events) == [
        "2027-04-06..2027-04-09 春假",
        "2027-11-03..2027-11-05 秋假",
    ]


def test_untitled_date_range_takes_title_of_its_section():
    events = extract_text_events(
        "Summer term", "12 April - 28 May", "Half-term: 31 May - 4 June", "7 June - 16 July"
    )

    assert select_fields(events, "title") == ["Summer term", "Half-term", "Summer term"]


def test_week_number_without_day_is_not_event():
    events = extract_text_events("4 March Sets", "Essay (hand in by week 3)", "11 March Maps")

    assert select_fields(events, "title") == ["Sets", "Maps"]


def test_appointment_below_programme_stays_event():
    events = extract_text_events("9:00 Pottery", "10:00 Weaving", "Dentist 4 March 3pm")

    assert select_fields(events, "title") == ["Pottery", "Weaving", "Dentist"]


def test_untitled_hours_on_another_day_stay_event():
    events = extract_text_events("3 March 9:00-17:00", "4 March 10:00 Dentist")

    assert select_fields(events, "date") == ["2027-03-03", "2027-03-04"]
