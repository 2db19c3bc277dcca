import { getCaptureOrigin, getTextSource, planShare } from './sharedItems';

describe('planShare', () => {
  const item = { contentHash: 'a' };

  it.each([
    ['pending', false, [], []],
    ['pending', true, [], []],
    ['imported', false, [item], []],
    ['imported', true, [], [item]],
    ['deleted', true, [], [item]],
  ])(
    'plans a match with state=%s and isColdStart=%s',
    (state, isColdStart, newItems, repeatedItems) => {
      const plan = planShare({ items: [item], isColdStart }, [{ contentHash: 'a', state }]);

      expect(plan).toMatchObject({ newItems, repeatedItems });
    },
  );

  it.each([
    ['a', 1],
    [null, 2],
  ])('for two items with contentHash=%s plans %i', (contentHash, expectedCount) => {
    const items = [{ contentHash }, { contentHash }];

    expect(planShare({ items, isColdStart: false }, []).newItems).toHaveLength(expectedCount);
  });
});

it('dates a capture by the local day on which its item was received', () => {
  const item = { id: 'a', receivedAt: '2027-01-09T20:00:00.000Z' };

  expect(getCaptureOrigin(item, 'Asia/Shanghai').captureDate).toBe('2027-01-10');
});

describe('getTextSource', () => {
  it('keeps 20,000 code points whole', () => {
    const sourceText = '📚'.repeat(20_000);

    expect(getTextSource(sourceText)).toEqual({ sourceKind: 'text', sourceText });
  });

  it('drops the line that crosses the limit', () => {
    const text = `${'a'.repeat(19_990)}\nYoga 18:30`;

    expect(getTextSource(text).sourceText).toBe('a'.repeat(19_990));
  });

  it('cuts a very long line at the limit', () => {
    expect(getTextSource(`Agenda\n${'a'.repeat(30_000)}`).sourceText).toHaveLength(20_000);
  });
});
