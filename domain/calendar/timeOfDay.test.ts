import { formatTimeOfDay } from './timeOfDay';

describe('formatTimeOfDay', () => {
  it.each([
    ['00:05', '12:05 am'],
    ['07:30', '7:30 am'],
    ['12:00', '12:00 pm'],
    ['18:30', '6:30 pm'],
  ])('formats %s as %s on a 12-hour clock', (time, expected) => {
    expect(formatTimeOfDay(time, false)).toBe(expected);
  });

  it('keeps the time on a 24-hour clock', () => {
    expect(formatTimeOfDay('18:30', true)).toBe('18:30');
  });
});
