import { createGoogleAuth } from './platformAuthGoogle';

jest.mock('@react-native-google-signin/google-signin', () => {
  throw new Error('RNGoogleSignin is not linked');
});

it('does not load the library before it is used', async () => {
  expect(await createGoogleAuth('client-id').isAvailable()).toBe(true);
});
