import { getStreaks } from './streak';

describe('getStreaks', () => {
  it('is 0 with no active date', () => {
    expect(getStreaks([], '2027-01-11')).toEqual({ currentStreak: 0, bestStreak: 0 });
  });

  it('counts consecutive dates across a year boundary', () => {
    expect(getStreaks(['2026-12-31', '2027-01-01'], '2027-01-01').currentStreak).toBe(2);
  });

  it('keeps the streak while today has no task yet', () => {
    expect(getStreaks(['2027-01-09', '2027-01-10'], '2027-01-11').currentStreak).toBe(2);
  });

  it('ends the streak after a missed day', () => {
    expect(getStreaks(['2027-01-08', '2027-01-09'], '2027-01-11').currentStreak).toBe(0);
  });

  it('keeps the longest streak as the best', () => {
    const activeDates = ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-11'];

    expect(getStreaks(activeDates, '2027-01-11')).toEqual({ currentStreak: 1, bestStreak: 3 });
  });
});
