import { buildDraft } from '../../testing/domainFixtures';
import { assignColorIndexes, getDeliveryStatus, getDeviceTimes, groupDraftsByDay } from './listing';

describe('listing', () => {
  it('groupDraftsByDay sorts by start, with all-day drafts first', () => {
    const drafts = [{ date: '2027-01-12' }, {}, { startTime: null }].map(buildDraft);

    expect(groupDraftsByDay(drafts)).toEqual([
      { date: '2027-01-11', drafts: [drafts[2], drafts[1]] },
      { date: '2027-01-12', drafts: [drafts[0]] },
    ]);
  });

  it('assignColorIndexes gives one title one index, and cycles through colorCount', () => {
    const drafts = ['Art', 'Maths', 'MATHS', 'Music'].map((title) => buildDraft({ title }));

    const colorIndexes = assignColorIndexes(drafts, 2);

    expect(drafts.map((draft) => colorIndexes.get(draft.id))).toEqual([0, 1, 1, 0]);
  });

  it.each([
    ['Asia/Tokyo', { start: '2027-01-11T18:00', end: '2027-01-11T19:00' }],
    ['Europe/Lisbon', null],
  ])('getDeviceTimes in %s returns %j', (deviceTimeZone, expected) => {
    expect(getDeviceTimes(buildDraft(), deviceTimeZone)).toEqual(expected);
  });
});

describe('getDeliveryStatus', () => {
  it.each([
    [null, {}],
    ['exported', { state: 'exported' }],
    ['saved', { state: 'saved' }],
    ['changed', { state: 'saved', isChangedSinceSave: true }],
    ['partly_saved', { state: 'exported', deviceEvents: [{ deviceEventId: 'event-1' }] }],
  ])('returns %j for %j', (expected, fields) => {
    expect(getDeliveryStatus({ ...buildDraft(), ...fields })).toBe(expected);
  });
});
