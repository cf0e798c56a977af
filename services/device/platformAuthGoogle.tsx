import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createFailure, createSuccess } from '@/domain/result';
import { size } from '@/theme/layout';
import { logError } from './logError';
import type { PlatformAuth, SignInButtonProps } from './platformAuth';

function loadGoogleLibrary(): typeof import('@react-native-google-signin/google-signin') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing throws on iOS, which does not link it.
  return require('@react-native-google-signin/google-signin');
}

function SignInButton({ onPress }: SignInButtonProps): ReactNode {
  const { GoogleSigninButton } = loadGoogleLibrary();
  return <GoogleSigninButton size={GoogleSigninButton.Size.Wide} onPress={onPress} style={styles.button} />;
}

export function createGoogleAuth(webClientId: string | undefined): PlatformAuth {
  return {
    // Google issues an ID token only for a webClientId.
    isAvailable: async () => Boolean(webClientId),

    async requestCredential() {
      try {
        const { GoogleSignin } = loadGoogleLibrary();
        GoogleSignin.configure({ webClientId });
        await GoogleSignin.hasPlayServices();
        const response = await GoogleSignin.signIn();
        if (response.type === 'cancelled') return createFailure({ kind: 'cancelled' });
        // The next sign-in would otherwise reuse this account without asking.
        await GoogleSignin.signOut();
        if (!response.data.idToken) throw new Error('The Google credential has no idToken');
        return createSuccess({ provider: 'google', identityToken: response.data.idToken });
      } catch (error) {
        logError(error);
        return createFailure({ kind: 'platformSignIn' });
      }
    },

    SignInButton,
  };
}

const styles = StyleSheet.create({ button: { width: '100%', height: size.button } });
