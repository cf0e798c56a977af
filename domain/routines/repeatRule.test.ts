import { getWeekDates } from '@/domain/calendar/week';
import { setTimeZone } from '@/testing/time';
import {
  createRepeatRule,
  describeRepeatRule,
  findNextRepeatDate,
  getStartDateOptions,
  isRepeatDate,
  replaceRepeatDays,
} from './repeatRule';

describe('isRepeatDate', () => {
  it('is false before startDate', () => {
    expect(isRepeatDate({ repeatDays: [1], intervalWeeks: 1, startDate: '2027-01-12' }, '2027-01-11')).toBe(
      false,
    );
  });

  it('keeps the days of a two-week rule in the same week', () => {
    const rule = { repeatDays: [1, 4], intervalWeeks: 2, startDate: '2027-01-14' };
    const dates = ['2027-01-11', '2027-01-18', '2027-01-25'].flatMap((date) => getWeekDates(date, 1));

    expect(dates.filter((date) => isRepeatDate(rule, date))).toEqual([
      '2027-01-14',
      '2027-01-25',
      '2027-01-28',
    ]);
  });
});

describe('findNextRepeatDate', () => {
  it('continues every 2 weeks from 20 December 2027 on 3 and 17 January 2028', () => {
    const rule = { repeatDays: [1], intervalWeeks: 2, startDate: '2027-12-20' };

    expect(findNextRepeatDate(rule, '2027-12-21')).toBe('2028-01-03');
    expect(findNextRepeatDate(rule, '2028-01-04')).toBe('2028-01-17');
  });

  it('keeps a 4-week interval across the start of DST', () => {
    setTimeZone('America/New_York');
    const rule = { repeatDays: [1], intervalWeeks: 4, startDate: '2027-03-01' };

    expect(findNextRepeatDate(rule, '2027-03-02')).toBe('2027-03-29');
  });

  it('is undefined with no repeat days', () => {
    const rule = { repeatDays: [], intervalWeeks: 1, startDate: '2027-01-11' };

    expect(findNextRepeatDate(rule, '2027-01-11')).toBeUndefined();
  });
});

describe('createRepeatRule', () => {
  it('starts next week when this week’s repeat day has passed', () => {
    expect(createRepeatRule({ repeatDays: [1], intervalWeeks: 2 }, '2027-01-13').startDate).toBe(
      '2027-01-18',
    );
  });
});

describe('replaceRepeatDays', () => {
  it.each([
    [1, '2027-01-22'],
    [2, '2027-01-25'],
    [4, '2027-02-08'],
  ])('keeps the weeks of a rule with intervalWeeks %d, and starts on %s', (intervalWeeks, expectedDate) => {
    const rule = { repeatDays: [1], intervalWeeks, startDate: '2027-01-11' };

    expect(replaceRepeatDays(rule, [1, 5], '2027-01-19').startDate).toBe(expectedDate);
  });

  it('starts on an added day that comes before the previous startDate', () => {
    const rule = { repeatDays: [1], intervalWeeks: 1, startDate: '2027-01-18' };

    expect(replaceRepeatDays(rule, [1, 5], '2027-01-13').startDate).toBe('2027-01-15');
  });
});

describe('getStartDateOptions', () => {
  it('returns the first repeat day of each week in the interval', () => {
    expect(getStartDateOptions({ repeatDays: [1, 4], intervalWeeks: 3 }, '2027-01-13')).toEqual([
      '2027-01-14',
      '2027-01-18',
      '2027-01-25',
    ]);
  });
});

describe('describeRepeatRule', () => {
  it.each([
    [[], 1, 'Any day'],
    [[6], 1, 'Saturdays'],
    [[0, 3], 1, 'Wed, Sun'],
    [[0, 6], 1, 'Weekends'],
    [[1, 2, 3, 4, 5], 1, 'Weekdays'],
    [[0, 1, 2, 3, 4, 5, 6], 1, 'Every day'],
    [[1], 2, 'Mondays, every 2 weeks'],
  ])('describes days %j with intervalWeeks %d as "%s"', (repeatDays, intervalWeeks, expected) => {
    expect(describeRepeatRule({ repeatDays, intervalWeeks }, 1)).toBe(expected);
  });
});
