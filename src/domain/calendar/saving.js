/**
 * Saving, undoing and removing. `dependencies` is described in execution.js. Calls for one capture
 * must not overlap.
 */

import { listSelectedDrafts } from '../drafts/selection';
import { findDraft, isInDeviceCalendar } from '../drafts/updates';
import { getLookaheadDateRange } from '../schedule/occurrences';
import { assertPermissionGranted } from './access';
import {
  findDraftConflict,
  getQueryDateRange,
  listConflicts,
  listDraftsToSave,
  skipDuplicates,
} from './conflicts';
import { executeSteps, readCapture, recoverPendingWrites } from './execution';
import { planRemoval, planSave, planUndo } from './planning';

/** Rejects without permission. Resolves to the capture, with interrupted writes recorded. */
export async function prepareCapture(dependencies) {
  await assertPermissionGranted(dependencies.calendar);
  return recoverPendingWrites(dependencies);
}

/** Lists the conflicts of the selected drafts with `calendarId`, from one calendar query. */
export async function findSaveConflicts(calendarId, dependencies) {
  const drafts = listSelectedDrafts(await prepareCapture(dependencies));
  if (drafts.length === 0) {
    return [];
  }
  const dates = drafts
    .map(getLookaheadDateRange)
    .flatMap((range) => [range.startDate, range.endDate]);
  const listedEvents = await dependencies.calendar.listEvents(calendarId, getQueryDateRange(dates));
  return listConflicts(drafts, listedEvents);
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
  const steps = drafts.map((draft) => ({
    ...planSave(draft, { calendar, calendarId, reminderMinutes: capture.reminderMinutes }),
    duplicateEventIds: findDraftConflict(choices.conflicts, draft)?.duplicateEventIds,
  }));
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

/** Deletes exactly the device events that the drafts with `draftIds` wrote; by default, all. */
export async function removeFromCalendar(draftIds, dependencies) {
  const listRemovedDrafts = ({ drafts }) =>
    drafts.filter((draft) => isInDeviceCalendar(draft) && (draftIds?.includes(draft.id) ?? true));

  if (listRemovedDrafts(await readCapture(dependencies)).length === 0) {
    return executeSteps([], dependencies);
  }
  const capture = await prepareCapture(dependencies);
  return executeSteps(listRemovedDrafts(capture).map(planRemoval), dependencies);
}
