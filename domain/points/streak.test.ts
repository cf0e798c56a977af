import { getStreaks } from './streak';

function getStreaksForDates(activeDates, today, pauses?) {
  return getStreaks(
    activeDates.map((date) => ({ startDate: date, endDate: date })),
    today,
    pauses,
  );
}

describe('getStreaks', () => {
  it('is 0 with no active date', () => {
    expect(getStreaksForDates([], '2027-01-11')).toEqual({ currentStreak: 0, bestStreak: 0 });
  });

  it('counts consecutive dates across a year boundary', () => {
    expect(getStreaksForDates(['2026-12-31', '2027-01-01'], '2027-01-01').currentStreak).toBe(2);
  });

  it('keeps the streak while today has no task yet', () => {
    expect(getStreaksForDates(['2027-01-09', '2027-01-10'], '2027-01-11').currentStreak).toBe(2);
  });

  it('ends the streak after a missed day', () => {
    expect(getStreaksForDates(['2027-01-08', '2027-01-09'], '2027-01-11').currentStreak).toBe(0);
  });

  it('keeps the longest streak as the best', () => {
    const activeDates = ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-11'];

    expect(getStreaksForDates(activeDates, '2027-01-11')).toEqual({ currentStreak: 1, bestStreak: 3 });
  });
});

describe('getStreaks with a streak of 6 on 11 January, paused from 12 to 15 January', () => {
  const activeDates = ['2027-01-06', '2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11'];
  const pauses = [{ startDate: '2027-01-12', endDate: '2027-01-15' }];

  it.each(['2027-01-14', '2027-01-16'])('is still 6 on %s', (today) => {
    expect(getStreaksForDates(activeDates, today, pauses).currentStreak).toBe(6);
  });

  it('is 7 after a task on 16 January', () => {
    expect(getStreaksForDates([...activeDates, '2027-01-16'], '2027-01-16', pauses)).toEqual({
      currentStreak: 7,
      bestStreak: 7,
    });
  });

  it('counts a task done on a paused day', () => {
    expect(getStreaksForDates([...activeDates, '2027-01-14'], '2027-01-16', pauses).currentStreak).toBe(7);
  });

  it('ends when the day after the pause is missed', () => {
    expect(getStreaksForDates(activeDates, '2027-01-17', pauses).currentStreak).toBe(0);
  });

  it('ends when the day before the pause is missed', () => {
    expect(getStreaksForDates(activeDates.slice(0, -1), '2027-01-14', pauses).currentStreak).toBe(0);
  });

  it('continues across an adjacent pause', () => {
    const nextPause = { startDate: '2027-01-16', endDate: '2027-01-18' };

    expect(getStreaksForDates(activeDates, '2027-01-19', [...pauses, nextPause]).currentStreak).toBe(6);
  });
});
