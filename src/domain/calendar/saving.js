/**
 * Saving, undoing and removing. `dependencies` is described in execution.js. Calls for one capture
 * must not overlap.
 */

import { listSelectedDrafts } from '../drafts/selection';
import { findDraft, isInDeviceCalendar, updateDrafts } from '../drafts/updates';
import { assertPermissionGranted } from './access';
import { findConflicts, listDraftsToSave, skipDuplicates } from './conflicts';
import { executeSteps } from './execution';
import { planRemoval, planSave, planUndo } from './planning';
import { createRecoveryUpdate, hasPendingStep } from './recovery';

/** Rejects without permission. Resolves to the capture, with interrupted steps recovered. */
export async function prepareCapture({ calendar, readCapture, updateCapture }) {
  await assertPermissionGranted(calendar);
  const capture = await readCapture();
  if (!capture.drafts.some(hasPendingStep)) {
    return capture;
  }
  const recoverDraft = await createRecoveryUpdate(capture, calendar);
  return updateCapture((storedCapture) => updateDrafts(storedCapture, recoverDraft));
}

export async function findSaveConflicts(calendarId, dependencies) {
  const drafts = listSelectedDrafts(await prepareCapture(dependencies));
  return findConflicts(drafts, calendarId, dependencies.calendar);
}

/**
 * Saves the selected drafts, which must have no save blockers. Resolves to the result of
 * executeSteps, with the `previousDrafts` that undoSave takes.
 */
export async function saveToCalendar({ calendarId, ...choices }, dependencies, onStepStart) {
  const { calendar, updateCapture } = dependencies;
  await prepareCapture(dependencies);
  const capture = await updateCapture((storedCapture) => skipDuplicates(storedCapture, choices));
  const drafts = listDraftsToSave(capture, choices);
  const target = { calendar, calendarId, reminderMinutes: capture.reminderMinutes };
  const steps = drafts.map((draft) => planSave(draft, target));
  return { ...(await executeSteps(steps, dependencies, onStepStart)), previousDrafts: drafts };
}

/** Deletes the events that a save created, and recreates those that it replaced. */
export async function undoSave(previousDrafts, dependencies) {
  const capture = await prepareCapture(dependencies);
  const steps = previousDrafts.flatMap((previousDraft) => {
    const draft = findDraft(capture, previousDraft.id);
    return draft === null ? [] : [planUndo(draft, previousDraft)];
  });
  return executeSteps(steps, dependencies);
}

/**
 * Deletes exactly the device events that the drafts with `draftIds` wrote; by default, all. If
 * storage is full, they are still deleted, and `error` is that of storing the result.
 */
export async function removeFromCalendar(draftIds, dependencies) {
  const { calendar, readCapture } = dependencies;
  const capture = await readCapture();
  const drafts = capture.drafts.filter(
    (draft) => isInDeviceCalendar(draft) && (draftIds?.includes(draft.id) ?? true),
  );
  if (drafts.length === 0) {
    return executeSteps([], dependencies);
  }
  await assertPermissionGranted(calendar);
  const recoverDraft = await createRecoveryUpdate(capture, calendar);
  return executeSteps(drafts.map(recoverDraft).map(planRemoval), dependencies);
}
