import axios, { isAxiosError, isCancel } from 'axios';

import type { Services } from '../services/services';
import { ApiError, isConnectionError, parseErrorResponse } from './apiError';
import { setServerReachable } from './connectivity';
import {
  buildPath,
  type EndpointParameters,
  type EndpointPath,
  type HttpMethod,
  type PathParameters,
  type RequestBody,
  type ResponseBody,
} from './endpoints';
import { recordServerTime } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;

export interface Credentials {
  token: string;
  /** Called when the server no longer accepts `token`. */
  onExpired(): void;
}

type RequestOptions<Method extends HttpMethod, Path extends EndpointPath<Method>> = {
  signal?: AbortSignal;
} & EndpointParameters<Method, Path> &
  (RequestBody<Method, Path> extends undefined
    ? { body?: never }
    : { body: RequestBody<Method, Path> });

/** The options argument, which is optional when none of its properties is required. */
type RequestArguments<Options> = object extends Options ? [options?: Options] : [options: Options];

interface UntypedOptions {
  path?: PathParameters;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
  etag?: string;
}

const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
  // Flask reads a list as `id=1&id=2`.
  paramsSerializer: { indexes: null },
});

let credentials: Credentials | null = null;
/** The session that owns the device's data: `credentials`, or the last ones if they expired. */
let ownerCredentials: Credentials | null = null;

export function configureApi({ apiUrl, httpAdapter }: Pick<Services, 'apiUrl' | 'httpAdapter'>) {
  httpClient.defaults.baseURL = apiUrl;
  httpClient.defaults.adapter = httpAdapter;
}

/** Also cancels the outcome of each request in flight that has the previous credentials. */
export function setCredentials(newCredentials: Credentials | null): void {
  credentials = newCredentials;
  ownerCredentials = newCredentials;
}

function expireCredentials(): void {
  const expiredCredentials = credentials;
  expiredCredentials?.onExpired();
  // The data stays until the next sign-in, and an account deletion answers after its session ends.
  ownerCredentials = expiredCredentials;
}

function getAuthorizationHeaders(): Record<string, string> {
  return credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
}

export function buildUrl(template: string, { path, query }: UntypedOptions): string {
  return httpClient.getUri({ url: buildPath(template, path), params: query });
}

/**
 * Runs `send` with the authorization header. If the user signs out or anyone signs in before it
 * settles, this rejects with `canceled`, so that no caller applies its outcome to another session.
 */
export function runInSession<Result>(
  send: (headers: Record<string, string>) => Promise<Result>,
): Promise<Result> {
  const sentCredentials = credentials;
  return send(getAuthorizationHeaders()).finally(() => {
    if (sentCredentials === null || sentCredentials === ownerCredentials) return;
    throw new ApiError('canceled', 'The session that sent the request has ended');
  });
}

/**
 * Like `runInSession`, and applies what the outcome implies: the server is or is not reachable, or
 * the session has expired.
 */
export function sendAuthorized<Result>(
  send: (headers: Record<string, string>) => Promise<{ status: number; data: Result }>,
): Promise<Result> {
  const sentCredentials = credentials;
  return runInSession(async (headers) => {
    try {
      const { status, data } = await send(headers);
      if (status >= 400) throw parseErrorResponse(status, data);
      setServerReachable(true);
      return data;
    } catch (error) {
      if (error instanceof ApiError && error.code !== 'canceled') {
        setServerReachable(!isConnectionError(error));
        const isCurrentSession = credentials !== null && sentCredentials === credentials;
        if (error.code === 'unauthenticated' && isCurrentSession) expireCredentials();
      }
      throw error;
    }
  });
}

function convertAxiosError(error: unknown): unknown {
  if (isCancel(error)) return new ApiError('canceled', 'The request was canceled');
  if (!isAxiosError(error)) return error;
  return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error', error.message);
}

function sendRequest(method: HttpMethod, template: string, options: UntypedOptions = {}) {
  const url = buildPath(template, options.path);
  const { query: params, body: data, signal, etag } = options;
  return sendAuthorized(async (authorization): Promise<{ status: number; data: unknown }> => {
    const headers = { ...authorization, ...(etag && { 'If-None-Match': etag }) };
    const sentAtMs = Date.now();
    try {
      const response = await httpClient.request({ method, url, params, data, headers, signal });
      const serverTimeMs = Number(response.headers['x-server-time']);
      if (serverTimeMs) recordServerTime(serverTimeMs, sentAtMs);
      return { status: response.status, data: response.data === '' ? undefined : response.data };
    } catch (error) {
      throw convertAxiosError(error);
    }
  });
}

function createMethod<Method extends HttpMethod>(method: Method) {
  return <Path extends EndpointPath<Method>>(
    template: Path,
    ...[options]: RequestArguments<RequestOptions<Method, Path>>
  ) =>
    sendRequest(method, template, options as UntypedOptions | undefined) as Promise<
      ResponseBody<Method, Path>
    >;
}

/**
 * The API, typed from the OpenAPI file. Each method resolves to the response body, or rejects with
 * an `ApiError`.
 *
 * @example api.get('/projects/{project_id}', { path: { project_id: projectId }, signal })
 */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
};

/** Like `api.get`, but resolves to undefined when the resource still has the given `etag`. */
export function getIfModified<Path extends EndpointPath<'get'>>(
  template: Path,
  options: RequestOptions<'get', Path> & { etag: string | undefined },
) {
  return sendRequest('get', template, options as UntypedOptions) as Promise<
    ResponseBody<'get', Path> | undefined
  >;
}
