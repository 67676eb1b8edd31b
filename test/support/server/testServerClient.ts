// Imports types only and uses the global fetch, so Jest and Vitest both load it.
import type {
  ProfileTemplate,
  Thresholds,
  VerifyCodeResponse,
} from '@haulfinch/data';

const CODE_TIMEOUT_MS = 15_000;
const CODE_POLL_INTERVAL_MS = 20;

// Captured on import, before a test can install fake timers.
const setRealTimeout = setTimeout;

export interface TestServerUrls {
  serverUrl: string;
  controlUrl: string;
}

interface TestOrganisation {
  orgId: string;
  managerEmail: string;
  driverEmail: string;
}

interface TestTemplate {
  name: string;
  description?: string;
  thresholds: Partial<Thresholds>;
  loggingIntervalS: number;
}

/**
 * Each method resolves with the response's JSON body. Unless the status is 2xx,
 * it rejects with an error that has `status` and `body`.
 */
export function createJsonClient(baseUrl: string, token?: string) {
  function createMethod(method: string) {
    return async <Body>(path: string, requestBody?: unknown): Promise<Body> => {
      const headers: Record<string, string> = {};
      if (token) headers.authorization = `Bearer ${token}`;
      const isForm = requestBody instanceof FormData;
      if (requestBody !== undefined && !isForm)
        headers['content-type'] = 'application/json';
      const response = await fetch(`${baseUrl}${path}`, {
        method,
        headers,
        body: isForm ? requestBody : JSON.stringify(requestBody),
      });

      const { ok, status } = response;
      const text = await response.text();
      const body = text ? JSON.parse(text) : null;
      if (ok) return body;
      const error = new Error(`${method} ${path} returned ${status}: ${text}`);
      throw Object.assign(error, { status, body });
    };
  }

  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    patch: createMethod('PATCH'),
    put: createMethod('PUT'),
    delete: createMethod('DELETE'),
  };
}

export function createTestServerClient({
  serverUrl,
  controlUrl,
}: TestServerUrls) {
  const api = createJsonClient(serverUrl);
  const control = createJsonClient(controlUrl);

  /** Returns the oldest code for `email` that no earlier call returned. */
  async function waitForSignInCode(email: string): Promise<string> {
    for (
      let waitMs = 0;
      waitMs < CODE_TIMEOUT_MS;
      waitMs += CODE_POLL_INTERVAL_MS
    ) {
      const { code } = await control.post<{ code: string | null }>(
        '/next-code',
        { email },
      );
      if (code) return code;
      await new Promise<void>(resolve =>
        setRealTimeout(resolve, CODE_POLL_INTERVAL_MS),
      );
    }
    throw new Error(`No sign-in code for ${email} in ${CODE_TIMEOUT_MS} ms`);
  }

  async function signIn(email: string) {
    await api.post('/auth/code', { email });
    const code = await waitForSignInCode(email);
    const session = await api.post<VerifyCodeResponse>('/auth/verify', {
      email,
      code,
    });
    return { ...session, ...createJsonClient(serverUrl, session.token) };
  }

  return {
    serverUrl,
    createOrganisation: () => control.post<TestOrganisation>('/organisations'),
    createTemplate: (orgId: string, template: TestTemplate) =>
      control.post<ProfileTemplate>('/templates', { ...template, orgId }),
    waitForSignInCode,
    signIn,
  };
}

export type TestServerClient = ReturnType<typeof createTestServerClient>;
export type TestSession = Awaited<ReturnType<TestServerClient['signIn']>>;
