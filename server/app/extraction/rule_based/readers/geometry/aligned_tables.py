"""Builds a table from aligned text, joining wrapped lines into the row that they belong to."""

from bisect import bisect
from collections import Counter, defaultdict
from collections.abc import Sequence, Sized
from itertools import groupby, pairwise

from app.extraction.rule_based.document import Cell, Rule, Table, Word, merge_boxes
from app.extraction.rule_based.readers.geometry.text_rows import (
    TextRow,
    compute_confidence,
    join_words,
    list_stacked_phrases,
    measure_gap,
    split_between,
)
from app.extraction.rule_based.tokens.token_types import DateToken, TimeToken
from app.extraction.rule_based.tokens.tokenizer import tokenize

# In line heights: a gap that exceeds the smallest gap by this much separates table rows.
MIN_ROW_PADDING = 0.3
MAX_LINE_GAP = 1.0

MIN_SEPARATED_GROUP_COUNT = 3
MAX_CELL_LINE_COUNT = 6
MIN_SEPARATOR_WIDTH_RATIO = 0.9
MIN_WIDE_TABLE_COLUMN_COUNT = 4

# The text of one line in each column that it occupies, by column index.
LineCells = dict[int, TextRow]


def split_into_cells(row: TextRow, borders: Sequence[float]) -> LineCells:
    """Split `row` at `borders`. A row of one phrase is a heading or a wrapped line."""
    if len(row.phrases) == 1:
        return {bisect(borders, row.words[0].box.center_x): row}
    words_by_column = defaultdict(list)
    for word in row.words:
        words_by_column[bisect(borders, word.box.center_x)].append(word)
    # Reusing a phrase reuses its tokens.
    phrases = {phrase.words: phrase for phrase in row.phrases}
    return {
        index: phrases.get(tuple(words)) or TextRow(tuple(words))
        for index, words in words_by_column.items()
    }


def build_aligned_table(
    rows: Sequence[TextRow], borders: Sequence[float], horizontal_rules: Sequence[Rule]
) -> Table | None:
    """Return None where `rows` are unrelated text side by side, as on a flyer."""
    groups = [
        [split_into_cells(row, borders) for row in group]
        for group in _split_at_separators(rows, horizontal_rules)
    ]
    if not _is_tabular([line for group in groups for line in group]):
        return None

    cells = []
    for row_index, lines in enumerate(_split_into_table_rows(groups)):
        for column_index, words in sorted(group_words_by_column(lines).items()):
            cell = Cell(
                text=join_words(words),
                row_index=row_index,
                column_index=column_index,
                confidence=compute_confidence(words),
                box=merge_boxes([word.box for word in words]),
            )
            cells.append(cell)
    return Table(tuple(cells))


def group_words_by_column(lines: Sequence[LineCells]) -> dict[int, list[Word]]:
    words_by_column: dict[int, list[Word]] = defaultdict(list)
    for line in lines:
        for column_index, cell in line.items():
            words_by_column[column_index].extend(cell.words)
    return words_by_column


def _is_tabular(lines: Sequence[LineCells]) -> bool:
    """Return whether `lines` have many columns, or a column or header of dates or times."""
    if sum(len(line) > 1 for line in lines) < 2:
        return False
    if sum(len(line) >= MIN_WIDE_TABLE_COLUMN_COUNT for line in lines) > 1:
        return True
    is_header_and_row = len(lines[0]) == len(lines[1]) > 2
    if is_header_and_row and lines[1][min(lines[1])].leading_token_type is TimeToken:
        return True
    header_types = Counter(cell.leading_token_type for cell in lines[0].values())
    if any(token_type and count > 1 for token_type, count in header_types.items()):
        return True
    column_types = Counter(
        (index, cell.leading_token_type) for line in lines for index, cell in line.items()
    )
    return any(token_type and count > 1 for (_, token_type), count in column_types.items())


def _split_at_separators(rows: Sequence[TextRow], rules: Sequence[Rule]) -> list[list[TextRow]]:
    """Split `rows` at horizontal rules and, unless those separate all table rows, at padding."""
    box = merge_boxes([row.box for row in rows])
    positions = sorted(
        rule.position
        for rule in rules
        if min(rule.end, box.right) - max(rule.start, box.left)
        >= MIN_SEPARATOR_WIDTH_RATIO * box.width
    )
    bands = groupby(rows, key=lambda row: bisect(positions, row.box.center_y))
    groups = [list(band_rows) for _, band_rows in bands]
    if _are_table_rows(groups):
        return groups

    max_gap = min(_measure_line_gap(rows) + MIN_ROW_PADDING, MAX_LINE_GAP)

    def has_padding(upper: TextRow, lower: TextRow) -> bool:
        return measure_gap(upper, lower) > max_gap

    return [part for group in groups for part in split_between(group, has_padding)]


def _measure_line_gap(rows: Sequence[TextRow]) -> float:
    """Return the smallest gap between two lines of one column."""
    pairs = [pair for upper, lower in pairwise(rows) for pair in list_stacked_phrases(upper, lower)]
    return max(min((measure_gap(*pair) for pair in pairs), default=0), 0)


def _are_table_rows(groups: Sequence[Sized]) -> bool:
    """Return whether `groups` of lines look like single table rows and not like sections."""
    return len(groups) >= MIN_SEPARATED_GROUP_COUNT and max(map(len, groups)) <= MAX_CELL_LINE_COUNT


def _split_into_table_rows(groups: list[list[LineCells]]) -> list[list[LineCells]]:
    if _has_stacked_times(groups):
        return groups
    has_row_separators = _are_table_rows(groups)
    table_rows = []
    for first_line, *other_lines in groups:
        table_rows.append([first_line])
        for line in other_lines:
            ends_header = len(table_rows) == 1 and _is_below_header(line, first_line)
            if ends_header or _starts_table_row(line, table_rows[-1], has_row_separators):
                table_rows.append([])
            table_rows[-1].append(line)
    return table_rows


def _is_below_header(line: LineCells, first_line: LineCells) -> bool:
    """Detect the first day or time below a column title such as "Time"."""
    if 0 not in line or 0 not in first_line:
        return False
    return line[0].is_day_or_time and first_line[0].has_description


def _has_stacked_times(groups: list[list[LineCells]]) -> bool:
    """Return whether the first column prints each start time above its end time."""
    time_counts = []
    for lines in groups:
        tokens = [token for line in lines if 0 in line for token in line[0].tokens]
        if times := [token for token in tokens if isinstance(token, TimeToken)]:
            time_counts.append(sum(time.end_time is None for time in times))
    return len(time_counts) >= MIN_SEPARATED_GROUP_COUNT and set(time_counts) == {2}


def _starts_table_row(
    line: LineCells, previous_lines: list[LineCells], has_row_separators: bool
) -> bool:
    for column_index, cell in line.items():
        upper_cells = [upper[column_index] for upper in previous_lines if column_index in upper]
        if not upper_cells or not cell.leading_token_type:
            continue
        if upper_cells[-1].has_open_range or _is_wrapped_date(upper_cells[-1], cell):
            return False
        if any(upper.leading_token_type == cell.leading_token_type for upper in upper_cells):
            return True
    return not has_row_separators and 0 in line and any(0 in upper for upper in previous_lines)


def _is_wrapped_date(upper: TextRow, lower: TextRow) -> bool:
    """Detect "Sun, 27" above "Apr 25", which are two dates only when read separately."""
    if lower.leading_token_type is not DateToken or not upper.text[-1].isdecimal():
        return False
    return len(tokenize(f"{upper.text} {lower.text}")) == 1
