import { describeDay, describeWeek } from './describeDate';

const today = '2027-01-11';

describe('describeDay', () => {
  it.each([
    ['2027-01-10', 'Yesterday'],
    ['2027-01-11', 'Today'],
    ['2027-01-12', 'Tomorrow'],
    ['2027-01-15', 'Friday 15'],
  ])('describes %s as %s', (date, expected) => {
    expect(describeDay(date, today)).toBe(expected);
  });
});

describe('describeWeek', () => {
  it.each([
    ['2027-01-11', '2027-01-17', '11 – 17 January'],
    ['2027-03-29', '2027-04-04', '29 Mar – 4 Apr'],
    ['2027-12-27', '2028-01-02', '27 Dec – 2 Jan 2028'],
  ])('describes %s to %s as %s', (startDate, endDate, expected) => {
    expect(describeWeek({ startDate, endDate }, today)).toBe(expected);
  });
});
