import { setTimeZone } from './time';

afterEach(() => {
  jest.useRealTimers();
  setTimeZone('UTC');
});
