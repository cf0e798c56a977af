import { getCalendars } from 'expo-localization';
import { locale } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

describe('locale', () => {
  it.each([
    [1, 0],
    [2, 1],
    [7, 6],
    [null, 1],
  ])('maps the calendar’s firstWeekday %s to weekday %d', (firstWeekday, expected) => {
    getCalendars.mockReturnValue([{ firstWeekday }]);

    expect(locale.getFirstWeekday()).toBe(expected);
  });

  it.each([
    [false, false],
    [null, true],
  ])('maps uses24hourClock %s to %s', (uses24hourClock, expected) => {
    getCalendars.mockReturnValue([{ uses24hourClock }]);

    expect(locale.is24HourClock()).toBe(expected);
  });
});
