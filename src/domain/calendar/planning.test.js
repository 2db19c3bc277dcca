import { buildCapture, buildEvent, editFirstDraft } from '../../testing/domainFixtures';
import { planSave } from './planning';

function planEvents(changedValues, canStore) {
  const [draft] = editFirstDraft(buildCapture([buildEvent()]), {
    repeat: 'weekly',
    ...changedValues,
  }).drafts;
  const target = {
    calendar: { canStoreSeries: () => canStore },
    calendarId: 'work',
    reminderMinutes: 10,
  };
  return planSave(draft, target).writes.map((write) => write.event);
}

describe('planSave', () => {
  it('writes one native series where the calendar can store it', () => {
    expect(planEvents({ untilDate: '2027-01-18' }, true)).toEqual([
      {
        title: 'Maths',
        allDay: false,
        start: '2027-01-11T09:00',
        end: '2027-01-11T10:00',
        timeZone: 'Europe/London',
        location: null,
        notes: null,
        reminderMinutes: 10,
        recurrence: { frequency: 'WEEKLY', interval: 1, untilDate: '2027-01-18' },
      },
    ]);
  });

  it('writes one event an occurrence where the calendar cannot store the series', () => {
    expect(planEvents({ untilDate: '2027-01-18' }, false)).toMatchObject([
      { start: '2027-01-11T09:00', end: '2027-01-11T10:00', recurrence: null },
      { start: '2027-01-18T09:00', end: '2027-01-18T10:00', recurrence: null },
    ]);
  });

  it('continues an unbounded series natively after its last skipped date', () => {
    expect(planEvents({ skippedDates: ['2027-01-18'] }, true)).toMatchObject([
      { start: '2027-01-11T09:00', recurrence: null },
      { start: '2027-01-25T09:00', recurrence: { untilDate: null } },
    ]);
  });
});
