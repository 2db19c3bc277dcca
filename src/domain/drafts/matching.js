/** Pairs the events of two extractions of one schedule. */

import { groupBy } from '../collections';
import { countDaysBetween, getWeekdayIndex } from '../dates';
import { isWeeklyRule } from '../schedule/recurrence';
import { normalizeText } from '../text';

export function isWeeklyEvent(event) {
  return isWeeklyRule(event.recurrence) || event.weekNumbers.length > 0;
}

/** A weekly event is identified by its weekday, because its date depends on the capture date. */
export function getDayKey(event) {
  return isWeeklyEvent(event) ? `weekday-${getWeekdayIndex(event.date)}` : event.date;
}

export function getTitleKey(event) {
  return normalizeText(event.title);
}

export function getDayAndTitleKey(event) {
  return `${getDayKey(event)} ${getTitleKey(event)}`;
}

export function getDayAndTimeKey(event) {
  return `${getDayKey(event)} ${event.startTime} ${event.slotCodes} ${event.weekNumbers}`;
}

function getDayTimeAndTitleKey(event) {
  return `${getDayAndTimeKey(event)} ${getTitleKey(event)}`;
}

export function getIdentityKey(event) {
  return `${getDayTimeAndTitleKey(event)} ${event.endTime} ${event.location}`;
}

/** Key functions under which two events are the same event, strictest first. */
export const SAME_EVENT_KEYS = [getIdentityKey, getDayTimeAndTitleKey, getDayAndTitleKey];

function listCandidatePairs(previousEvents, nextEvents, getKey) {
  const nextEventsByKey = groupBy(nextEvents, getKey);
  const pairs = previousEvents.flatMap((previous) =>
    (nextEventsByKey.get(getKey(previous)) ?? []).map((next) => ({
      previous,
      next,
      dayCount: Math.abs(countDaysBetween(previous.date, next.date)),
    })),
  );
  return pairs.sort((first, second) => first.dayCount - second.dayCount);
}

/**
 * Returns a one-to-one Map from next event to previous event. Each key function pairs what the
 * ones before it left, nearest dates first.
 */
export function matchEvents(previousEvents, nextEvents, keyFunctions) {
  const matches = new Map();
  const unmatchedPrevious = new Set(previousEvents);
  for (const getKey of keyFunctions) {
    for (const { previous, next } of listCandidatePairs(
      [...unmatchedPrevious],
      nextEvents,
      getKey,
    )) {
      if (unmatchedPrevious.has(previous) && !matches.has(next)) {
        matches.set(next, previous);
        unmatchedPrevious.delete(previous);
      }
    }
  }
  return matches;
}

/** Lists the extracted event of each draft that has one, with the draft as its `draft`. */
export function listDraftEvents(drafts) {
  return drafts
    .filter((draft) => draft.extractedEvent !== null)
    .map((draft) => ({ ...draft.extractedEvent, draft }));
}
