import { setTimeZone } from '@/testing/time';
import { getLogicalDate } from './logicalDate';

describe('getLogicalDate', () => {
  it.each([
    ['2027-01-12T03:59', '2027-01-11'],
    ['2027-01-12T04:00', '2027-01-12'],
  ])('counts %s toward %s', (dateTime, expected) => {
    expect(getLogicalDate(new Date(dateTime), 4)).toBe(expected);
  });

  it('starts the day at 04:00 when DST begins', () => {
    setTimeZone('America/New_York');

    expect(getLogicalDate(new Date('2027-03-14T04:30-04:00'), 4)).toBe('2027-03-14');
  });

  it.each(['2027-11-07T01:30-04:00', '2027-11-07T01:30-05:00'])('counts %s toward 6 November', (dateTime) => {
    setTimeZone('America/New_York');

    expect(getLogicalDate(new Date(dateTime), 4)).toBe('2027-11-06');
  });
});
