import {
  buildCapture,
  buildDraft,
  buildEvent,
  buildWeeklyEvent,
  editFirstDraft,
  extractEvents,
  overrideDrafts,
} from '../../testing/domainFixtures';
import { addManualDraft, deleteDraft } from '../drafts/editing';
import { getFormValues } from '../drafts/form';
import { listRevisionChanges } from './changes';

const TODAY = '2027-01-09';
const MATHS = buildEvent();
const ART = buildEvent({ title: 'Art', date: '2027-01-13' });
const EARLIER = buildCapture([MATHS, ART]);

function buildRevised(events, fields) {
  const coveredDateRange = { startDate: '2027-01-01', endDate: '2027-01-31' };
  return { ...buildCapture(events), coveredDateRange, ...fields };
}

function describeChanges(earlier, revised, today = TODAY) {
  return listRevisionChanges(earlier, revised, today).map((change) =>
    [change.kind, (change.previousDraft ?? change.nextDraft).title, ...change.changedFields].join(
      ' ',
    ),
  );
}

describe('listRevisionChanges', () => {
  it.each([
    [[], [ART, { ...MATHS, title: 'MATHS' }]],
    [['removed Art'], [MATHS]],
    [['added Music'], [MATHS, ART, { ...ART, title: 'Music' }]],
    [['changed Art time location'], [MATHS, { ...ART, endTime: '11:00', location: 'B2' }]],
    [['changed Art title'], [MATHS, { ...ART, title: 'Music' }]],
    [['changed Art date'], [MATHS, { ...ART, date: '2027-01-14' }]],
  ])('lists %j', (expected, events) => {
    expect(describeChanges(EARLIER, buildRevised(events))).toEqual(expected);
  });

  it.each([
    { isTruncated: true },
    { droppedEventCount: 1 },
    { coveredDateRange: { startDate: '2027-01-01', endDate: '2027-01-10' } },
  ])('proposes no removal given %j', (fields) => {
    expect(describeChanges(EARLIER, buildRevised([MATHS], fields))).toEqual([]);
  });

  it('keeps past events', () => {
    expect(describeChanges(EARLIER, buildRevised([ART]), '2027-01-12')).toEqual([]);
  });

  it('keeps a past event that the user made weekly', () => {
    const earlier = editFirstDraft(EARLIER, { repeat: 'weekly' });

    expect(describeChanges(earlier, buildRevised([MATHS, ART]), '2027-01-12')).toEqual([]);
  });

  it('does not add again an event that the user moved into the past', () => {
    const earlier = editFirstDraft(EARLIER, { startDate: '2027-01-08', endDate: '2027-01-08' });

    expect(describeChanges(earlier, buildRevised([MATHS, ART]))).toEqual([]);
  });

  it('keeps manual events', () => {
    const earlier = addManualDraft(EARLIER, 'manual', getFormValues(buildDraft({ title: 'Gym' })));

    expect(describeChanges(earlier, buildRevised([MATHS, ART]))).toEqual([]);
  });

  it('does not restore an event that the user deleted', () => {
    const earlier = deleteDraft(EARLIER, EARLIER.drafts[0].id);

    expect(describeChanges(earlier, buildRevised([MATHS, ART]))).toEqual([]);
  });

  it('does not remove a saved event that a second extraction read differently', () => {
    const events = [{ ...MATHS, location: 'B2' }, ART];
    const earlier = extractEvents(overrideDrafts(EARLIER, { state: 'saved' }), events);

    expect(describeChanges(earlier, buildRevised(events))).toEqual(['changed Maths location']);
  });

  it('ignores the inferred date of a weekly event', () => {
    const revised = buildRevised([buildWeeklyEvent({ date: '2027-01-25' })]);

    expect(describeChanges(buildCapture([buildWeeklyEvent()]), revised)).toEqual([]);
  });

  it('keeps edits to the fields that the source did not change', () => {
    const earlier = editFirstDraft(EARLIER, { title: 'Algebra', startTime: '08:45' });
    const revised = buildRevised([{ ...MATHS, date: '2027-01-12' }, ART]);

    expect(listRevisionChanges(earlier, revised, TODAY)).toMatchObject([
      { isPreselected: true, nextDraft: { title: 'Algebra', start: '2027-01-12T08:45' } },
    ]);
  });

  it('does not preselect a change that overwrites an edit', () => {
    const earlier = editFirstDraft(EARLIER, { location: 'Online' });
    const revised = buildRevised([{ ...MATHS, location: 'B2' }, ART]);

    expect(listRevisionChanges(earlier, revised, TODAY)).toMatchObject([
      { isPreselected: false, overwrittenFields: ['location'] },
    ]);
  });
});
