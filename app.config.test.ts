import { spawnSync } from 'node:child_process';
import { offlineExpoEnvironment } from '@/dev/scripts/offlineExpoEnvironment';

function introspectReleaseConfig(apiUrl: string) {
  return spawnSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, ...offlineExpoEnvironment, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl },
  });
}

describe('the native configuration', () => {
  let infoPlist;
  let manifest;

  beforeAll(() => {
    const { modResults } = JSON.parse(introspectReleaseConfig('https://api.example.com').stdout)._internal;
    infoPlist = modResults.ios.infoPlist;
    manifest = modResults.android.manifest.manifest;
  });

  it('has no microphone text on iOS', () => {
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('removes the Android permission %s', (permission) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${permission}`, 'tools:node': 'remove' },
    });
  });

  it('turns Android backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('allows no arbitrary HTTP loads on iOS', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])('has our own %s', (key) => {
    expect(infoPlist[key]).toMatch(/^Roomglint /);
  });
});

it('refuses a release build with a plain HTTP API address', () => {
  expect(introspectReleaseConfig('http://api.example.com').stderr).toContain(
    'EXPO_PUBLIC_API_URL must be an https:// URL',
  );
});
