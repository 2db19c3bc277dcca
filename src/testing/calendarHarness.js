import { createFakeCalendar } from '../../dev/fakes/calendar';
import { findSaveConflicts, saveToCalendar } from '../domain/calendar/saving';
import { captureSchema } from '../domain/records';

const YEAR_2027 = { startDate: '2027-01-01', endDate: '2027-12-31' };

/** Holds one capture in memory. The harness is also the `dependencies` of the calendar rules. */
export function createCalendarHarness(capture, calendar = createFakeCalendar()) {
  calendar.setPermissionStatus('granted');
  const harness = {
    capture,
    calendar,
    readCapture: async () => harness.capture,
    async updateCapture(update) {
      harness.capture = captureSchema.parse(update(harness.capture));
      return harness.capture;
    },
    async saveSelection({ calendarId = 'work', acceptedDraftIds = [] } = {}) {
      const conflicts = await findSaveConflicts(calendarId, harness);
      return saveToCalendar({ calendarId, conflicts, acceptedDraftIds }, harness);
    },
    async listOccurrences(dateRange = YEAR_2027) {
      const listedEvents = await calendar.listEvents('work', dateRange);
      return listedEvents.map(({ title, start }) => ({ title, start }));
    },
  };
  return harness;
}

/** Formats each occurrence as `<UTC start> <title>`, in ascending order. */
export function formatOccurrences(occurrences) {
  return occurrences
    .map(({ title, start }) => `${new Date(start).toISOString().replace(':00.000', '')} ${title}`)
    .sort();
}
