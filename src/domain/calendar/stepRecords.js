/** What a draft stores before and after the calendar calls of a step. */

import { markContentChanged } from '../drafts/updates';
import { listRecordedWrites, packWrites } from './deviceEvents';

// A saved draft counts as changed until a step that deletes its events completes.
function markIncomplete(draft, step) {
  const losesSavedEvents = draft.state === 'saved' && step.deletedEventIds.length > 0;
  return losesSavedEvents ? { ...draft, isChangedSinceSave: true } : draft;
}

export function recordStepStart(draft, step, preexistingEventIds) {
  const { writes, deletedEventIds } = step;
  const pendingWrites = writes.map((write) => ({ ...write, deviceEventId: null }));
  return {
    ...markIncomplete(draft, step),
    ...packWrites([...listRecordedWrites(step.draft), ...pendingWrites]),
    pendingStep: { deletedEventIds, preexistingEventIds },
  };
}

// A draft that changed after its step was planned stays marked as changed.
function recordOutcome(draft, { state, isChangedSinceSave, sequence }) {
  const completedDraft = { ...draft, state, isChangedSinceSave, pendingStep: null };
  return draft.sequence === sequence ? completedDraft : markContentChanged(completedDraft);
}

/** A step that failed part-way stays pending, so that the next one checks what it left. */
export function recordStepResult(draft, { step, createdWrites, deletedEventIds, error }) {
  const keptWrites = listRecordedWrites(step.draft).filter(
    (write) => !deletedEventIds.includes(write.deviceEventId),
  );
  const recordedDraft = { ...draft, ...packWrites([...keptWrites, ...createdWrites]) };
  if (error === null) {
    return recordOutcome(recordedDraft, step.outcome);
  }
  if (createdWrites.length === 0 && deletedEventIds.length === 0) {
    return recordOutcome(recordedDraft, step.draft);
  }
  return markIncomplete(recordedDraft, step);
}
