import { describeLastCleaned } from './describeLastCleaned';

it.each([
  [null, 'No tasks done here yet'],
  ['2027-01-11', 'Cleaned today'],
  ['2027-01-10', 'Cleaned yesterday'],
  ['2026-12-29', 'Cleaned 13 days ago'],
  ['2026-12-28', 'Cleaned 2 weeks ago'],
  ['2026-10-01', 'Cleaned 3 months ago'],
  ['2025-10-01', 'Cleaned over a year ago'],
])('describes %s as "%s" on 11 January 2027', (date, expected) => {
  expect(describeLastCleaned(date, '2027-01-11')).toBe(expected);
});
