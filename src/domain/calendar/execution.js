/**
 * Runs planned steps. `dependencies` is `{ calendar, updateCapture }`: the calendar service, and a
 * function that stores `update(capture)` for one capture and resolves to the stored capture.
 */

import { getDatePart } from '../dates';
import { updateDraft } from '../drafts/updates';
import { AppError, getErrorCode } from '../errors';
import { createEventFinder, getQueryDateRange } from './conflicts';
import { recordDeletion, recordOutcome, recordWrite } from './deviceEvents';

export function readCapture({ updateCapture }) {
  return updateCapture((capture) => capture);
}

function storeDraft(draftId, update, { updateCapture }) {
  return updateCapture((capture) => updateDraft(capture, draftId, update));
}

function clearPendingWrite(draft) {
  return { ...draft, pendingWrite: null };
}

async function createDeviceEvent(draftId, { calendarId, event }, dependencies) {
  try {
    return await dependencies.calendar.createEvent(calendarId, event);
  } catch (error) {
    await storeDraft(draftId, clearPendingWrite, dependencies);
    throw error;
  }
}

// Each write is stored as pending before it starts, by the update that records the previous one.
async function executeWrites({ draftId, writes, duplicateEventIds = [] }, dependencies) {
  function setPendingWrite(draft, index) {
    const pendingWrite = index < writes.length ? { ...writes[index], duplicateEventIds } : null;
    return { ...draft, pendingWrite };
  }

  await storeDraft(draftId, (draft) => setPendingWrite(draft, 0), dependencies);
  for (const [index, write] of writes.entries()) {
    const deviceEventId = await createDeviceEvent(draftId, write, dependencies);
    const update = (draft) => setPendingWrite(recordWrite(draft, write, deviceEventId), index + 1);
    await storeDraft(draftId, update, dependencies);
  }
}

async function executeStep(step, dependencies) {
  await executeWrites(step, dependencies);
  for (const deviceEventId of step.deletedEventIds) {
    await dependencies.calendar.deleteEvent(deviceEventId);
    await storeDraft(step.draftId, (draft) => recordDeletion(draft, deviceEventId), dependencies);
  }
  await storeDraft(step.draftId, (draft) => recordOutcome(draft, step.outcome), dependencies);
}

/**
 * Runs `steps` sequentially, calling the optional `onStepStart({ position, total })` before each.
 * A failure does not stop the others; `error` is the first.
 */
export async function executeSteps(steps, dependencies, onStepStart) {
  const completedDraftIds = [];
  const errors = [];
  for (const [index, step] of steps.entries()) {
    onStepStart?.({ position: index + 1, total: steps.length });
    try {
      await executeStep(step, dependencies);
      completedDraftIds.push(step.draftId);
    } catch (error) {
      errors.push(error);
    }
  }
  return { completedDraftIds, failedCount: errors.length, error: errors[0] ?? null };
}

/** Throws if a step failed. A failure of the calendar itself gets `errorCode` and the count. */
export function assertStepsCompleted({ error, failedCount }, errorCode) {
  if (error === null) {
    return;
  }
  if (getErrorCode(error) !== 'calendar_unavailable') {
    throw error;
  }
  throw new AppError(errorCode, `failedCount=${failedCount} calendar steps did not complete`, {
    details: { count: failedCount },
    cause: error,
  });
}

async function findPendingEventId({ pendingWrite, deviceEvents }, calendar) {
  const { calendarId, event, duplicateEventIds } = pendingWrite;
  const date = getDatePart(event.start);
  const listedEvents = await calendar.listEvents(calendarId, getQueryDateRange([date]));
  const findEventIds = createEventFinder(listedEvents);
  const knownIds = [...duplicateEventIds, ...deviceEvents.map((record) => record.deviceEventId)];
  return findEventIds(event, date).find((eventId) => !knownIds.includes(eventId));
}

/** Records each event that was written but not recorded, and resolves to the current capture. */
export async function recoverPendingWrites(dependencies) {
  let capture = await readCapture(dependencies);
  for (const pendingDraft of capture.drafts.filter((draft) => draft.pendingWrite !== null)) {
    const eventId = await findPendingEventId(pendingDraft, dependencies.calendar);
    const recordEvent = (draft) => recordWrite(draft, pendingDraft.pendingWrite, eventId);
    const update = eventId === undefined ? clearPendingWrite : recordEvent;
    capture = await storeDraft(pendingDraft.id, update, dependencies);
  }
  return capture;
}
