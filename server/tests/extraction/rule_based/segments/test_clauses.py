import pytest

from tests.support.line_events import extract_text_events, summarize_events


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("4 March: Maths 9am, Art 11am", ["2027-03-04 09:00 Maths", "2027-03-04 11:00 Art"]),
        ("4 March 9am Maths 11am Art", ["2027-03-04 09:00 Maths", "2027-03-04 11:00 Art"]),
        ("Play March 4 and 5, 7pm", ["2027-03-04 19:00 Play", "2027-03-05 19:00 Play"]),
        ("Play 4 March 2pm & 7pm", ["2027-03-04 14:00 Play", "2027-03-04 19:00 Play"]),
        ("3月1日 开学 4月22日 运动会", ["2027-03-01 开学", "2027-04-22 运动会"]),
        (
            "The rehearsal is on 4 March at 6pm and the concert is on 5 March at 7pm.",
            ["2027-03-04 18:00 Rehearsal", "2027-03-05 19:00 Concert"],
        ),
    ],
)
def test_line_with_repeated_tokens_gives_several_events(text, expected):
    assert summarize_events(extract_text_events(text)) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Talk 4 March 4pm (tea at 3:30pm)", "2027-03-04 16:00 Talk"),
        ("Webinar 4 March 9am PT / 12pm ET", "2027-03-04 09:00 Webinar"),
        ("4 March Tickets for 5 June", "2027-03-04 Tickets for 5 June"),
        ("The review has moved from 2 March 2pm to 4 March 4pm.", "2027-03-04 16:00 Review"),
        ("The review on 4 March has moved from 2pm to 4pm.", "2027-03-04 16:00 Review"),
        ("原定于3月2日下午2点的答疑改到3月4日下午4点。", "2027-03-04 16:00 答疑"),
    ],
)
def test_line_that_restates_or_qualifies_its_time_gives_one_event(text, expected):
    assert summarize_events(extract_text_events(text)) == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Dinner tomorrow at 8", "20:00"),
        ("Breakfast tomorrow at 6", "06:00"),
        ("Film tonight 8:30", "20:30"),
    ],
)
def test_words_of_clause_decide_half_of_day(text, expected):
    (event,) = extract_text_events(text)

    assert (event["start_time"], event["warnings"]) == (expected, [])
