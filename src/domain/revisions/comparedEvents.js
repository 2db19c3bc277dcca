/** Selects the events of two versions that a revision compares. Each has its `draft`, or null. */

import { groupBy } from '../collections';
import { getEnclosingDateRange, isDateInRange } from '../dates';
import {
  getDayAndTitleKey,
  isWeeklyEvent,
  listDraftEvents,
  matchEvents,
  SAME_EVENT_KEYS,
} from '../drafts/matching';
import { isUnboundedSeries, listOccurrenceDates } from '../schedule/occurrences';
import { isWorking } from '../schedule/slots';

/** Lists the capture's extracted events whose draft the user deleted. */
export function listDeletedEvents(capture) {
  const draftsByEvent = groupBy(capture.drafts, (draft) => JSON.stringify(draft.extractedEvent));
  return capture.extractedEvents.filter((event) => !draftsByEvent.has(JSON.stringify(event)));
}

function isUpcoming(event, today) {
  const { draft } = event;
  if (draft === null) {
    return event.date >= today || event.recurrence !== null || isWeeklyEvent(event);
  }
  return (
    isUnboundedSeries(draft) || draft.end >= today || listOccurrenceDates(draft).at(-1) >= today
  );
}

// Deleted events take part with a null `draft`, so that their counterparts yield no change.
function listCaptureEvents(capture) {
  const deletedEvents = listDeletedEvents(capture).map((event) => ({ ...event, draft: null }));
  return [...listDraftEvents(capture.drafts.filter(isWorking)), ...deletedEvents];
}

// If the user has moved or repeated an event, their dates decide whether it is past.
function listUpcomingRevisedEvents(earlierEvents, revisedEvents, today) {
  const matches = matchEvents(earlierEvents, revisedEvents, SAME_EVENT_KEYS);
  return revisedEvents.filter((event) => {
    const editedFields = matches.get(event)?.draft?.editedFields ?? [];
    const isRescheduled = editedFields.includes('date') || editedFields.includes('repeat');
    return isUpcoming(isRescheduled ? matches.get(event) : event, today);
  });
}

// An earlier event outside the covered range takes part only if the new version lists it again.
function createCoverageFilter({ coveredDateRange, extractedEvents }) {
  const dateRange =
    coveredDateRange ?? getEnclosingDateRange(extractedEvents.map(({ date }) => date));
  const hasWeeklyEvents = extractedEvents.some(isWeeklyEvent);
  const listedKeys = new Set(extractedEvents.map(getDayAndTitleKey));
  return function isCovered(event) {
    if (isWeeklyEvent(event)) {
      return hasWeeklyEvents;
    }
    return isDateInRange(event.date, dateRange) || listedKeys.has(getDayAndTitleKey(event));
  };
}

export function listComparedEvents(earlier, revised, today) {
  const [earlierEvents, revisedEvents] = [earlier, revised].map(listCaptureEvents);
  return {
    previousEvents: earlierEvents
      .filter((event) => isUpcoming(event, today))
      .filter(createCoverageFilter(revised)),
    nextEvents: listUpcomingRevisedEvents(earlierEvents, revisedEvents, today),
  };
}
