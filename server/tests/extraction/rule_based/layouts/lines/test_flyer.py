import pytest

from tests.support.line_events import extract_page_events, extract_text_events, summarize_events
from tests.support.normalization import select_fields


def test_flyer_combines_facts_from_separate_lines():
    events = extract_page_events(
        ("Blood Drive", 3),
        "Wednesday",
        "March 10",
        "Give an hour",
        "9 a.m. - 2:30 p.m.",
        "Parish Hall",
    )

    assert summarize_events(events) == ["2027-03-10 09:00-14:30 Blood Drive @ Parish Hall"]


@pytest.mark.parametrize(
    ("title_lines", "expected"),
    [
        ([("Drama Club presents", 2), ("Twelfth", 3.1), ("Night", 3)], "Twelfth Night"),
        ([("Seminar Series", 2), "No. 4", ("Single-atom catalysis", 1.7)], "Single-atom catalysis"),
        ([("Qx)", 4, 0.7), ("Poetry slam", 2)], "Poetry slam"),
        ([("TACO TUESDAY", 3)], "TACO TUESDAY"),
        ([("SEMINAR", 4), "No. 7", ("Tidal power", 2)], "SEMINAR: Tidal power"),
        ([("NOTICE", 3), "Topic: Fire drill"], "Fire drill"),
    ],
)
def test_flyer_is_titled_by_most_prominent_name(title_lines, expected):
    assert select_fields(extract_page_events(*title_lines, "March 9, 7pm"), "title") == [expected]


@pytest.mark.parametrize(
    "detail", ["RSVP by March 1", "Doors open 6:30pm", "Coffee at 6:45pm", "报名截止：3月1日"]
)
def test_flyer_keeps_secondary_date_or_time_in_notes(detail):
    events = extract_page_events(("Spring Gala", 3), "March 10", "7pm", detail)

    assert select_fields(events, "date", "start_time", "notes") == [("2027-03-10", "19:00", detail)]


@pytest.mark.parametrize(
    ("location_lines", "expected"),
    [
        (["Where:", "The Old Mill"], "The Old Mill"),
        (["Innovation Hub"], "Innovation Hub"),
        (["El Camino Grill", "1200 Main St"], "El Camino Grill, 1200 Main St"),
        (["Free Entry", "@spring_gala"], None),
    ],
)
def test_flyer_finds_venue_after_time(location_lines, expected):
    events = extract_page_events(("Spring Gala", 3), "March 10, 7pm", *location_lines)

    assert select_fields(events, "location") == [expected]


def test_flyer_with_several_performances_gives_one_event_each():
    events = extract_page_events(("Twelfth Night", 3), "March 5 at 7pm", "April 5 at 7pm")

    assert summarize_events(events) == [
        "2027-03-05 19:00 Twelfth Night",
        "2027-04-05 19:00 Twelfth Night",
    ]


def test_flyer_flags_poorly_recognised_date():
    (event,) = extract_page_events(("Spring Gala", 3), ("March 10, 2027, 7pm", 1, 0.6))

    assert event["warnings"] == ["low_confidence"]


def test_letter_is_not_titled_by_its_letterhead():
    events = extract_page_events(
        ("Maplewood School", 2), "Our winter concert is on January 28 at 6pm."
    )

    assert select_fields(events, "title") == ["Winter concert"]


def test_chinese_notice_gives_one_event():
    events = extract_text_events(
        "关于举办春季招聘会的通知",
        "各学院：",
        "一、时间",
        "3月12日（星期五）9:00—16:00",
        "二、地点",
        "活动中心",
        "请于3月5日前报名。",
        "2027年1月8日",
    )

    assert summarize_events(events) == ["2027-03-12 09:00-16:00 春季招聘会 @ 活动中心"]


def test_flyer_gives_weekly_time_to_listed_dates():
    dates = ["7 March Vertigo", "14 March Amélie", "21 March Ran", "28 March Heat"]

    events = extract_page_events(("Cinema Society", 3), *dates, "Sundays at 8pm")

    assert select_fields(events, "start_time") == ["20:00", "20:00", "20:00", "20:00"]
