export const PROVIDERS = ['apple', 'google'] as const;

export type Provider = (typeof PROVIDERS)[number];

export const APPLE_ORIGIN = 'https://appleid.apple.com';
export const APPLE_JWKS_URL = `${APPLE_ORIGIN}/auth/keys`;
export const GOOGLE_JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

interface ProviderDefinition {
  displayName: string;
  issuers: string[];
  isNonceRequired: boolean;
}

export const providerDefinitions: Record<Provider, ProviderDefinition> = {
  apple: { displayName: 'Apple', issuers: [APPLE_ORIGIN], isNonceRequired: true },
  google: {
    displayName: 'Google',
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    // The app's Google library cannot set a nonce.
    isNonceRequired: false,
  },
};
