import pytest

from app.extraction.rule_based.timing import collect_timing
from app.extraction.rule_based.tokens.tokenizer import tokenize


def read_timing(text):
    return collect_timing(tokenize(text))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Tues", (1,)),
        ("Mon–Fri", (0, 1, 2, 3, 4)),
        ("Friday to Sunday", (4, 5, 6)),
        ("Sat-Mon", (5, 6, 0)),
        ("Mon/Wed", (0, 2)),
        ("Mon-Wed-Fri", (0, 2, 4)),
        ("Tuesdays and Thursdays", (1, 3)),
        ("weekends", (5, 6)),
        ("MWF", (0, 2, 4)),
        ("mwf", (0, 2, 4)),
        ("TTh", (1, 3)),
        ("TTH", (1, 3)),
        ("TR 9:30", (1, 3)),
        ("M/W 9am", (0, 2)),
        ("MoWeFr 9:00", (0, 2, 4)),
        ("9:00 MW", (0, 2)),
        ("F 8:30AM", (4,)),
        ("M-F 9am", (0, 1, 2, 3, 4)),
        ("星期天", (6,)),
        ("周一至周五", (0, 1, 2, 3, 4)),
        ("周一、三、五", (0, 2, 4)),
        ("周一三五", (0, 2, 4)),
        ("周一三点", (0,)),
        ("周二三四节", (1,)),
        ("Hall F 10:00", ()),
    ],
)
def test_tokenize_reads_weekdays(text, expected):
    assert read_timing(text).weekdays == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("every Tuesday", True), ("Tuesdays", True), ("每周二", True), ("Tuesday", False)],
)
def test_tokenize_marks_recurring_weekday(text, expected):
    assert read_timing(text).is_recurring is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("daily at 9am", ("DAILY", 1)),
        ("每天", ("DAILY", 1)),
        ("every week", ("WEEKLY", 1)),
        ("fortnightly", ("WEEKLY", 2)),
        ("every other Monday", ("WEEKLY", 2)),
        ("隔周三", ("WEEKLY", 2)),
        ("every 3 weeks", ("WEEKLY", 3)),
        ("Weekly review", (None, None)),
    ],
)
def test_tokenize_reads_frequency_and_interval(text, expected):
    timing = read_timing(text)

    assert (timing.frequency, timing.interval) == expected


@pytest.mark.parametrize(
    "text", ["the first Monday of every month", "every 3rd Friday", "monthly", "每月第一个周六"]
)
def test_tokenize_keeps_wording_of_unsupported_recurrence(text):
    assert read_timing(text).unsupported_recurrence_text == text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1-4周", (1, 2, 3, 4)),
        ("1-7周(单)", (1, 3, 5, 7)),
        ("2-6周（双）", (2, 4, 6)),
        ("1-5单", (1, 3, 5)),
        ("1-2,5-6周", (1, 2, 5, 6)),
        ("1-3周(单),6-7周", (1, 3, 6, 7)),
        ("1,3,5(周)", (1, 3, 5)),
        ("第三周", (3,)),
        ("第1周至第3周", (1, 2, 3)),
        ("weeks 1-2, 4", (1, 2, 4)),
        ("(1-2节)1-3周", (1, 2, 3)),
        ("A101,1-3周", (1, 2, 3)),
        ("共16周", ()),
        ("3-4 周一", ()),
    ],
)
def test_tokenize_reads_week_numbers(text, expected):
    assert read_timing(text).week_numbers == expected


@pytest.mark.parametrize(
    ("text", "expected"), [("单周", "odd"), ("双周", "even"), ("odd weeks only", "odd")]
)
def test_tokenize_reads_week_parity(text, expected):
    assert read_timing(text).week_parity == expected


@pytest.mark.parametrize(
    "text", ["第3-4节", "3-4节", "第3、4节", "第三四节", "第3节-第4节", "[03-04节]", "periods 3-4"]
)
def test_tokenize_reads_periods(text):
    assert read_timing(text).slot_codes == ("3", "4")
