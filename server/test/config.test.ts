import { describe, expect, it } from 'vitest';
import { parseAppleConfig, parseConfig, parseMailConfig, parseModelConfig } from '../src/config.ts';

const DATABASE_URL = 'postgres://localhost/roomglint';

describe('parseConfig', () => {
  it('names a missing variable', () => {
    expect(() => parseConfig({})).toThrow('DATABASE_URL');
  });

  it('names a variable with an invalid value', () => {
    expect(() => parseConfig({ DATABASE_URL, AI_TIMEOUT_MS: '45s' })).toThrow('AI_TIMEOUT_MS');
  });

  it('uses the default for an empty variable', () => {
    expect(parseConfig({ DATABASE_URL, AI_TIMEOUT_MS: '' }).AI_TIMEOUT_MS).toBe(45_000);
  });
});

describe('parseModelConfig', () => {
  it('requires an API key for a hosted provider', () => {
    expect(() => parseModelConfig({ AI_PROVIDER: 'openai', AI_MODEL: 'gpt-4.1' })).toThrow('AI_API_KEY');
  });

  it('requires a base URL for a self-hosted model', () => {
    const environment = { AI_PROVIDER: 'openai-compatible', AI_MODEL: 'local-vision' };

    expect(() => parseModelConfig(environment)).toThrow('AI_BASE_URL');
  });
});

describe('optional features', () => {
  it('disables a feature whose variables are all empty', () => {
    expect(parseMailConfig({ SMTP_URL: '', MAIL_FROM: ' ' })).toBeUndefined();
  });

  it('names the variable that a partly configured feature lacks', () => {
    expect(() => parseMailConfig({ SMTP_URL: 'smtp://127.0.0.1' })).toThrow('MAIL_FROM: Must be set');
  });

  it('restores escaped line breaks in APPLE_PRIVATE_KEY', () => {
    const identifiers = { APPLE_BUNDLE_ID: 'com.example.app', APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY' };

    const config = parseAppleConfig({ ...identifiers, APPLE_PRIVATE_KEY: 'first\\nsecond' });

    expect(config.APPLE_PRIVATE_KEY).toBe('first\nsecond');
  });
});
