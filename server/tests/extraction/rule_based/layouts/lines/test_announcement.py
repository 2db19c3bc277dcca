import pytest

from tests.support.line_events import extract_page_events, extract_text_events, summarize_events
from tests.support.normalization import select_fields


@pytest.mark.parametrize(
    "text",
    [
        'date: 2027-02-20\ntitle: "Seed Swap"\n\nTuesday 9 March 2027, 7pm',
        "# Seed Swap\nPosted by Kit on 2 March 2027\n\nWe gather on 9 March at 7pm.",
        "# Seed Swap\n## Event information\nWhen: 9 March, 7pm",
        "# Seed Swap - 9 March, 7pm\nEveryone is welcome.\n# What to pack in a basket",
        "# :seedling: Seed Swap\n9 March, 7pm",
        "Seed Swap\nDate: 9 March\nTime: 7pm\nAbstract: Sown on 3 June 2021, watered at 6am",
        "Seed Swap on 9 March\nTime: 7pm\nSet-up from 6pm\nBring envelopes",
        "The Seed Swap will be held on 9 March at 7pm.\n\nMinutes of the swap held on 2 March 2026",
        "The Seed Swap is on 9 March at 7pm. It is for plants that you sow by hand after 20 March.",
        "Hi all,\nOur guest will give a talk on Seed Swap.\nWe start on 9 March at 7pm.",
    ],
)
def test_announcement_gives_one_titled_event(text):
    assert summarize_events(extract_text_events(text)) == ["2027-03-09 19:00 Seed Swap"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("9 March, 7pm\n\nVenue is Bramble Works, Ely", "Bramble Works, Ely"),
        ("9 March, 7pm\nBramble Works", "Bramble Works"),
        ("When and where: 9 March, 7pm at Bramble Works", "Bramble Works"),
        ("时间 3月9日 19:00\n\n地点 绿野书店", "绿野书店"),
        ("It takes place on 9 March in Porto.", "Porto"),
        ("We gather on the Common on 9 March.", "Common"),
        ("We gather on 9 March on the beach at Coral Bay.", "Coral Bay"),
        ("At the end we tidy up. We meet on 9 March in room KB 204.", "room KB 204"),
    ],
)
def test_announcement_finds_venue(text, expected):
    assert select_fields(extract_text_events("# Seed Swap", text), "location") == [expected]


def test_start_and_end_labels_may_name_the_event():
    events = extract_text_events("Biology", "9 March", "Exam starts: 9am", "Exam ends: 11am")

    assert summarize_events(events) == ["2027-03-09 09:00-11:00 Biology"]


def test_sentence_about_part_of_event_is_not_second_event():
    events = extract_text_events(
        "Harvest Fete", "We open on 9 October from noon until 4pm. The dog show is at 2pm."
    )

    assert summarize_events(events) == ["2027-10-09 12:00-16:00 Harvest Fete"]


def test_sentence_that_names_another_event_is_second_event():
    events = extract_text_events("The concert is on 9 March at 7pm. Forms are due on 12 March.")

    assert summarize_events(events) == ["2027-03-09 19:00 Concert", "2027-03-12 Forms due"]


def test_front_matter_with_end_dates_event():
    events = extract_text_events(
        "title: Seed Swap", "date: 2027-03-09T10:00:00+00:00", "end: 2027-03-09T13:00:00+00:00"
    )

    assert summarize_events(events) == ["2027-03-09 10:00-13:00 Seed Swap"]


def test_traditional_chinese_labels_give_one_event():
    events = extract_text_events(
        "# 種子交換", "活動時間：2027/03/09 (二) 19:00", "報名截止：3月1日"
    )

    assert summarize_events(events) == ["2027-03-09 19:00 種子交換"]


def test_call_to_book_is_not_title():
    events = extract_page_events(
        ("Lantern Parade", 2), "March 9, 7pm", ("Tickets at the door", 2.5)
    )

    assert select_fields(events, "title") == ["Lantern Parade"]


def test_title_comes_from_the_sentence_that_states_the_time():
    events = extract_text_events(
        "We have a leaflet for the club event on 9 March. The Seed Fair is on 9 March at 7pm."
    )

    assert summarize_events(events) == ["2027-03-09 19:00 Seed Fair"]


@pytest.mark.parametrize(
    "text",
    [
        "Please return the form by 5 March at 5pm.\nWhen: 9 March, 7pm",
        "请于3月5日17:00前提交表格。\n二、时间与地点\n3月9日19:00，自带信封",
    ],
)
def test_labelled_time_under_a_deadline_is_the_event(text):
    events = extract_text_events("# Seed Swap", text)

    assert summarize_events(events) == ["2027-03-09 19:00 Seed Swap"]


def test_large_date_on_the_last_line_is_the_date_of_the_notice():
    events = extract_page_events(
        ("Seed Swap", 2), "When: 9 March, 7pm", "Bring envelopes", ("2 March 2027", 1.3)
    )

    assert summarize_events(events) == ["2027-03-09 19:00 Seed Swap"]


def test_relative_days_in_slogans_are_not_events():
    events = extract_page_events(
        "For a Greener Tomorrow",
        ("Seed Swap", 2),
        "Plant Today, Harvest Tomorrow",
        "9 March, 7pm",
    )

    assert summarize_events(events) == ["2027-03-09 19:00 Seed Swap"]
