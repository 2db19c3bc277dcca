export const EMPTY_SAVE_RESULT = {
  completedDraftIds: [],
  failedCount: 0,
  error: null,
  previousDrafts: [],
};

/** Adds the result of a retry. Each draft keeps its first snapshot, so Undo reverts both. */
export function mergeSaveResults(earlier, retry) {
  const earlierDraftIds = earlier.previousDrafts.map((draft) => draft.id);
  const newDrafts = retry.previousDrafts.filter((draft) => !earlierDraftIds.includes(draft.id));
  return {
    ...retry,
    completedDraftIds: [...earlier.completedDraftIds, ...retry.completedDraftIds],
    previousDrafts: [...earlier.previousDrafts, ...newDrafts],
  };
}

function getSaveKind(addedCount, updatedCount) {
  if (updatedCount === 0) {
    return addedCount === 0 ? 'none' : 'add';
  }
  return addedCount === 0 ? 'update' : 'mixed';
}

/** Counts what saving `drafts` does. `kind` is `none`, `add`, `update` or `mixed`. */
export function summarizeSave(drafts) {
  const count = drafts.length;
  const updatedCount = drafts.filter((draft) => draft.isChangedSinceSave).length;
  const addedCount = count - updatedCount;
  return { kind: getSaveKind(addedCount, updatedCount), count, addedCount, updatedCount };
}
