from app.extraction.rule_based.document import Box, Document, Line
from app.extraction.rule_based.parsing import parse_document
from app.extraction.rule_based.readers.text.reader import read_text
from tests.support.normalization import build_response


def extract_text(text):
    return build_response(parse_document(read_text(text), participant_name=None))


def extract_text_events(*lines):
    return extract_text("\n".join(lines))["events"]


def extract_page_events(*lines):
    """Extract from recognised lines, each a text or a tuple of text, prominence and confidence."""
    values = [(line,) if isinstance(line, str) else line for line in lines]
    blocks = [Line(*value, box=Box(0, index, 10, index + 1)) for index, value in enumerate(values)]
    return build_response(parse_document(Document(tuple(blocks)), participant_name=None))["events"]


def summarize_events(events):
    """Format each event as "2027-03-03 09:00-10:30 Math @ Room B2", without its absent parts."""
    return list(map(_summarize_event, events))


def _summarize_event(event):
    dates = "..".join(filter(None, (event["date"], event["end_date"])))
    times = "-".join(filter(None, (event["start_time"], event["end_time"])))
    location = event["location"] and f"@ {event['location']}"
    return " ".join(filter(None, (dates, times, event["title"], location)))
