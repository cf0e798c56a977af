export const credentials = { email: 'user@example.com', password: 'correct horse battery' };
export const otherCredentials = { ...credentials, email: 'other@example.com' };

export const jpegBase64 = Buffer.concat([
  Buffer.from([0xff, 0xd8, 0xff]),
  Buffer.from('private photo bytes'),
]).toString('base64');

interface RequestOptions {
  /** A string or byte array is sent as it is; any other value as JSON. */
  body?: unknown;
  token?: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Creates a client whose methods send a valid request, with `fields` overriding parts of its body. */
export function createApiClient(url: string) {
  async function sendRequest(method: string, path: string, options: RequestOptions = {}) {
    const { body, token, headers, signal } = options;
    const response = await fetch(url + path, {
      method,
      signal,
      body: typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
  }

  return {
    url,
    sendRequest,
    /** Creates an account and returns its session. */
    signUp: async (body = credentials) => (await sendRequest('POST', '/auth/signup', { body })).body,
    logIn: (fields: object = {}) =>
      sendRequest('POST', '/auth/login', { body: { ...credentials, ...fields } }),
    /** With the fake verifier, the default identity has the address `credentials.email`. */
    signInWithPlatform: (fields: object = {}) =>
      sendRequest('POST', '/auth/platform', {
        body: { provider: 'apple', identityToken: 'fake:user', ...fields },
      }),
    requestPasswordReset: (email = credentials.email) =>
      sendRequest('POST', '/auth/password-reset', { body: { email } }),
    confirmPasswordReset: (code: string, fields: object = {}) =>
      sendRequest('POST', '/auth/password-reset/confirm', {
        body: { email: credentials.email, code, password: 'replacement password', ...fields },
      }),
    getAccount: (token?: string) => sendRequest('GET', '/account', { token }),
    deleteAccount: (token?: string) => sendRequest('DELETE', '/account', { token }),
    scanRoom: (token: string | undefined, fields: object = {}, signal?: AbortSignal) =>
      sendRequest('POST', '/ai/room-scan', {
        token,
        signal,
        body: { imageBase64: jpegBase64, timeBudgetMin: 10, ...fields },
      }),
    checkProduct: (token: string | undefined, fields: object = {}) =>
      sendRequest('POST', '/ai/product-check', {
        token,
        body: { labelText: 'Water, sodium hypochlorite', ...fields },
      }),
    generateRecipe: (token: string | undefined, fields: object = {}) =>
      sendRequest('POST', '/ai/recipe', { token, body: { category: 'glass', avoid: [], ...fields } }),
  };
}
