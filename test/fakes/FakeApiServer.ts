import axios, {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';
import { v7 as createUuid } from 'uuid';
import { ZodError } from 'zod';

import {
  getCurrentTimestamp,
  type Role,
  type User,
  type VerifyCodeResponse,
} from '@haulfinch/data';

import { FakeHttpError } from './FakeHttpError';
import { FakeOrganisation } from './FakeOrganisation';
import { FAKE_ROUTES, type FakeRequest } from './fakeRoutes';

const ID_PATTERN = /[0-9a-f-]{36}/;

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

/** The API in memory, as an axios adapter, so that it works with fake timers. */
export class FakeApiServer {
  readonly url = 'https://api.haulfinch.example';
  readonly organisation = new FakeOrganisation();
  readonly requestedRoutes: string[] = [];
  interceptor: RequestInterceptor | null = null;
  private readonly sessions = new Map<
    string,
    Pick<FakeRequest, 'user' | 'organisation'>
  >();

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
    return { token, user };
  }

  revokeSession(token: string): void {
    this.sessions.delete(`Bearer ${token}`);
  }

  readonly httpAdapter: AxiosAdapter = async config => {
    const path = config.url?.replace(ID_PATTERN, ':id');
    const route = `${config.method?.toUpperCase()} ${path}`;
    this.requestedRoutes.push(route);
    const handleRequest = () => this.createResponse(route, config);
    const response = await applyTimeout(
      this.interceptor?.(route, handleRequest) ?? handleRequest(),
      config,
    );
    const data = JSON.stringify(response.data) ?? '';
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
      const { status, code, message } = error;
      return { status, data: { code, message } };
    }
  }

  private callRoute(route: string, config: InternalAxiosRequestConfig) {
    const session = this.sessions.get(String(config.headers.Authorization));
    if (!session) throw new FakeHttpError(401, 'unauthenticated');
    const handleRoute = FAKE_ROUTES[route];
    if (!handleRoute) throw new FakeHttpError(404, 'notFound');
    return handleRoute({
      ...session,
      id: config.url?.match(ID_PATTERN)?.[0] ?? '',
      query: Object.fromEntries(new URL(axios.getUri(config)).searchParams),
      body: config.data && JSON.parse(config.data),
    });
  }
}
