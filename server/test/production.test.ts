import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { exportPKCS8, generateKeyPair } from 'jose';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { testLogin } from '../dev/testLogin.ts';
import { createApiClient } from './support/apiClient.ts';
import { startDatabaseProxy } from './support/databaseProxy.ts';
import { providers, startMockProvider } from './support/mockProvider.ts';
import { createEmptyDatabase } from './support/testDatabase.ts';

const BUILD_TIMEOUT_MS = 300_000;
const runCommand = promisify(execFile);
const provider = providers.find(({ name }) => name === 'openai-compatible');
const createAnswer = () => Response.json(provider.buildAnswer('{"isRoomVisible":true,"tasks":[]}'));
const { url: DATABASE_URL, dropDatabase } = await createEmptyDatabase();

beforeAll(async () => {
  await runCommand('npm', ['run', 'build']);
  await runCommand('npm', ['run', 'db:migrate'], { env: { ...process.env, DATABASE_URL } });
}, BUILD_TIMEOUT_MS);
afterAll(dropDatabase);

async function spawnServer(environment = {}, createModelResponse = createAnswer) {
  const { modelConfig } = await startMockProvider(provider, createModelResponse);
  const child = spawn(process.execPath, ['dist/main.js'], {
    env: { DATABASE_URL, HOST: '127.0.0.1', PORT: '0', ...modelConfig, ...environment },
  });
  onTestFinished(() => void child.kill('SIGKILL'));

  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  return { child, output, exitCode: once(child, 'close').then(([code]) => code) };
}

async function startServer(environment = {}, createModelResponse = createAnswer) {
  const server = await spawnServer(environment, createModelResponse);
  await expect.poll(() => server.output.stdout).toContain('Server listening');
  const [, port] = server.output.stdout.match(/"port":(\d+)/);
  return { ...server, ...createApiClient(`http://127.0.0.1:${port}`), port };
}

const appleIdentifiers = { APPLE_BUNDLE_ID: 'com.example.app', APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY' };

describe('production startup', () => {
  it.each([
    ['DATABASE_URL', { DATABASE_URL: undefined }],
    ['AI_PROVIDER', { AI_PROVIDER: undefined }],
    ['SMTP_URL', { MAIL_FROM: 'no-reply@example.com' }],
    ['APPLE_PRIVATE_KEY', { ...appleIdentifiers, APPLE_PRIVATE_KEY: 'not a key' }],
  ])('exits with one line that names %s', async (variable, environment) => {
    const { exitCode, output } = await spawnServer(environment);

    expect(await exitCode).toBe(1);
    expect(output.stderr.trim().split('\n')).toEqual([expect.stringContaining(variable)]);
  });

  it('names PORT when the port is in use', async () => {
    const { port } = await startServer();

    const { exitCode, output } = await spawnServer({ PORT: port });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toContain('Check HOST and PORT');
  });

  it('names the migration command when the database is not migrated', async () => {
    const emptyDatabase = await createEmptyDatabase();
    onTestFinished(emptyDatabase.dropDatabase);

    const { exitCode, output } = await spawnServer({ DATABASE_URL: emptyDatabase.url });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toContain('npm run db:migrate');
  });
});

describe('production server', () => {
  it.each(['apple', 'google'])('rejects a fake %s token', async (identityProvider) => {
    const { privateKey } = await generateKeyPair('ES256', { extractable: true });
    const server = await startServer({
      ...appleIdentifiers,
      APPLE_PRIVATE_KEY: await exportPKCS8(privateKey),
      GOOGLE_WEB_CLIENT_ID: 'web-client-id',
    });

    // The token fails to parse, so the server requests no JWKS.
    const response = await server.signInWithPlatform({
      provider: identityProvider,
      identityToken: 'fake:user',
      nonce: 'nonce',
    });

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
  });

  it('has no test login', async () => {
    const server = await startServer();

    expect((await server.logIn(testLogin)).status).toBe(401);
  });

  it('has no dev routes', async () => {
    const server = await startServer();

    expect((await server.sendRequest('GET', '/dev/status')).status).toBe(404);
  });

  it('keeps running through a database restart', async () => {
    const proxy = await startDatabaseProxy(DATABASE_URL);
    const server = await startServer({ DATABASE_URL: proxy.url });

    proxy.startOutage();
    expect((await server.sendRequest('GET', '/health')).status).toBe(503);

    proxy.endOutage();
    expect((await server.sendRequest('GET', '/health')).status).toBe(200);
  });

  it('finishes a scan in flight on SIGTERM, then exits with code 0', async () => {
    const server = await startServer({}, async () => {
      server.child.kill('SIGTERM');
      await expect.poll(() => server.output.stdout).toContain('Server shutting down');
      return createAnswer();
    });

    const response = await server.scanRoom((await server.signUp()).token);

    expect(response.status).toBe(200);
    expect(await server.exitCode).toBe(0);
  });
});
