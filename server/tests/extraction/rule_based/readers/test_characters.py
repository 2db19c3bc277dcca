import pytest

from app.extraction.rule_based.readers.characters import normalize_characters


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("a\r\nb\rc\u2028d", "a\nb\nc\nd"),
        ("\ufeffMa\u200bth\u200e", "Math"),
        ("9:00\u202fAM\xa0Room\u30001", "9:00 AM Room 1"),
        ("１４：３０ Ａ１０１", "14:30 A101"),
        ("3\u2f493\u2f47 \u2ec4区", "3月3日 西区"),
        ("O\ufb03ce Cafe\u0301", "Office Café"),
        ("9\u201110", "9-10"),
    ],
)
def test_character_variants_are_unified(text, expected_text):
    assert normalize_characters(text) == expected_text


@pytest.mark.parametrize("text", ["体育（篮球）：决赛，加油！", "x² ½ Ⅳ – “quoted”", "a\tb"])
def test_characters_of_titles_are_preserved(text):
    assert normalize_characters(text) == text


def test_dash_after_the_chinese_word_for_week_is_monday():
    assert normalize_characters("星期—[1-2节]") == "星期一[1-2节]"
