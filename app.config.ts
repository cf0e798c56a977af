import type { ConfigContext } from 'expo/config';

export default function getAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  // Both platforms block plain HTTP in a release build, where the app would only appear to be offline.
  if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL in a release build, received "${apiUrl}"`);
  }
  return config;
}
