import { setTimeZone } from '@/testing/time';
import { getWeekDates, getWeekRange } from './week';

describe('getWeekRange', () => {
  it.each([
    [1, '2027-01-11', '2027-01-17'],
    [0, '2027-01-17', '2027-01-23'],
    [6, '2027-01-16', '2027-01-22'],
  ])('with firstWeekday %d, puts Sunday 17 January in %s to %s', (firstWeekday, startDate, endDate) => {
    expect(getWeekRange('2027-01-17', firstWeekday)).toEqual({ startDate, endDate });
  });
});

describe('getWeekDates', () => {
  it.each(['America/New_York', 'Pacific/Auckland'])('returns seven consecutive dates in %s', (timeZone) => {
    setTimeZone(timeZone);

    expect(getWeekDates('2027-03-16', 0)).toEqual(
      [14, 15, 16, 17, 18, 19, 20].map((day) => `2027-03-${day}`),
    );
  });
});
