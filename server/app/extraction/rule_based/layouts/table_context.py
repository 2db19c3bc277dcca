"""What the text around a table tells its parser."""

from dataclasses import dataclass, field

from app.extraction.rule_based.document import Table
from app.extraction.rule_based.timing import Timing
from app.extraction.rule_based.tokens.token_types import MonthToken


@dataclass(frozen=True)
class TableContext:
    """`parse_document` itself applies the venue, class time, year and zone stated once.

    `heading` is the nearest heading that is not a day, and titles rows that have no title.
    `day_timing` is the day heading in force ("Friday 6 January", "Week of 4-10 May").
    `month` is the latest month printed above the table, for cells that hold only a day number.
    `previous_table` holds the header of a table that continues across pages.
    """

    heading: str | None = None
    day_timing: Timing = field(default_factory=Timing)
    month: MonthToken | None = None
    previous_table: Table | None = None
    participant_name: str | None = None
