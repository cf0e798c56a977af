import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import type { PlatformSignInRequest } from '@/services/api/generated/types.gen';
import type { Result } from '@/types/result';
import { appleAuth } from './platformAuthApple';
import { createGoogleAuth } from './platformAuthGoogle';

export interface SignInButtonProps {
  onPress: () => void;
}

/** Sign-in with the platform's own account. Use the other members only when `isAvailable` is true. */
export interface PlatformAuth {
  isAvailable(): Promise<boolean>;
  /** Shows the platform's sign-in sheet, and returns the credential for the server to verify. */
  requestCredential(): Promise<Result<PlatformSignInRequest>>;
  SignInButton: ComponentType<SignInButtonProps>;
}

export function createPlatformAuth(
  googleWebClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
): PlatformAuth {
  return Platform.OS === 'ios' ? appleAuth : createGoogleAuth(googleWebClientId);
}
