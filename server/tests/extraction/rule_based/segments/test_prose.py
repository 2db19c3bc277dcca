import pytest

from tests.support.line_events import extract_text_events, summarize_events


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "The planning workshop will be held on 21 January from 10am to 3pm in Room B.",
            "2027-01-21 10:00-15:00 Planning workshop @ Room B",
        ),
        (
            "Please join us for a summer picnic on 5 June at Riverside Park.",
            "2027-06-05 Summer picnic @ Riverside Park",
        ),
        (
            "You have an appointment with Dr. Okafor on 16 Feb at 3:40 PM at Maple Dental.",
            "2027-02-16 15:40 Appointment with Dr. Okafor @ Maple Dental",
        ),
        ("Homework 1 is due January 22 at 11:59pm.", "2027-01-22 23:59 Homework 1 due"),
        ("Please return the consent form by 5 February.", "2027-02-05 Return the consent form"),
        ("Our quiz is on 5 February. We will be there from 7pm.", "2027-02-05 19:00 Quiz"),
        (
            "学校定于1月15日（周五）下午2:30在报告厅召开家长会，请准时参加。",
            "2027-01-15 14:30 家长会 @ 报告厅",
        ),
        (
            "下周三上午10点在302会议室开项目评审会，请提前准备",
            "2027-01-13 10:00 项目评审会 @ 302会议室",
        ),
    ],
)
def test_sentence_gives_title_and_location(text, expected):
    assert summarize_events(extract_text_events(text)) == [expected]


def test_sentence_is_kept_in_notes():
    (event,) = extract_text_events("Our quiz is on 5 February, so bring a pen.")

    assert event["notes"] == "Our quiz is on 5 February, so bring a pen."


def test_date_that_wraps_across_lines_is_rejoined():
    events = extract_text_events(
        "We are pleased to say that the annual retreat is on March",
        "19 from 9am to",
        "4pm at Lakeside Lodge.",
    )

    assert summarize_events(events) == ["2027-03-19 09:00-16:00 Annual retreat @ Lakeside Lodge"]


@pytest.mark.parametrize(
    "header",
    [
        "Sent: Friday, January 8, 2027 4:12 PM\n",
        "From: dana@example.com\nDate: 8 January 2027 16:12\n",
        "On Fri, 8 Jan 2027 at 16:12, Dana wrote:\n",
        "[08/01/2027, 16:12] Dana: ",
        "8 January 2027\n\n",
    ],
)
def test_date_of_message_is_not_an_event(header):
    events = extract_text_events(f"{header}Our quiz is on 5 February at 7pm.")

    assert summarize_events(events) == ["2027-02-05 19:00 Quiz"]
