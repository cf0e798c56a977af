// Exports the production entry for both platforms, and checks each bundle's size and contents.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { offlineExpoEnvironment } from './offlineExpoEnvironment';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_500_000;
const DEV_SOURCE_PATTERN = /^\/?(dev|server|testing|e2e|bench)\//;

// The Hermes compiler has no Linux build for Arm, where only the contents can be checked.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const formatFlags = hasHermesCompiler ? [] : ['--no-bytecode'];
const formatName = hasHermesCompiler ? 'Hermes bytecode' : 'JavaScript';

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...formatFlags], {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env, ...offlineExpoEnvironment },
});

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', { bundle: string }> }>(
  'metadata.json',
);

for (const platform of ['ios', 'android'] as const) {
  const bundlePath = fileMetadata[platform].bundle;
  const byteCount = statSync(join(OUTPUT_DIRECTORY, bundlePath)).size;
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of ${formatName}, ${sources.length} modules`);

  if (!sources.includes('/app/App.tsx')) throw new Error(`The ${platform} source map lacks /app/App.tsx`);
  if (devSources.length > 0) throw new Error(`The ${platform} bundle includes ${devSources.join(', ')}`);
  if (hasHermesCompiler && byteCount > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
