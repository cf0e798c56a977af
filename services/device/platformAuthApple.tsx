import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { createFailure, createSuccess } from '@/domain/result';
import { useIsDarkMode } from '@/theme/colors';
import { radius, size } from '@/theme/layout';
import { logError } from './logError';
import type { PlatformAuth, SignInButtonProps } from './platformAuth';

function SignInButton({ onPress }: SignInButtonProps): ReactNode {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  const buttonStyle = useIsDarkMode() ? WHITE : BLACK;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={buttonStyle}
      cornerRadius={radius.button}
      onPress={onPress}
      style={styles.button}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const appleAuth: PlatformAuth = {
  isAvailable: isAvailableAsync,

  async requestCredential() {
    // The library passes the nonce on unhashed, so the token's claim equals this value.
    const nonce = createUuid();
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.EMAIL],
        nonce,
      });
      if (!identityToken) throw new Error('The Apple credential has no identityToken');
      return createSuccess({
        provider: 'apple',
        identityToken,
        nonce,
        authorizationCode: authorizationCode ?? undefined,
      });
    } catch (error) {
      if (isCancellation(error)) return createFailure({ kind: 'cancelled' });
      logError(error);
      return createFailure({ kind: 'platformSignIn' });
    }
  },

  SignInButton,
};

// The native button has no size of its own.
const styles = StyleSheet.create({ button: { width: '100%', height: size.button } });
