import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useSettings } from '../context/SettingsContext';
import { findPreferredCalendar } from '../domain/calendar/access';
import { findSavedCalendarId } from '../domain/calendar/deviceEvents';
import { findSaveConflicts } from '../domain/calendar/saving';
import { groupBy } from '../domain/collections';
import { listSelectedDrafts } from '../domain/drafts/selection';
import { useCalendarAccessQuery } from './useCalendarAccess';
import { useCalendarOperation } from './useCalendarOperation';

// An edited event stays in its own calendar, and the rest of a capture joins what was saved of it.
function listSavedCalendarIds(capture) {
  const changedDrafts = listSelectedDrafts(capture).filter((draft) => draft.isChangedSinceSave);
  return [changedDrafts, capture.drafts].map(findSavedCalendarId);
}

/**
 * The state of the Calendar Picker. `choices` is the first argument of saveToCalendar. The drafts
 * with `completedDraftIds` were saved by a failed attempt, so a retry skips them without asking.
 */
export function useSaveChoices(capture, completedDraftIds) {
  const { defaultCalendarId } = useSettings();
  const runCalendarOperation = useCalendarOperation();
  const accessQuery = useCalendarAccessQuery();
  const [preferredIds, setPreferredIds] = useState(() => listSavedCalendarIds(capture));
  const [isAcceptedByKind, setIsAcceptedByKind] = useState({});
  const calendars = accessQuery.data?.calendars ?? [];
  const calendar = findPreferredCalendar(calendars, [...preferredIds, defaultCalendarId]);

  const conflictsQuery = useQuery({
    queryKey: ['saveConflicts', capture.id, calendar?.id],
    queryFn: () =>
      runCalendarOperation(capture.id, (dependencies) =>
        findSaveConflicts(calendar.id, dependencies),
      ),
    enabled: calendar !== null,
    staleTime: 0,
    gcTime: 0,
  });

  const conflicts = conflictsQuery.data ?? [];
  const openConflicts = conflicts.filter(({ draft }) => !completedDraftIds.includes(draft.id));
  const conflictGroups = [...groupBy(openConflicts, ({ kind }) => kind)].map(([kind, group]) => ({
    kind,
    conflicts: group,
    isAccepted: isAcceptedByKind[kind] ?? false,
    onChange: (isAccepted) => setIsAcceptedByKind({ ...isAcceptedByKind, [kind]: isAccepted }),
  }));
  const acceptedDraftIds = openConflicts
    .filter(({ kind }) => isAcceptedByKind[kind])
    .map(({ draft }) => draft.id);

  return {
    accessQuery,
    calendar,
    selectCalendar: (calendarId) => setPreferredIds([calendarId]),
    conflictsQuery,
    conflictGroups,
    choices: { calendarId: calendar?.id, conflicts, acceptedDraftIds },
  };
}
