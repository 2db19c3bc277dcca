import {
  buildCapture,
  buildEvent,
  buildPendingCapture,
  buildTerm,
  buildWeeklyEvent,
} from '../../testing/domainFixtures';
import { prefillTerm, summarizeTerm, validateTerm } from './termForm';

describe('prefillTerm', () => {
  it.each([
    [buildTerm(), buildTerm()],
    [{ startDate: '2026-09-01', endDate: '2026-12-18', breaks: [] }, null],
  ])('offers a remembered term only until it ends: %j', (rememberedTerm, expected) => {
    expect(prefillTerm(buildPendingCapture(), rememberedTerm)).toEqual(expected);
  });
});

describe('validateTerm', () => {
  it.each([
    [{ endDate: null }, {}],
    [{ startDate: null }, { startDate: 'date_required' }],
    [{ endDate: '2207-02-05' }, { endDate: 'range_too_long' }],
    [{ endDate: '2027-01-10' }, { endDate: 'end_before_start' }],
    [
      { breaks: [{ startDate: '2027-01-20', endDate: '2027-01-19' }] },
      { 'breaks.0': 'end_before_start' },
    ],
    [
      { breaks: [{ startDate: '2027-03-08', endDate: '2027-03-12' }] },
      { 'breaks.0': 'break_outside_term' },
    ],
  ])('given %j, returns %j', (fields, expected) => {
    expect(validateTerm(buildTerm(fields))).toEqual(expected);
  });
});

describe('summarizeTerm', () => {
  it('counts the occurrences inside and outside the breaks', () => {
    const term = buildTerm({ breaks: [{ startDate: '2027-01-18', endDate: '2027-01-22' }] });

    expect(summarizeTerm(buildCapture([buildWeeklyEvent()]), term)).toEqual({
      occurrenceCount: 3,
      breakOccurrenceCount: 1,
      dateRange: { startDate: '2027-01-11', endDate: '2027-02-01' },
      weeklyCounts: [1, 0, 1, 1],
    });
  });

  it('returns null for a weekly series without a last day', () => {
    expect(
      summarizeTerm(buildCapture([buildWeeklyEvent()]), buildTerm({ endDate: null })),
    ).toBeNull();
  });

  it('needs no last day for week numbers', () => {
    const capture = buildCapture([buildEvent({ weekNumbers: [1, 3, 5] })]);

    expect(summarizeTerm(capture, buildTerm({ endDate: null })).occurrenceCount).toBe(3);
  });
});
