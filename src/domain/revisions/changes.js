/**
 * Compares two extractions of one schedule. A change is
 * `{ id, kind, previousDraft, nextDraft, changedFields, overwrittenFields, isPreselected }`, where
 * `kind` is `added`, `changed` or `removed`, and `overwrittenFields` are edits that it would undo.
 */

import { compareByStart, countDaysBetween } from '../dates';
import {
  getDayAndTimeKey,
  getDayKey,
  getTitleKey,
  matchEvents,
  SAME_EVENT_KEYS,
} from '../drafts/matching';
import { findDraft, listChangedFields } from '../drafts/updates';
import { normalizeText } from '../text';
import { mergeCaptureSettings, moveDraftToCapture } from './captureSettings';
import { listComparedEvents } from './comparedEvents';
import { getUpcomingPart, mergeDrafts } from './merging';

function getComparedFields(event) {
  const { date, endDate, startTime, endTime, slotCodes } = event;
  const isDateStated = !event.warnings.includes('date_inferred') && event.weekNumbers.length === 0;
  return {
    title: getTitleKey(event),
    date: isDateStated ? date : getDayKey(event),
    time: [startTime, endTime, slotCodes, countDaysBetween(date, endDate ?? date)],
    timeZone: event.timeZone,
    repeat: [event.recurrence, event.weekNumbers],
    location: normalizeText(event.location ?? ''),
    notes: normalizeText(event.notes ?? ''),
  };
}

function createChange(kind, { previousDraft = null, nextDraft = null, changedFields = [] }) {
  const overwrittenFields = changedFields.filter((field) =>
    previousDraft.editedFields.includes(field),
  );
  const isPreselected = kind === 'added' ? nextDraft.selected : overwrittenFields.length === 0;
  const { id } = previousDraft ?? nextDraft;
  return { id, kind, previousDraft, nextDraft, changedFields, overwrittenFields, isPreselected };
}

function listPairChanges(previous, next, capture) {
  const [previousFields, nextFields] = [previous, next].map(getComparedFields);
  const changedFields = listChangedFields(previousFields, nextFields, Object.keys(nextFields));
  if (previous.draft === null || next.draft === null || changedFields.length === 0) {
    return [];
  }
  const nextDraft = mergeDrafts(previous.draft, next.draft, { changedFields, capture });
  return [createChange('changed', { previousDraft: previous.draft, nextDraft, changedFields })];
}

function listUnmatchedDrafts(events, matchedEvents) {
  const matchedEventSet = new Set(matchedEvents);
  return events
    .filter((event) => event.draft !== null && !matchedEventSet.has(event))
    .map(({ draft }) => draft);
}

function limitToUpcomingPart(change, today, term) {
  return {
    ...change,
    nextDraft: change.nextDraft && getUpcomingPart(change.nextDraft, today, term),
  };
}

function compareChanges(first, second) {
  return compareByStart(
    first.nextDraft ?? first.previousDraft,
    second.nextDraft ?? second.previousDraft,
  );
}

/** Lists what `revised` changes in `earlier` from `today` onwards, in date order. */
export function listRevisionChanges(earlier, revised, today) {
  const capture = mergeCaptureSettings(earlier, revised);
  const revisedDrafts = revised.drafts.map((draft) => moveDraftToCapture(draft, capture));
  const { previousEvents, nextEvents } = listComparedEvents(
    earlier,
    { ...revised, drafts: revisedDrafts },
    today,
  );

  // An incomplete result proves no absence, so it neither removes an event nor moves it by title.
  const isComplete = !revised.isTruncated && revised.droppedEventCount === 0;
  const fallbackKeys = isComplete ? [getDayAndTimeKey, getDayKey, getTitleKey] : [];
  const matches = matchEvents(previousEvents, nextEvents, [...SAME_EVENT_KEYS, ...fallbackKeys]);
  const removedDrafts = isComplete ? listUnmatchedDrafts(previousEvents, matches.values()) : [];
  const addedDrafts = [
    ...listUnmatchedDrafts(nextEvents, matches.keys()),
    ...revisedDrafts.filter((draft) => draft.isManual && findDraft(earlier, draft.id) === null),
  ];
  const changes = [
    ...[...matches].flatMap(([next, previous]) => listPairChanges(previous, next, capture)),
    ...addedDrafts.map((nextDraft) => createChange('added', { nextDraft })),
    ...removedDrafts.map((previousDraft) => createChange('removed', { previousDraft })),
  ];
  return changes
    .map((change) => limitToUpcomingPart(change, today, capture.term))
    .sort(compareChanges);
}
