from itertools import pairwise

from hypothesis import given, settings
from hypothesis import strategies as st

from app.extraction.rule_based.document import Box, Document, Line
from app.extraction.rule_based.parsing import parse_document
from app.extraction.rule_based.tokens.tokenizer import tokenize
from app.schemas import ExtractionResponse
from tests.support.line_events import extract_text
from tests.support.normalization import build_response

FRAGMENTS = """
    0;1;3;12;24;31;99;2027;0700;9:30;24:00;6.30;3/4;2027-02-30;1st;am;pm;noon;midnight;half past
    Mon;Friday;Tuesdays;MWF;F;Mar;May;tomorrow;next;every;other;month;daily;until;to;from;at;and;the
    week;Week of;period;Day 2;Term;UTC+;ET;for 2 hours;moved to;We meet;is;Room;Lab;Dr;CS 101 Intro
    Start:;End:;When:;Where:;Title:;N =
    月;日;年;周;周一;第;节;单;双;十;二十;点;半;下午;每;至;将于;时间：;，;。
    -;–;~;/;.;,;:;(;);@;|;#;İ;²;📍;\t;\x01;\x02
"""
fragments = st.sampled_from(
    [item for row in FRAGMENTS.split("\n") for item in row.strip(" ").split(";")]
)
words = st.tuples(fragments, st.sampled_from(["", " ", " "])).map("".join)
line_texts = st.lists(words, max_size=9).map("".join) | st.text(max_size=20)
lines = st.builds(
    Line,
    text=line_texts,
    prominence=st.sampled_from([1.0, 2.0]),
    starts_paragraph=st.booleans(),
    box=st.sampled_from([None, Box(0, 0, 10, 1)]),
)
seeded = settings(derandomize=True, deadline=None, max_examples=150)


@seeded
@given(line_texts)
def test_tokenize_returns_ordered_spans_inside_text(text):
    positions = [position for token in tokenize(text) for position in (token.start, token.end)]

    assert all(first <= second for first, second in pairwise([0, *positions, len(text)]))


@seeded
@given(st.lists(line_texts, max_size=6).map("\n".join))
def test_any_text_normalizes_to_valid_response(text):
    response = extract_text(text)

    assert ExtractionResponse.model_validate(response).model_dump(mode="json") == response


@seeded
@given(st.lists(lines, max_size=6).map(tuple))
def test_any_lines_give_events_with_title_or_warning(blocks):
    events = build_response(parse_document(Document(blocks), participant_name=None))["events"]

    assert all(event["title"] or "title_missing" in event["warnings"] for event in events)
