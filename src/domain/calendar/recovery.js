/** Determines from the device calendar which calls of an interrupted step took effect. */

import { listEventIds, listRecordedWrites, packWrites } from './deviceEvents';
import { queryCalendarsOfWrites } from './queries';

export function hasPendingStep(draft) {
  return draft.pendingStep !== null;
}

/** Returns the id of the device event of `write`, or null if that event does not exist. */
function resolveEventId(write, pendingStep, { eventIndexes, recordedIds }) {
  const { calendarId, deviceEventId, event } = write;
  const eventIndex = eventIndexes.get(calendarId);
  if (deviceEventId === null) {
    const isNewId = (id) => !recordedIds.has(id) && !pendingStep.preexistingEventIds.includes(id);
    return eventIndex.findEventIds(event).find(isNewId) ?? null;
  }
  const mayBeDeleted = pendingStep.deletedEventIds.includes(deviceEventId);
  return mayBeDeleted && !eventIndex.hasEventId(deviceEventId) ? null : deviceEventId;
}

function recoverDraft(draft, lookups) {
  const writes = listRecordedWrites(draft).map((write) => ({
    ...write,
    deviceEventId: resolveEventId(write, draft.pendingStep, lookups),
  }));
  const existingWrites = writes.filter((write) => write.deviceEventId !== null);
  return { ...draft, ...packWrites(existingWrites), pendingStep: null };
}

/** Resolves to an update that leaves a draft of the capture with exactly its existing events. */
export async function createRecoveryUpdate({ drafts }, calendar) {
  const writes = drafts.filter(hasPendingStep).flatMap(listRecordedWrites);
  const lookups = {
    eventIndexes: await queryCalendarsOfWrites(calendar, writes),
    recordedIds: new Set(drafts.flatMap((draft) => listEventIds(draft.deviceEvents))),
  };
  return (draft) => (hasPendingStep(draft) ? recoverDraft(draft, lookups) : draft);
}
