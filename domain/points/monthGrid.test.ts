import { getMonthGrid, getMonthStart } from './monthGrid';

describe('getMonthStart', () => {
  it('goes back across a year boundary', () => {
    expect(getMonthStart('2027-01-31', -2)).toBe('2026-11-01');
  });
});

describe('getMonthGrid', () => {
  it('pads the first week', () => {
    expect(getMonthGrid('2027-01-01', 1)[0]).toEqual([
      null,
      null,
      null,
      null,
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });

  it.each([
    ['2027-02-01', 1, 4],
    ['2027-01-01', 0, 6],
  ])('gives %s with first weekday %i a total of %i rows', (monthStart, firstWeekday, expectedRowCount) => {
    expect(getMonthGrid(monthStart, firstWeekday)).toHaveLength(expectedRowCount);
  });
});
