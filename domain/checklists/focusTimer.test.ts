import { formatCountdown, getRemainingSeconds, startTimer, toggleTimer } from './focusTimer';

describe('focus timer', () => {
  it('counts down from the estimate', () => {
    expect(getRemainingSeconds(startTimer(0), 3, 50_000)).toBe(130);
  });

  it('does not advance while paused', () => {
    const pausedTimer = toggleTimer(startTimer(0), 10_000);

    expect(getRemainingSeconds(pausedTimer, 1, 500_000)).toBe(50);
  });

  it('excludes the paused duration after resuming', () => {
    const resumedTimer = toggleTimer(toggleTimer(startTimer(0), 10_000), 100_000);

    expect(getRemainingSeconds(resumedTimer, 1, 105_000)).toBe(45);
  });

  it.each([
    [125, '2:05'],
    [0, '0:00'],
    [-30, '+0:30'],
  ])('formats %i seconds as %s', (seconds, expected) => {
    expect(formatCountdown(seconds)).toBe(expected);
  });
});
