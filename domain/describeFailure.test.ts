import { describeFailure } from './describeFailure';

it.each([
  [20, 'Try again in 1 minute.'],
  [900, 'Try again in 15 minutes.'],
  [30_000, 'Try again in 9 hours.'],
])('describes a retry delay of %i seconds', (retryAfterSeconds, expected) => {
  expect(describeFailure({ kind: 'rateLimited', retryAfterSeconds }).message).toBe(expected);
});
