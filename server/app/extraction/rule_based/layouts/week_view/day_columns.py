"""Finds the header of days in a week view, and the column under each day."""

import statistics
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from app.extraction.rule_based.document import Box, Rule, merge_boxes
from app.extraction.rule_based.layouts.table_context import TableContext
from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell
from app.extraction.rule_based.layouts.tables.shared.day_labels import is_next_day
from app.extraction.rule_based.layouts.tables.shared.day_rows import (
    DayRow,
    is_date_label,
    read_date_row,
    read_weekday_row,
)
from app.extraction.rule_based.layouts.tables.shared.field_values import read_day_number
from app.extraction.rule_based.readers.geometry.text_rows import TextRow, measure_gap
from app.extraction.rule_based.timing import collect_timing
from app.extraction.rule_based.tokens.weekdays import DAYS_PER_WEEK, ENGLISH_PREFIXES

MIN_DAY_COUNT = 3
MAX_HEADER_PHRASE_COUNT = 18
MAX_ABBREVIATION_LENGTH = 3
WEEKDAY_NAMES = tuple(prefix.title() for prefix in ENGLISH_PREFIXES)
TUESDAY_NAME = WEEKDAY_NAMES[1]
CHINESE_MONDAY_LABEL = "一"

# In line heights: the gap between a weekday and its date.
MAX_DATE_GAP = 2.0


@dataclass(frozen=True)
class DayLabel:
    """`box` is that of the name. `date` is a day number or a date printed above or below it."""

    name: str
    box: Box
    date: str = ""


@dataclass(frozen=True)
class DayHeader:
    labels: list[DayLabel]
    box: Box

    @property
    def column_width(self) -> float:
        return _measure_pitch(self.labels)


def find_day_headers(rows: Sequence[TextRow]) -> Iterator[DayHeader]:
    """Yield each row of days. One may belong to the month picker beside the week."""
    for row in rows:
        labels = _read_labels(row) if _may_be_header(row) else []
        if len(labels) < MIN_DAY_COUNT:
            continue
        labels = _add_missing_weekdays(labels)
        if labels[0].name == TUESDAY_NAME:
            # The detector takes the single stroke of 一 (Monday) for a rule.
            monday = _shift_label(labels[0], -1, _measure_pitch(labels))
            yield _attach_dates([monday, *labels], row, rows)
        yield _attach_dates(labels, row, rows)


def find_column_edges(header: DayHeader, axis_right: float, rules: Sequence[Rule]) -> list[float]:
    """Return the left edge of each day, then the right edge of the last."""
    boxes = [label.box for label in header.labels]
    # Half a column for centered labels, and less for labels at the left of their columns.
    label_offset = min(boxes[0].center_x - axis_right, header.column_width / 2)
    edges = [axis_right]
    for previous, box in pairwise(boxes):
        borders = [
            rule.position
            for rule in rules
            if previous.right < rule.position < box.left and rule.start < box.center_y < rule.end
        ]
        estimate = box.center_x - label_offset
        edges.append(borders[0] if len(borders) == 1 else estimate)
    return [*edges, max(edges[-1] + header.column_width, 2 * boxes[-1].center_x - edges[-1])]


def _may_be_header(row: TextRow) -> bool:
    """Test only the middle phrase, to save tokenizing every cell of a long table."""
    if not MIN_DAY_COUNT <= len(row.phrases) <= MAX_HEADER_PHRASE_COUNT:
        return False
    phrase = row.phrases[len(row.phrases) // 2]
    return len(phrase.text) <= MAX_ABBREVIATION_LENGTH or collect_timing(phrase.tokens).has_day


def _read_labels(row: TextRow) -> list[DayLabel]:
    cells = [MatrixCell(phrase.text) for phrase in row.phrases]
    dates = read_date_row(cells, TableContext())
    weekdays = read_weekday_row(cells) or _read_weekdays_after_monday(cells)
    labels = []
    for index, phrase in enumerate(row.phrases):
        if index in dates:
            labels.append(DayLabel(phrase.text, phrase.box))
        elif index in weekdays:
            labels.append(DayLabel(WEEKDAY_NAMES[weekdays[index].weekdays[0]], phrase.box))
    return labels


def _read_weekdays_after_monday(cells: list[MatrixCell]) -> DayRow:
    """Read "二 三 四 五", which is too short a sequence without its undetected 一."""
    weekdays = read_weekday_row([MatrixCell(CHINESE_MONDAY_LABEL), *cells])
    return {index - 1: timing for index, timing in weekdays.items()}


def _add_missing_weekdays(labels: list[DayLabel]) -> list[DayLabel]:
    """Insert a weekday that was not recognized, where its neighbors are two columns apart."""
    completed_labels = labels[:1]
    pitch = _measure_pitch(labels)
    for previous, label in pairwise(labels):
        column_count = round((label.box.center_x - previous.box.center_x) / pitch)
        if column_count == 2 and previous.name in WEEKDAY_NAMES:
            missing_label = _shift_label(previous, 1, pitch)
            if missing_label.name != label.name:
                completed_labels.append(missing_label)
        completed_labels.append(label)
    return completed_labels


def _shift_label(label: DayLabel, day_count: int, pitch: float) -> DayLabel:
    weekday = (WEEKDAY_NAMES.index(label.name) + day_count) % DAYS_PER_WEEK
    distance = day_count * pitch
    box = replace(label.box, left=label.box.left + distance, right=label.box.right + distance)
    return DayLabel(WEEKDAY_NAMES[weekday], box)


def _attach_dates(labels: list[DayLabel], name_row: TextRow, rows: Sequence[TextRow]) -> DayHeader:
    date_phrases = [
        phrase
        for row in rows
        if row is not name_row
        and max(measure_gap(row, name_row), measure_gap(name_row, row)) < MAX_DATE_GAP
        for phrase in row.phrases
        if _is_date(MatrixCell(phrase.text))
    ]
    dates = [_find_stacked_phrase(label.box, date_phrases) for label in labels]
    boxes = [label.box for label in labels]
    date_boxes = [phrase.box for phrase in dates if phrase]
    if len(date_boxes) * 2 <= len(labels):
        return DayHeader(labels, merge_boxes(boxes))

    texts = _fill_day_numbers([phrase.text if phrase else "" for phrase in dates])
    dated_labels = [replace(label, date=text) for label, text in zip(labels, texts, strict=True)]
    return DayHeader(dated_labels, merge_boxes(boxes + date_boxes))


def _is_date(cell: MatrixCell) -> bool:
    return read_day_number(cell) is not None or is_date_label(cell)


def _find_stacked_phrase(box: Box, phrases: list[TextRow]) -> TextRow | None:
    stacked = [item for item in phrases if item.box.left < box.right and box.left < item.box.right]
    return min(stacked, key=lambda phrase: abs(phrase.box.center_y - box.center_y), default=None)


def _fill_day_numbers(texts: list[str]) -> list[str]:
    """Derive a missing number from its neighbor. OCR often misses the one in today's circle."""
    filled_texts = []
    for previous, text, following in zip(["", *texts], texts, [*texts[1:], ""], strict=False):
        if not text and following.isdecimal() and int(following) > 1:
            filled_texts.append(str(int(following) - 1))
        elif not text and previous.isdecimal() and (following or not is_next_day(int(previous), 1)):
            filled_texts.append(str(int(previous) + 1))
        else:
            filled_texts.append(text)
    return filled_texts


def _measure_pitch(labels: Sequence[DayLabel]) -> float:
    centers = [label.box.center_x for label in labels]
    return statistics.median_low(right - left for left, right in pairwise(centers))
