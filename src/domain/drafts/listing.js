/** What the list of drafts shows. */

import { groupBy } from '../collections';
import { compareByStart, getDatePart } from '../dates';
import { trimSeries } from '../schedule/occurrences';
import { normalizeText } from '../text';
import { convertWallClock } from '../timeZones';
import { isInDeviceCalendar } from './updates';

/** Returns `[{ date, drafts }]` by first occurrence, with all-day drafts first in each day. */
export function groupDraftsByDay(drafts) {
  const entries = drafts.map((draft) => ({ draft, start: trimSeries(draft).start }));
  const entriesByDate = groupBy(entries.sort(compareByStart), (entry) => getDatePart(entry.start));
  return [...entriesByDate].map(([date, dayEntries]) => ({
    date,
    drafts: dayEntries.map((entry) => entry.draft),
  }));
}

/** Maps each draft id to an index below `colorCount`. Drafts with one title share an index. */
export function assignColorIndexes(drafts, colorCount) {
  const titleGroups = [...groupBy(drafts, (draft) => normalizeText(draft.title)).values()];
  return new Map(
    titleGroups.flatMap((group, index) => group.map((draft) => [draft.id, index % colorCount])),
  );
}

/** Returns the first occurrence's `{ start, end }` in `deviceTimeZone`, or null if equal. */
export function getDeviceTimes(draft, deviceTimeZone) {
  if (draft.allDay) {
    return null;
  }
  const occurrence = trimSeries(draft);
  const start = convertWallClock(occurrence.start, draft.timeZone, deviceTimeZone);
  const end = convertWallClock(occurrence.end, draft.timeZone, deviceTimeZone);
  return start === occurrence.start ? null : { start, end };
}

/** Returns `saved`, `changed`, `partly_saved` or `exported`; null for an undelivered draft. */
export function getDeliveryStatus(draft) {
  if (draft.state === 'saved') {
    return draft.isChangedSinceSave ? 'changed' : 'saved';
  }
  if (isInDeviceCalendar(draft)) {
    return 'partly_saved';
  }
  return draft.state === 'exported' ? 'exported' : null;
}
