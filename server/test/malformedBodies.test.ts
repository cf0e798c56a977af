import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import openApiDocument from '../openapi.json' with { type: 'json' };
import { credentials, jpegBase64 } from './support/apiClient.ts';
import { startTestServer } from './support/testServer.ts';

const propertyOptions = { seed: 20270111, numRuns: 60 };

/** High enough that 429 never hides another status. */
const environment = {
  SIGNUPS_PER_ADDRESS: '10000',
  LOGIN_ATTEMPTS_PER_ADDRESS: '10000',
  LOGIN_ATTEMPTS_PER_EMAIL: '10000',
  PASSWORD_RESETS_PER_ADDRESS: '10000',
  PASSWORD_RESETS_PER_EMAIL: '10000',
  AI_REQUESTS_PER_USER: '10000',
};

const validBodyByPath = {
  '/auth/signup': { ...credentials, email: 'new@example.com' },
  '/auth/login': credentials,
  '/auth/platform': {
    provider: 'apple',
    identityToken: 'fake:user',
    nonce: 'nonce',
    authorizationCode: 'code',
  },
  '/auth/password-reset': { email: credentials.email },
  '/auth/password-reset/confirm': { ...credentials, code: '123456' },
  '/ai/room-scan': { imageBase64: jpegBase64, timeBudgetMin: 10, roomName: 'Kitchen' },
  '/ai/product-check': { labelText: 'Water, sodium hypochlorite', productName: 'Bleach' },
  '/ai/recipe': { category: 'glass', surface: 'Mirror', avoid: ['vinegar'] },
};

/** JSON source text that no field accepts. */
const invalidValues = [
  'null',
  'true',
  '-1.5',
  '1e999',
  '{}',
  '{"length":20}',
  '{"__proto__":{"toString":1}}',
  '[1]',
  '["\\u0000"]',
  '["\\ud800"]',
  `${'['.repeat(7000)}${']'.repeat(7000)}`,
  `${'{"a":'.repeat(2000)}1${'}'.repeat(2000)}`,
];

function replaceField(body: object, field: string, valueJson: string) {
  return JSON.stringify({ ...body, [field]: 'VALUE' }).replace('"VALUE"', () => valueJson);
}

async function createSender(method: string, path: string) {
  const server = await startTestServer({ environment });
  const { token } = await server.signUp();
  return (body: unknown, headers = {}) => server.sendRequest(method, path, { token, body, headers });
}

it('covers every route that has a request body', () => {
  const paths = Object.entries(openApiDocument.paths)
    .filter(([, operations]) => Object.values(operations).some((operation) => operation.requestBody))
    .map(([path]) => path);

  expect(Object.keys(validBodyByPath).toSorted()).toEqual(paths.toSorted());
});

describe.each(Object.entries(validBodyByPath))('POST %s', (path, validBody) => {
  const rejection = { status: 400, body: { code: 'invalid_request' } };
  const validJson = JSON.stringify(validBody);
  const stringFields = Object.entries(validBody).filter(([, value]) => typeof value === 'string');

  const bodyWithInvalidCharacter = fc
    .tuple(fc.constantFrom(...stringFields), fc.constantFrom('\0', '\ud800', '\udfff'), fc.nat(30))
    .map(([[field, value], character, index]) => ({
      ...validBody,
      [field]: value.slice(0, index) + character + value.slice(index),
    }));

  it.each([
    ['random bytes', fc.uint8Array()],
    ['random JSON', fc.json()],
    ['truncated JSON', fc.nat(validJson.length - 1).map((length) => validJson.slice(0, length))],
    ['NUL or a lone surrogate in a string', bodyWithInvalidCharacter],
  ])('answers 400 for %s', async (_description, arbitraryBody) => {
    const sendBody = await createSender('POST', path);

    await fc.assert(
      fc.asyncProperty(arbitraryBody, async (body) => {
        expect(await sendBody(body)).toMatchObject(rejection);
      }),
      propertyOptions,
    );
  });

  it.each(Object.keys(validBody))('answers 400 for wrong types and deep nesting in %s', async (field) => {
    const sendBody = await createSender('POST', path);

    for (const valueJson of invalidValues) {
      expect(await sendBody(replaceField(validBody, field, valueJson)), valueJson.slice(0, 30)).toMatchObject(
        rejection,
      );
    }
  });

  it.each(['text/plain', 'multipart/form-data'])('answers 400 for Content-Type %s', async (contentType) => {
    const sendBody = await createSender('POST', path);

    expect(await sendBody(validBody, { 'Content-Type': contentType })).toMatchObject(rejection);
  });

  it('answers 413 for a body over 3 MB', async () => {
    const sendBody = await createSender('POST', path);

    const response = await sendBody({ ...validBody, padding: 'x'.repeat(3 * 1024 * 1024) });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });
});

it.each([
  ['POST', '/auth/logout'],
  ['DELETE', '/account'],
])('%s %s ignores a malformed body', async (method, path) => {
  const sendBody = await createSender(method, path);

  expect((await sendBody('{"\0')).status).toBe(204);
});
