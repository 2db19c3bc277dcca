import pytest

from app.extraction.rule_based.document import Document
from app.extraction.rule_based.parsing import parse_document
from tests.support.line_events import extract_text, extract_text_events, summarize_events
from tests.support.normalization import select_fields

SCHEDULE_TEXT = "Math Wed 3 Mar 9:00-10:30 Room B2\nChem Thu 4 Mar 14:00 Lab 1"
COLUMN_TEXT = "Math|Wed 3 Mar|9:00-10:30|Room B2\nChem|Thu 4 Mar|14:00|Lab 1"


def test_parse_document_reads_one_event_for_each_clause():
    events = extract_text_events("Math Mon 3 Mar 9:00–10:30 Room B2; Chem Tue 4 Mar 14:00 Lab 1")

    assert summarize_events(events) == [
        "2027-03-03 09:00-10:30 Math @ Room B2",
        "2027-03-04 14:00 Chem @ Lab 1",
    ]


@pytest.mark.parametrize(
    "text",
    [
        SCHEDULE_TEXT.replace("\n", "\r\n"),
        SCHEDULE_TEXT.replace("\n", "\n\n\n"),
        SCHEDULE_TEXT.replace("\n", ", "),
        SCHEDULE_TEXT.replace(" ", "\u00a0"),
        SCHEDULE_TEXT.replace("-", " — "),
        SCHEDULE_TEXT.replace("-", "−"),
        SCHEDULE_TEXT.replace("9:00", "９：００"),
        SCHEDULE_TEXT.replace("Wed 3 Mar", "2027-03-03"),
        SCHEDULE_TEXT.replace("Wed 3 Mar", "Wednesday, March 3rd, 2027"),
        SCHEDULE_TEXT.replace("Wed 3 Mar", "3月3日"),
        SCHEDULE_TEXT.upper(),
        SCHEDULE_TEXT.lower(),
        f"\ufeff{SCHEDULE_TEXT}",
        f"Year 9 revision plan\n{SCHEDULE_TEXT}",
        f"Exported on 2027-01-08\n{SCHEDULE_TEXT}",
        COLUMN_TEXT.replace("|", "\t"),
        COLUMN_TEXT.replace("|", ","),
        COLUMN_TEXT.replace("|", ", "),
        COLUMN_TEXT.replace("|", "; "),
    ],
)
def test_parse_document_gives_same_events_for_ordinary_variants(text):
    summaries = summarize_events(extract_text_events(text))

    assert [summary.lower() for summary in summaries] == [
        "2027-03-03 09:00-10:30 math @ room b2",
        "2027-03-04 14:00 chem @ lab 1",
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Dentist 3/4/2027 9am", "ambiguous_date"),
        ("Dentist 4 March 2027 at 7", "ambiguous_time"),
        ("Dentist Mon 4 March 2027 9am", "weekday_mismatch"),
        ("4 March 2027 9am", "title_missing"),
        ("Dentist 3pm", "low_confidence"),
        ("Yoga 4 March 2027 6pm - cancelled", "low_confidence"),
        ("Yoga every Tuesday 6pm, except March 9", "low_confidence"),
        ("Book club every 3rd Friday 7pm", "unsupported_recurrence"),
        ("物理 周一 第1-2节 单周", "low_confidence"),
    ],
)
def test_parse_document_flags_doubtful_reading(text, expected):
    (event,) = extract_text_events(text)

    assert expected in event["warnings"]


@pytest.mark.parametrize(
    "text",
    [
        "",
        "Mix 1/2 cup sugar with 3/4 cup flour. Bake for 20-25 minutes. Serves 4-6.",
        "The company was founded on March 3, 1998. We had a great time on Friday.",
        "Corner Market\nMilk 2.49\nBread 3.15\nTotal 5.64",
        "Happy Friday everyone",
        "Class on Friday is cancelled",
        "今天天气很好，我有一点累。",
    ],
)
def test_parse_document_finds_no_events_without_schedule(text):
    assert extract_text_events(text) == []


def test_parse_document_gives_each_table_its_day_heading():
    events = extract_text_events(
        "## Friday 5 March",
        "| Time | Session |",
        "| 9:00 | Welcome |",
        "| 10:00 | Keynote |",
        "## Saturday 6 March",
        "| Time | Session |",
        "| 9:30 | Workshop |",
        "| 11:00 | Panel |",
    )

    assert summarize_events(events) == [
        "2027-03-05 09:00 Welcome",
        "2027-03-05 10:00 Keynote",
        "2027-03-06 09:30 Workshop",
        "2027-03-06 11:00 Panel",
    ]


def test_parse_document_reads_events_beside_table():
    events = extract_text_events(
        "| Date | Topic |", "| 1 March | Sets |", "| 8 March | Maps |", "", "Exam: 22 March 9am"
    )

    assert select_fields(events, "title") == ["Sets", "Maps", "Exam"]


def test_parse_document_gives_day_heading_to_lines_around_table():
    events = extract_text_events(
        "5 March", "8:30 Coffee", "| 9:00 | Welcome |", "| 10:00 | Keynote |", "12:00 Lunch"
    )

    assert summarize_events(events) == [
        "2027-03-05 08:30 Coffee",
        "2027-03-05 09:00 Welcome",
        "2027-03-05 10:00 Keynote",
        "2027-03-05 12:00 Lunch",
    ]


def test_parse_document_reads_table_of_labels_as_one_event():
    events = extract_text_events("What\tSpring concert", "When\t4 March 7pm", "Where\tThe Old Mill")

    assert summarize_events(events) == ["2027-03-04 19:00 Spring concert @ The Old Mill"]


def test_parse_document_reads_lines_that_only_resemble_table():
    events = extract_text_events(
        "ACCT 210 Accounting", "Section 03 | 3 credits", "Meeting: Mondays | 6-8 PM"
    )

    assert summarize_events(events) == ["2027-01-11 18:00-20:00 ACCT 210 Accounting"]


def test_parse_document_returns_most_prominent_heading_as_title():
    response = extract_text(f"# Revision plan\n## Week one\n{SCHEDULE_TEXT}")

    assert response["title"] == "Revision plan"


def test_parse_document_keeps_is_truncated():
    assert parse_document(Document((), is_truncated=True), participant_name=None).is_truncated


def test_parse_document_dates_grid_by_week_heading():
    events = extract_text_events(
        "Week of 18 January 2027", "Time|Mon|Tue", "9:00-10:00|Maths|", "10:00-11:00||Drama"
    )

    assert select_fields(events, "date", "recurrence") == [
        ("2027-01-18", None),
        ("2027-01-19", None),
    ]


def test_parse_document_tells_room_code_from_time_and_section():
    events = extract_text_events("Calculus, MATH 210-002, 4 March 9am, 6H34")

    assert select_fields(events, "start_time", "location") == [("09:00", "6H34")]
