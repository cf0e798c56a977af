import { getLogicalTime } from '@/domain/calendar/logicalDate';

/** Sets the time zone until the test ends. The default is UTC. */
export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
}

/** Fakes the clock and timers until the test ends. A string with no offset is local time. */
export function setSystemTime(dateTime: string) {
  jest.useFakeTimers({ now: new Date(dateTime), doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

/** Returns the logical time of `dateTime` with the default dayStartHour of 4. */
export function parseLogicalTime(dateTime: string) {
  return getLogicalTime(new Date(dateTime), 4);
}

/** Monday 11 January 2027, at noon. */
export const now = parseLogicalTime('2027-01-11T12:00Z');
