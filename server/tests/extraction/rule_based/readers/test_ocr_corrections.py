import pytest

from app.extraction.rule_based.readers.ocr_corrections import correct_ocr_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("O7:3O - l1:OOAM", "07:30 - 11:00AM"),
        ("I2/O3/2027", "12/03/2027"),
        ("March 2O27", "March 2027"),
        ("MAY 14™H", "MAY 14th"),
        ("星期—第-节", "星期一第一节"),
        ("3月1日一3月5日", "3月1日-3月5日"),
        ("9:00一11:00", "9:00-11:00"),
    ],
)
def test_confused_glyphs_are_replaced(text, expected):
    assert correct_ocr_text(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Part II:Oil",
        "Session II:10 talks",
        "Hall:10",
        "I/O",
        "周一3节",
        "1-16周—教室",
        "3月1日一起来",
    ],
)
def test_other_text_is_unchanged(text):
    assert correct_ocr_text(text) == text
