/**
 * Runs planned steps. `dependencies` is `{ calendar, readCapture, updateCapture }`: the calendar
 * service, and functions that read one capture and store `update(capture)`, resolving to it.
 *
 * One storage write a step holds its start and the results of the steps before it, so a kill leaves
 * one step for recovery.js.
 */

import { updateDraft } from '../drafts/updates';
import { AppError, getErrorCode } from '../errors';
import { queryCalendarsOfWrites } from './queries';
import { recordStepResult, recordStepStart } from './stepRecords';

async function runCalendarCalls(step, calendar) {
  const result = { step, createdWrites: [], deletedEventIds: [], error: null };
  try {
    for (const write of step.writes) {
      const deviceEventId = await calendar.createEvent(write.calendarId, write.event);
      result.createdWrites.push({ ...write, deviceEventId });
    }
    for (const deviceEventId of step.deletedEventIds) {
      await calendar.deleteEvent(deviceEventId);
      result.deletedEventIds.push(deviceEventId);
    }
  } catch (error) {
    result.error = error;
  }
  return result;
}

function applyResult(capture, result) {
  return updateDraft(capture, result.step.draft.id, (draft) => recordStepResult(draft, result));
}

/** Holds step results until a storage write that includes them succeeds. */
function createResultBuffer(updateCapture) {
  const bufferedResults = [];
  const storedResults = [];

  /** Also applies `update`. Resolves to the error of the write, or to null. */
  async function flushResults(update = (capture) => capture) {
    try {
      await updateCapture((capture) => update(bufferedResults.reduce(applyResult, capture)));
    } catch (error) {
      return error;
    }
    storedResults.push(...bufferedResults.splice(0));
    return null;
  }

  return { addResult: (result) => bufferedResults.push(result), flushResults, storedResults };
}

/** Resolves to the error of the step, or to null. */
async function executeStep(step, { calendar, eventIndexes, buffer }) {
  const preexistingEventIds = step.writes.flatMap(({ calendarId, event }) =>
    eventIndexes.get(calendarId).findEventIds(event),
  );
  const storageError = await buffer.flushResults((capture) =>
    updateDraft(capture, step.draft.id, (draft) =>
      recordStepStart(draft, step, preexistingEventIds),
    ),
  );
  // An unrecorded creation would be doubled by a retry, whereas a deletion can be repeated.
  if (storageError !== null && step.writes.length > 0) {
    return storageError;
  }
  const result = await runCalendarCalls(step, calendar);
  buffer.addResult(result);
  return result.error;
}

/**
 * Runs `steps` sequentially, calling the optional `onStepStart({ position, total })` before each.
 * A failure does not stop the others; `error` is the first.
 */
export async function executeSteps(steps, { calendar, updateCapture }, onStepStart) {
  const writes = steps.flatMap((step) => step.writes);
  const eventIndexes = await queryCalendarsOfWrites(calendar, writes);
  const buffer = createResultBuffer(updateCapture);
  const errors = [];
  for (const [index, step] of steps.entries()) {
    onStepStart?.({ position: index + 1, total: steps.length });
    errors.push(await executeStep(step, { calendar, eventIndexes, buffer }));
  }
  if (steps.length > 0) {
    errors.push(await buffer.flushResults());
  }
  const completedResults = buffer.storedResults.filter((result) => result.error === null);
  return {
    completedDraftIds: completedResults.map((result) => result.step.draft.id),
    failedCount: steps.length - completedResults.length,
    error: errors.find(Boolean) ?? null,
  };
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
