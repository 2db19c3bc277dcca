import { getCaptureTitle } from './sources';

describe('getCaptureTitle', () => {
  it.each([
    ['Rota', 'Early shift', 'Rota'],
    [null, 'Choir\nFriday 7pm', 'Choir'],
    [null, '\uFEFF\r\n  Choir practice \r\nFriday 7pm', 'Choir practice'],
    [null, ' \n', null],
    [null, null, null],
  ])('for title=%j and sourceText=%j returns %j', (title, sourceText, expected) => {
    expect(getCaptureTitle({ title, sourceText })).toBe(expected);
  });

  it('cuts a long line at 200 code points', () => {
    expect(getCaptureTitle({ title: null, sourceText: '📚'.repeat(300) })).toBe('📚'.repeat(200));
  });
});
