from datetime import date
from operator import itemgetter

from app.extraction.normalization.schedule import normalize_schedule
from app.extraction.raw_schedule import RawEvent, RawSchedule

MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY = range(7)

# A Saturday.
CAPTURE_DATE = date(2027, 1, 9)


def build_response(schedule, locale="en-US"):
    """Return the response with dates and warnings as strings, so that tests compare literals."""
    response = normalize_schedule(
        schedule, capture_date=CAPTURE_DATE, locale=locale, model_used="rule_based"
    )
    return response.model_dump(mode="json")


def normalize_events(*events, locale="en-US", **schedule_values):
    return build_response(RawSchedule(events=events, **schedule_values), locale)["events"]


def normalize_dates(*raw_dates, **options):
    events = [RawEvent(f"Event {index}", value) for index, value in enumerate(raw_dates)]
    return normalize_events(*events, **options)


def select_fields(events, *field_names):
    """Return one value for each event, or a tuple if there are several `field_names`."""
    return list(map(itemgetter(*field_names), events))
