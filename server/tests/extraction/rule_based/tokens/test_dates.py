import pytest

from app.extraction.raw_schedule import CalendarDate, NumericDate, RelativeDate, WeekdayDate
from app.extraction.rule_based.tokens.token_types import DateToken, MonthToken, UntilToken
from app.extraction.rule_based.tokens.tokenizer import tokenize


def read_dates(text):
    tokens = [token for token in tokenize(text) if isinstance(token, DateToken)]
    return [(token.date, token.end_date) if token.end_date else token.date for token in tokens]


@pytest.mark.parametrize(
    "text",
    [
        "4 Mar",
        "4 th March",
        "4th of March",
        "March 4th",
        "MARCH4TH",
        "mar. 4",
        "Mar/4",
        "04-Mar",
        "March the 4th",
        "3月4日",
        "3 月 4 号",
        "三月四日",
        "Lecture 2 March 4",
        "Week 1 - 4 March",
        "Lab 4 March",
        "March 4, 9-11am",
        "March 4, 12 Elm St",
        "March 4 - 7pm",
        "4 March 2000-2200",
        "4 Mar 10 Downing St",
    ],
)
def test_tokenize_reads_day_and_month(text):
    assert read_dates(text) == [CalendarDate(day=4, month=3)]


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-04",
        "2027/3/4",
        "2027.03.04",
        "2027-03-04T09:00",
        "4 March 2027",
        "04 Mar 27",
        "March 4, 2027",
        "04-Mar-27",
        "04MAR2027",
        "Mar 4 '27",
        "2027年3月4日",
        "2027 年 3 月 4 日",
        "二〇二七年三月四日",
    ],
)
def test_tokenize_reads_full_date(text):
    assert read_dates(text) == [CalendarDate(day=4, month=3, year=2027)]


@pytest.mark.parametrize(
    "text",
    [
        "Thu 4 Mar",
        "ThursdayMarch4",
        "Thursday, March 4",
        "Thu. Mar.4",
        "4 March (Thu)",
        "3月4日（周四）",
        "3.4 星期四",
        "this Thursday, 4 March",
        "Thursday the 4th of March",
    ],
)
def test_tokenize_attaches_weekday_to_date(text):
    assert read_dates(text) == [CalendarDate(day=4, month=3, weekday=3)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("3/4", NumericDate(3, 4)),
        ("03/04/27", NumericDate(3, 4, 2027)),
        ("03.04.2027", NumericDate(3, 4, 2027)),
        ("3 | 4 | 2027", NumericDate(3, 4, 2027)),
        ("25-12-2027", NumericDate(25, 12, 2027)),
        ("Thu 3/4", NumericDate(3, 4, weekday=3)),
    ],
)
def test_tokenize_leaves_numeric_order_undecided(text, expected):
    assert read_dates(text) == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "March 8-12",
        "Mar 8 – 12",
        "8–12 March",
        "8th to 12th March",
        "8 March until 12 March",
        "3/8-12",
        "3月8日至12日",
        "3月8-12日",
        "3月8日—3月12日",
    ],
)
def test_tokenize_reads_date_range(text):
    assert read_dates(text) == [(CalendarDate(8, 3), CalendarDate(12, 3))]


def test_tokenize_reads_range_with_weekdays_and_one_month():
    assert read_dates("Mon 8 - Fri 12 March") == [
        (CalendarDate(8, 3, weekday=0), CalendarDate(12, 3))
    ]


def test_tokenize_starts_range_in_previous_year_when_it_crosses_new_year():
    assert read_dates("Dec 20 - Jan 3, 2027") == [
        (CalendarDate(20, 12, 2026), CalendarDate(3, 1, 2027))
    ]


@pytest.mark.parametrize(
    "text", ["March 3, 10 and 17", "3, 10 & 17 March", "March 3/10 & 17", "3月3日、10日、17日"]
)
def test_tokenize_reads_each_day_of_list(text):
    assert read_dates(text) == [CalendarDate(3, 3), CalendarDate(10, 3), CalendarDate(17, 3)]


@pytest.mark.parametrize("text", ["Mon 11", "Monday 11th", "11 Mon", "11日(周一)", "Mon 11 9:00"])
def test_tokenize_reads_day_number_beside_weekday(text):
    assert read_dates(text) == [CalendarDate(day=11, weekday=0)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("tonight", RelativeDate(0)),
        ("TOMORROW", RelativeDate(1)),
        ("明晚7点", RelativeDate(1)),
        ("the day after tomorrow", RelativeDate(2)),
        ("大后天", RelativeDate(3)),
        ("in 2 weeks at 2pm", RelativeDate(14)),
        ("3天后下午3点", RelativeDate(3)),
        ("两周后上午9点", RelativeDate(14)),
        ("this Friday", WeekdayDate(4, week_offset=0)),
        ("next Friday", WeekdayDate(4, week_offset=1)),
        ("Friday next week", WeekdayDate(4, week_offset=1)),
        ("this coming Friday", WeekdayDate(4)),
        ("下周三", WeekdayDate(2, week_offset=1)),
        ("下下个星期天", WeekdayDate(6, week_offset=2)),
    ],
)
def test_tokenize_reads_relative_day(text, expected):
    assert read_dates(text) == [expected]


def test_tokenize_includes_keyword_in_until_token():
    assert tokenize("until 30 April") == [UntilToken(0, 14, CalendarDate(30, 4))]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("March 2027", MonthToken(0, 10, 3, 2027)),
        ("2027年3月", MonthToken(0, 7, 3, 2027)),
        ("March", MonthToken(0, 5, 3)),
    ],
)
def test_tokenize_reads_month_heading(text, expected):
    assert tokenize(text) == [expected]


def test_day_after_numbered_label_is_not_two_digit_year():
    assert read_dates("Lecture 4 March 27") == [CalendarDate(day=27, month=3)]
