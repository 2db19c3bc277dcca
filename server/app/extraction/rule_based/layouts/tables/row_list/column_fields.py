"""Decides which field one column holds, from its header and a sample of its cells."""

import re

from app.extraction.rule_based.layouts.tables.shared.cells import MatrixCell, has_timing
from app.extraction.rule_based.layouts.tables.shared.field_values import read_field_timing
from app.extraction.rule_based.layouts.tables.shared.fields import (
    TIMING_FIELDS,
    TITLE_FIELDS,
    Field,
)
from app.extraction.rule_based.layouts.tables.shared.matrix import Row, has_majority
from app.extraction.rule_based.timing import EMPTY_TIMING
from app.extraction.rule_based.tokens.named_dates import DAY_NUMBER
from app.extraction.rule_based.tokens.numeric_dates import MONTH_NUMBER
from app.extraction.rule_based.tokens.rule import RANGE_SEPARATOR, compile_pattern

# Values of these fields resemble times and dates: room 2.15, a duration of 1:30.
_HEADER_ONLY_FIELDS = (Field.LOCATION, Field.DURATION, Field.NOTES, Field.INDEX, Field.CODE)
# Credits, prices and section codes, which the grammar may read as times: "4.00", "6H30".
_QUANTITY_PATTERN = re.compile(r"\d+[.A-Z]\d+")
_IDENTIFIER_PATTERN = re.compile(r"[A-Z]{2,6}[ -]?\d{3}\S*")
_MONTH_AND_DAY = rf"{MONTH_NUMBER}\.{DAY_NUMBER}"
_MONTH_AND_DAY_PATTERN = compile_pattern(rf"{_MONTH_AND_DAY}(?:{RANGE_SEPARATOR}{_MONTH_AND_DAY})?")
_ROUND_MINUTES_PATTERN = re.compile(r"\d+\.\d[05](?:\D+\d+\.\d[05])?")
_DURATION_PATTERN = compile_pattern(r"[\d.]+[ ]?(?:min(?:ute)?s?|h(?:ou)?rs?|分钟|小时)")
_NUMBER_PATTERN = re.compile(r"\d+")


def classify_column(header: MatrixCell, cells: Row) -> Field:
    header_field = header.header_field
    if header_field in _HEADER_ONLY_FIELDS:
        return header_field
    if header_field in TIMING_FIELDS:
        return _verify_timing_field(header, header_field, cells)
    if header_field in TITLE_FIELDS and _is_mostly(_IDENTIFIER_PATTERN, cells):
        return Field.CODE
    if _is_mostly(_DURATION_PATTERN, cells):
        return Field.DURATION
    is_quantity = bool(header.text) and _is_mostly(_QUANTITY_PATTERN, cells)
    if not is_quantity and has_majority(cells, _is_timing_value):
        return classify_timing_cells(cells) or header_field
    return header_field


def classify_timing_cells(cells: Row) -> Field | None:
    if has_majority(cells, lambda cell: cell.timing.date):
        return Field.DATE
    if has_majority(cells, lambda cell: cell.timing.has_time):
        return Field.TIME
    if has_majority(cells, has_timing):
        return Field.WEEKDAY
    if has_majority(cells, lambda cell: cell.timing.week_numbers):
        return Field.WEEKS
    return Field.MONTH if has_majority(cells, lambda cell: cell.month) else None


def _verify_timing_field(header: MatrixCell, field: Field, cells: Row) -> Field:
    if field is Field.WEEKDAY and header.label.isascii() and _is_mostly(_NUMBER_PATTERN, cells):
        # Numbers under 星期 are weekdays, but numbers under "Day" count the days.
        return Field.INDEX
    has_dotted_dates = all(_MONTH_AND_DAY_PATTERN.fullmatch(cell.label) for cell in cells)
    if (
        field is Field.TIME
        and cells
        and has_dotted_dates
        and not _is_mostly(_ROUND_MINUTES_PATTERN, cells)
    ):
        # 时间 heads dates as well as times: "3.16".
        return Field.DATE
    has_values = any(cell.month or read_field_timing(cell, field) != EMPTY_TIMING for cell in cells)
    return field if has_values else Field.NOTES


def _is_mostly(pattern: re.Pattern[str], cells: Row) -> bool:
    return has_majority(cells, lambda cell: pattern.fullmatch(cell.label))


def _is_timing_value(cell: MatrixCell) -> bool:
    return cell.has_only_tokens or (cell.timing.has_day and cell.timing.has_time)
