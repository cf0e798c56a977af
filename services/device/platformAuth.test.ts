import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { createPlatformAuth } from './platformAuth';
import { appleAuth } from './platformAuthApple';
import { createGoogleAuth } from './platformAuthGoogle';

jest.mock('./logError');
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(async () => ({ identityToken: 'apple-token', authorizationCode: 'apple-code' })),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(async () => ({ type: 'success', data: { idToken: 'google-token' } })),
    signOut: jest.fn(),
  },
}));

it('uses Apple on iOS and Google on Android', async () => {
  const { value } = await createPlatformAuth('client-id').requestCredential();

  expect(value.provider).toBe(Platform.OS === 'ios' ? 'apple' : 'google');
});

describe('Apple', () => {
  it('returns the token, the authorization code and the nonce that it sent', async () => {
    const { value } = await appleAuth.requestCredential();

    expect(value).toMatchObject({ identityToken: 'apple-token', authorizationCode: 'apple-code' });
    expect(signInAsync).toHaveBeenCalledWith({ requestedScopes: [1], nonce: value.nonce });
  });

  it('uses a new nonce for each request', async () => {
    const first = await appleAuth.requestCredential();
    const second = await appleAuth.requestCredential();

    expect(first.value.nonce).not.toBe(second.value.nonce);
  });

  it.each([
    ['ERR_REQUEST_CANCELED', 'cancelled'],
    ['ERR_REQUEST_FAILED', 'platformSignIn'],
  ])('maps %s to %s', async (code, expectedKind) => {
    signInAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));

    expect((await appleAuth.requestCredential()).failure).toEqual({ kind: expectedKind });
  });
});

describe('Google', () => {
  const googleAuth = createGoogleAuth('client-id');

  it('is unavailable without a web client id', async () => {
    expect(await createGoogleAuth(undefined).isAvailable()).toBe(false);
  });

  it('returns an ID token for the web client id', async () => {
    const { value } = await googleAuth.requestCredential();

    expect(value).toEqual({ provider: 'google', identityToken: 'google-token' });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'client-id' });
  });

  it('clears the chosen account', async () => {
    await googleAuth.requestCredential();

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('reports a cancellation', async () => {
    GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });

    expect((await googleAuth.requestCredential()).failure).toEqual({ kind: 'cancelled' });
  });

  it('reports missing Play services', async () => {
    GoogleSignin.hasPlayServices.mockRejectedValueOnce(new Error('PLAY_SERVICES_NOT_AVAILABLE'));

    expect((await googleAuth.requestCredential()).failure).toEqual({ kind: 'platformSignIn' });
  });
});
