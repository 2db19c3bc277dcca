import pytest

from app.extraction.rule_based.timing import collect_timing
from app.extraction.rule_based.tokens.tokenizer import tokenize


def format_times(text):
    timing = collect_timing(tokenize(text))
    times = filter(None, (timing.start_time, timing.end_time))
    return "-".join(f"{time.hour:02}:{time.minute:02}" for time in times)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("14:00", "14:00"),
        ("10:00 - 3 ways to save", "10:00"),
        ("half past 9", "09:30"),
        ("14:00:00", "14:00"),
        ("23:59:59", "23:59"),
        ("9:05", "09:05"),
        ("02:30", "02:30"),
        ("6.30 pm", "18:30"),
        ("7PM", "19:00"),
        ("7 p.m.", "19:00"),
        ("730pm", "19:30"),
        ("6:00a", "06:00"),
        ("12am", "00:00"),
        ("12:30 PM", "12:30"),
        ("noon", "12:00"),
        ("12 noon", "12:00"),
        ("14h30", "14:30"),
        ("0900 hrs", "09:00"),
        ("at 9.30", "09:30"),
        ("8 in the evening", "20:00"),
        ("10 o'clock", "10:00"),
        ("下午2点", "14:00"),
        ("下午 2:00", "14:00"),
        ("晚上七点半", "19:30"),
        ("中午1点", "13:00"),
        ("上午十点一刻", "10:15"),
        ("9点20分", "09:20"),
        ("凌晨2点", "02:00"),
        ("Room 2 - 3pm", "15:00"),
        ("Quiz 2: 10am", "10:00"),
        ("by midnight", "23:59"),
    ],
)
def test_tokenize_reads_time(text, expected):
    assert format_times(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("9:00–10:30", "09:00-10:30"),
        ("9-10:30am", "09:00-10:30"),
        ("11-1pm", "11:00-13:00"),
        ("6-8 PM", "18:00-20:00"),
        ("9am-5", "09:00-17:00"),
        ("9:00-5:00", "09:00-17:00"),
        ("5:00-14:00", "05:00-14:00"),
        ("7:00-19:30", "07:00-19:30"),
        ("22:00-6:00", "22:00-06:00"),
        ("10pm to 2am", "22:00-02:00"),
        ("8pm - midnight", "20:00-00:00"),
        ("10 to noon", "10:00-12:00"),
        ("1:00P-1:50P", "13:00-13:50"),
        ("Saturday mornings 8 - 10", "08:00-10:00"),
        ("Early 7-3", "07:00-15:00"),
        ("Late 2-10", "14:00-22:00"),
        ("0700-1500", "07:00-15:00"),
        ("9.30-10.45", "09:30-10:45"),
        ("between 2 and 4pm", "14:00-16:00"),
        ("Mon 9-5", "09:00-17:00"),
        ("9-10 Maths", "09:00-10:00"),
        ("下午2点到4点", "14:00-16:00"),
        ("上午11点至下午1点", "11:00-13:00"),
        ("8:00～9:40", "08:00-09:40"),
        ("1: 08:00-08:45", "08:00-08:45"),
        ("Quiz 1 - 14:00-15:00", "14:00-15:00"),
        ("TR9:30-10:45", "09:30-10:45"),
    ],
)
def test_tokenize_reads_time_range(text, expected):
    assert format_times(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2:30", True),
        ("at 8", True),
        ("7:00-9:00", True),
        ("9:30", False),
        ("2:30pm", False),
        ("07:00", False),
        ("11:00-1:00", False),
    ],
)
def test_tokenize_flags_doubtful_half_of_day(text, expected):
    assert collect_timing(tokenize(text)).start_time.is_ambiguous is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("3pm ET", "America/New_York"),
        ("3pm pst", "America/Los_Angeles"),
        ("14:00 (CEST)", "Europe/Paris"),
        ("15:00 CST", "CST"),
        ("All times are in UTC", "UTC"),
        ("Eastern Time", "America/New_York"),
        ("Time (ET)", "America/New_York"),
        ("UTC+8", "Etc/GMT-8"),
        ("GMT+05:30", "Asia/Kolkata"),
        ("UTC+9:30", "UTC+9:30"),
        ("北京时间", "Asia/Shanghai"),
        ("Europe/Berlin", "Europe/Berlin"),
        ("10:00 Central Park", None),
        ("10:00 Mt Hood hike", None),
        ("3pm CT scan", None),
    ],
)
def test_tokenize_reads_stated_time_zone(text, expected):
    assert collect_timing(tokenize(text)).time_zone == expected
