import axios, {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';
import { v7 as createUuid } from 'uuid';
import { ZodError } from 'zod';

import {
  getCurrentTimestamp,
  requestCodeBodySchema,
  type Role,
  type User,
  verifyCodeBodySchema,
  type VerifyCodeResponse,
} from '@haulfinch/data';

import { FakeHttpError } from './FakeHttpError';
import { FakeOrganisation } from './FakeOrganisation';
import type { FakeRequest, FakeRoutes } from './routes/fakeRequest';
import { HISTORY_ROUTES } from './routes/historyRoutes';
import { PHOTO_ROUTES } from './routes/photoRoutes';
import { TAG_ROUTES } from './routes/tagRoutes';
import { TEMPLATE_ROUTES } from './routes/templateRoutes';

const ID_PATTERN = /[0-9a-f-]{36}/;

const SESSION_ROUTES: FakeRoutes = {
  'GET /me': ({ user, organisation: { id } }) => ({
    ...user,
    organisation: { id, name: 'Test organisation' },
  }),
  ...TAG_ROUTES,
  ...HISTORY_ROUTES,
  ...TEMPLATE_ROUTES,
  ...PHOTO_ROUTES,
};

type FakeAccount = Pick<FakeRequest, 'user' | 'organisation'>;

interface FakeResponse {
  status: number;
  data: unknown;
}

/** Replaces, delays or loses a response. `route` is like "POST /tags/:id/events". */
export type RequestInterceptor = (
  route: string,
  handleRequest: () => FakeResponse,
) => FakeResponse | Promise<FakeResponse>;

/** axios leaves `timeout` to its adapter. */
function applyTimeout(
  response: FakeResponse | Promise<FakeResponse>,
  config: InternalAxiosRequestConfig,
) {
  if (!config.timeout || 'status' in response) return response;
  return new Promise<FakeResponse>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AxiosError('Timeout', AxiosError.ECONNABORTED, config)),
      config.timeout,
    );
    void response.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function readBlob(blob: Blob, { responseType }: InternalAxiosRequestConfig) {
  return responseType === 'blob' ? blob : blob.arrayBuffer();
}

/** The API in memory, as an axios adapter, so that it works with fake timers. */
export class FakeApiServer {
  readonly url = 'https://api.haulfinch.example';
  readonly organisation = new FakeOrganisation();
  readonly requestedRoutes: string[] = [];
  interceptor: RequestInterceptor | null = null;
  private readonly sessions = new Map<string, FakeAccount>();
  private readonly accountsByEmail = new Map<string, FakeAccount>();
  /** The unused code of each e-mail address, in place of an inbox. */
  readonly signInCodes = new Map<string, string>();
  private nextSignInCode = 100_000;

  private readonly signInRoutes: Record<string, (body: unknown) => unknown> = {
    'POST /auth/code': body => {
      const { email } = requestCodeBodySchema.parse(body);
      this.signInCodes.set(email, String(this.nextSignInCode++));
    },
    'POST /auth/verify': body => {
      const { email, code } = verifyCodeBodySchema.parse(body);
      const account = this.accountsByEmail.get(email);
      if (!account || this.signInCodes.get(email) !== code) {
        throw new FakeHttpError(
          401,
          'invalidCode',
          'That code is wrong or has expired. Check it, or ask for a new one.',
        );
      }
      this.signInCodes.delete(email);
      return this.createUserSession(account.user, account.organisation);
    },
  };
  readonly servedRoutes = Object.keys({
    ...this.signInRoutes,
    ...SESSION_ROUTES,
  });

  createSession(
    role: Role,
    organisation = this.organisation,
  ): VerifyCodeResponse {
    const user = {
      id: createUuid(),
      orgId: organisation.id,
      email: `${role}@haulfinch.example`,
      role,
      hasNotificationsEnabled: true,
      timeZone: 'UTC',
      createdAt: getCurrentTimestamp(),
    };
    return this.createUserSession(user, organisation);
  }

  /** Signs an existing user in again. */
  createUserSession(
    user: User,
    organisation = this.organisation,
  ): VerifyCodeResponse {
    const token = createUuid();
    this.sessions.set(`Bearer ${token}`, { user, organisation });
    this.accountsByEmail.set(user.email, { user, organisation });
    return { token, user };
  }

  revokeSession(token: string): void {
    this.sessions.delete(`Bearer ${token}`);
  }

  readonly httpAdapter: AxiosAdapter = async config => {
    const path = new URL(axios.getUri(config)).pathname.replace(
      ID_PATTERN,
      ':id',
    );
    const route = `${config.method?.toUpperCase()} ${path}`;
    this.requestedRoutes.push(route);
    const handleRequest = () => this.createResponse(route, config);
    const response = await applyTimeout(
      this.interceptor?.(route, handleRequest) ?? handleRequest(),
      config,
    );
    const data =
      response.data instanceof Blob
        ? await readBlob(response.data, config)
        : (JSON.stringify(response.data) ?? '');
    return {
      status: response.status,
      statusText: '',
      headers: {},
      config,
      data,
    };
  };

  private createResponse(
    route: string,
    config: InternalAxiosRequestConfig,
  ): FakeResponse {
    try {
      const data = this.callRoute(route, config);
      return { status: data === undefined ? 204 : 200, data };
    } catch (error) {
      if (error instanceof ZodError) {
        return {
          status: 400,
          data: { code: 'invalidInput', message: error.message },
        };
      }
      if (!(error instanceof FakeHttpError)) throw error;
      const { status, code, message, fieldErrors } = error;
      return { status, data: { code, message, fieldErrors } };
    }
  }

  private callRoute(route: string, config: InternalAxiosRequestConfig) {
    const body: unknown =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const handleSignInRoute = this.signInRoutes[route];
    if (handleSignInRoute) return handleSignInRoute(body);

    const session = this.sessions.get(String(config.headers.Authorization));
    if (!session) throw new FakeHttpError(401, 'unauthenticated');
    const handleRoute = SESSION_ROUTES[route];
    if (!handleRoute) throw new FakeHttpError(404, 'notFound');
    return handleRoute({
      ...session,
      id: config.url?.match(ID_PATTERN)?.[0] ?? '',
      query: Object.fromEntries(new URL(axios.getUri(config)).searchParams),
      body,
    });
  }
}
