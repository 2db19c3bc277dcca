import pytest

from tests.support.tables import extract_table_events


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("Date | Level | Style\n1 May | Novice | Tango", id="unknown headers"),
        pytest.param("Date | Course | Exam\n1 May | Botany | Oral", id="two title headers"),
        pytest.param(
            "Week | Reading for Tuesday | Lab on Friday\n3 May | Soil | Air", id="day mention"
        ),
        pytest.param("Time | Mon | Tue\n9:00-9:5S | Art |", id="unread digits in the axis"),
        pytest.param("Mon 9:00 | Art | Art\nMon 10:00 | Gym | Music", id="tracks without headers"),
    ],
)
def test_doubtful_reading_is_flagged(text):
    assert "low_confidence" in extract_table_events(text)[0]["warnings"]


@pytest.mark.parametrize(
    "text",
    [
        "Date | Level | Class\n1 May 2027 | Novice | Tango",
        "Date | Style\n1 May 2027 | Tango",
        "Date | Session | Class\n1 May 2027 | Session 1 | Tango",
    ],
)
def test_only_possible_title_column_is_not_flagged(text):
    assert extract_table_events(text)[0]["warnings"] == []
