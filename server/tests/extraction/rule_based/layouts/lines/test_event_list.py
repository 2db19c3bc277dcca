import pytest

from tests.support.line_events import extract_page_events, extract_text_events, summarize_events
from tests.support.normalization import select_fields


@pytest.mark.parametrize(
    "text",
    [
        "Thu 4 March\n9:00 Pottery, Room 1\nFri 5 March\n10:00 Weaving, Room 2",
        "Thursday\n4 March\nPottery 9:00 Room 1\nFriday\n5 March\nWeaving 10:00 Room 2",
        "4 March\n9:00\nPottery\nRoom 1\n5 March\n10:00\nWeaving\nRoom 2",
        "4 March\nPottery\n9:00\nRoom 1\n5 March\nWeaving\n10:00\nRoom 2",
        "Pottery\n4 March\n9:00\nRoom 1\nWeaving\n5 March\n10:00\nRoom 2",
        "Pottery\n9:00\n4 March\nRoom 1\n\nWeaving\n10:00\n5 March\nRoom 2",
        "Craft centre\nPottery\n4 March 9:00\nRoom 1\nWeaving\n5 March 10:00\nRoom 2",
        "Title: Pottery\nWhen: 4 March 9:00\nWhere: Room 1\n"
        "Title: Weaving\nWhen: 5 March 10:00\nWhere: Room 2",
        "主题：Pottery\n地点：Room 1\n时间：3月4日 9:00\n\n"
        "主题：Weaving\n地点：Room 2\n时间：3月5日 10:00",
        "4-5 March\nDay 1\n9:00 Pottery, Room 1\nDay 2\n10:00 Weaving, Room 2",
        "4-5 March\nThursday\n9:00 Pottery, Room 1\nFriday\n10:00 Weaving, Room 2",
        "Week of 1 March\nThu 9:00 Pottery, Room 1\nFri 10:00 Weaving, Room 2",
    ],
)
def test_list_layouts_give_same_events(text):
    assert summarize_events(extract_text_events(text)) == [
        "2027-03-04 09:00 Pottery @ Room 1",
        "2027-03-05 10:00 Weaving @ Room 2",
    ]


def test_lines_under_entry_become_notes():
    events = extract_text_events(
        "4 March", "9:00 Why we test", "Ana Ruiz", "10:00 Panel", "11:00 Close"
    )

    assert select_fields(events, "title", "notes")[0] == ("Why we test", "Ana Ruiz")


def test_relative_day_in_title_does_not_change_date():
    events = extract_text_events("4 March", "9:00-9:30 Cities of tomorrow", "9:30-10:00 Panel")

    assert select_fields(events, "date", "title") == [
        ("2027-03-04", "Cities of tomorrow"),
        ("2027-03-04", "Panel"),
    ]


@pytest.mark.parametrize("remark", ["Ana will show what changes on June 1.", "Slides due June 1"])
def test_date_in_remark_does_not_start_new_day(remark):
    events = extract_text_events("4 March", "9:00 Keynote", remark, "10:00 Panel")

    assert select_fields(events, "date", "title")[-1] == ("2027-03-04", "Panel")


def test_row_number_before_date_is_not_day():
    events = extract_text_events("1 Feb 12 Sets", "2 Feb 19 Maps")

    assert summarize_events(events) == ["2027-02-12 Sets", "2027-02-19 Maps"]


def test_portal_paste_takes_title_from_course_heading():
    events = extract_text_events(
        "GEOG 210 - Rivers",
        "4410",
        "LEC",
        "Th 4:00PM - 5:20PM",
        "EV 204",
        "Ana Ruiz",
        "01/11/2027 - 04/09/2027",
        "4411",
        "LAB",
        "F 8:30AM - 9:20AM",
        "TBA",
        "Staff",
        "01/18/2027 - 04/09/2027",
    )

    assert select_fields(events, "date", "title", "location", "recurrence") == [
        ("2027-01-14", "GEOG 210 - Rivers", "EV 204", "FREQ=WEEKLY;UNTIL=20270409"),
        ("2027-01-22", "GEOG 210 - Rivers", None, "FREQ=WEEKLY;UNTIL=20270409"),
    ]


def test_course_component_is_added_to_course_title():
    events = extract_text_events(
        "GEOG 210 Rivers", "M 2:10 - 3:00 PM EV 204 Final Exam: Mar 19 at 8am"
    )

    assert summarize_events(events) == [
        "2027-01-11 14:10-15:00 GEOG 210 Rivers @ EV 204",
        "2027-03-19 08:00 GEOG 210 Rivers Final Exam",
    ]


def test_start_and_end_labels_give_one_event():
    events = extract_text_events(
        "Title: Backup",
        "Start: 2027-02-06 09:00",
        "End: 2027-02-08 11:00",
        "",
        "Title: Upgrade",
        "Start: 2027-02-13 09:00",
        "End: 11:30",
    )

    assert summarize_events(events) == [
        "2027-02-06..2027-02-08 09:00-11:00 Backup",
        "2027-02-13 09:00-11:30 Upgrade",
    ]


def test_shift_app_screen_gives_working_days_only():
    events = extract_page_events(
        "9:41",
        "Mon",
        "11",
        "6:00a - 2:30p",
        "Barista",
        "8.5 hours",
        "Tue",
        "Not scheduled",
        "12",
        "Wed\t11:00a - 7:00p",
        "13\tCashier",
    )

    assert summarize_events(events) == [
        "2027-01-11 06:00-14:30 Barista",
        "2027-01-13 11:00-19:00 Cashier",
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Monday\n6pm Spin\nTuesday\n7pm Boxing", ["FREQ=WEEKLY", "FREQ=WEEKLY"]),
        ("Karate\nMon 6-7pm\nTue 7-8pm", ["FREQ=WEEKLY", "FREQ=WEEKLY"]),
        ("Dentist Mon 6pm\nHaircut Tue 7pm", [None, None]),
        ("Shifts next week\nMon 6-7pm\nTue 7-8pm", [None, None]),
        ("Trip itinerary\nMonday\n6pm Ferry\nTuesday\n7pm Opera", [None, None]),
    ],
)
def test_bare_weekdays_repeat_only_in_timetable(text, expected):
    assert select_fields(extract_text_events(text), "recurrence") == expected


def test_programme_order_decides_half_of_day():
    events = extract_text_events("22 May", "11:00 Photos", "2:00 Vows", "5:00 Toasts", "8:00 Dance")

    assert select_fields(events, "start_time") == ["11:00", "14:00", "17:00", "20:00"]


def test_programme_continues_past_midnight():
    events = extract_text_events("22 May", "10pm Dance", "12:30am Snacks", "2am Taxis")

    assert select_fields(events, "date") == ["2027-05-22", "2027-05-23", "2027-05-23"]


def test_date_in_footer_applies_to_programme():
    events = extract_text_events(
        "9:00 Welcome", "10:00 Lecture", "11:00 Prizes", "See you on 6 April"
    )

    assert select_fields(events, "date") == ["2027-04-06", "2027-04-06", "2027-04-06"]
