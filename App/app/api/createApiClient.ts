import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import {
  type ErrorResponse,
  errorResponseSchema,
  SECOND_MS,
} from '@haulfinch/data';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** 64 kbit/s, a weak mobile connection. */
const MIN_TRANSFER_BYTES_PER_MS = 8;

export interface ApiRequest<Data> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  /** Sent as JSON, unless it is a `FormData`. */
  body?: object;
  /** The size of the file that is sent or received. It extends the timeout. */
  fileSizeBytes?: number;
  responseType?: 'arraybuffer';
  responseSchema: z.ZodType<Data>;
}

export type ApiError =
  /** No response, a 5xx, or a response that did not come from the API. */
  | { kind: 'unreachable'; status?: number }
  | ({ kind: 'rejected'; status: number } & ErrorResponse);

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

export interface ApiClient {
  sendRequest<Data>(
    target: { serverUrl: string; token?: string },
    request: ApiRequest<Data>,
  ): Promise<ApiResult<Data>>;
}

export const UNREACHABLE_RESULT = { error: { kind: 'unreachable' } } as const;

export function createApiClient(adapter: AxiosAdapter): ApiClient {
  return {
    async sendRequest({ serverUrl, token }, request) {
      const { body, fileSizeBytes = 0 } = request;
      const isJson = body !== undefined && !(body instanceof FormData);
      const transferTimeMs = Math.ceil(
        fileSizeBytes / MIN_TRANSFER_BYTES_PER_MS,
      );
      try {
        const response = await axios.request<unknown>({
          adapter,
          baseURL: serverUrl,
          url: request.path,
          method: request.method,
          params: request.query,
          data: body,
          headers: {
            Authorization: token && `Bearer ${token}`,
            // `false` keeps axios from labelling an empty body as a form.
            'Content-Type': isJson ? 'application/json' : false,
          },
          responseType: request.responseType,
          timeout: REQUEST_TIMEOUT_MS + transferTimeMs,
          validateStatus: null,
        });
        return parseResponse(response, request.responseSchema);
      } catch {
        return UNREACHABLE_RESULT;
      }
    },
  };
}

/** A body that fails its schema comes from a captive portal or a proxy. */
function parseResponse<Data>(
  { status, data }: AxiosResponse<unknown>,
  responseSchema: z.ZodType<Data>,
): ApiResult<Data> {
  if (status >= 200 && status < 300) {
    const body = responseSchema.safeParse(data);
    return body.success ? { data: body.data } : UNREACHABLE_RESULT;
  }
  const errorBody = errorResponseSchema.safeParse(data);
  if (status >= 400 && status < 500 && errorBody.success) {
    return { error: { kind: 'rejected', status, ...errorBody.data } };
  }
  if (status === 413) {
    const message =
      "This is too large for the server's proxy. Tell your administrator.";
    return {
      error: { kind: 'rejected', status, code: 'requestTooLarge', message },
    };
  }
  return { error: { kind: 'unreachable', status } };
}
