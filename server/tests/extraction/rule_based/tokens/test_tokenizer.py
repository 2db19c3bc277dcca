import pytest

from app.extraction.rule_based.tokens.tokenizer import remove_tokens, tokenize


def test_tokenize_positions_tokens_in_input_text():
    text = "Math Mon 3 Mar 9:00–10:30 Room B2"

    assert [text[token.start : token.end] for token in tokenize(text)] == [
        "Mon 3 Mar",
        "9:00–10:30",
    ]


def test_remove_tokens_leaves_field_separator():
    text = "Math 9:00 Room B2"

    assert remove_tokens(text, tokenize(text)) == "Math \t Room B2"


@pytest.mark.parametrize(
    "text",
    [
        "Room 3.15",
        "Room 3/4",
        "$12.30",
        "£5.50-7.50",
        "Section 2.10",
        "pages 10-12",
        "ages 5-11",
        "version 3.11.25",
        "0.50",
        "555-0700-1500",
        "2020-2025",
        "1/2 cup",
        "open 24/7",
        "192.168.1.10",
        "16:9",
        "https://example.com/2027/03/04",
        "may4@example.com",
        "5 may be late",
        "we sat down",
        "fun in the sun",
        "Good Friday",
        "María 4",
        "at 12 Elm Street",
        "Midnight Owls",
        "CS 101",
        "3号楼",
        "有一点累",
        "第3章第2节",
        "20周年",
        "以下3点要求",
    ],
)
def test_tokenize_finds_no_token_in_other_numbers_and_words(text):
    assert tokenize(text) == []
