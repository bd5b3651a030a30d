import { type AxiosAdapter, AxiosError } from 'axios';

import type { EndpointPath, HttpMethod, RequestBody, ResponseBody } from '../../src/api/endpoints';
import type { Schemas } from '../../src/api/types';

export interface FakeRequest<Body = unknown> {
  method: HttpMethod;
  /** The path with its parameters filled in. */
  url: string;
  path: Record<string, string>;
  query: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: Body;
}

type Handler<Body, Response> = (request: FakeRequest<Body>) => Response | Promise<Response>;

interface Route {
  method: HttpMethod;
  template: string;
  respond: unknown;
}

/** Thrown by a handler to answer with a status other than 200. */
export class FakeResponse extends Error {
  constructor(
    readonly status: number,
    readonly body: unknown = '',
  ) {
    super(`HTTP ${status}`);
  }
}

/** Returns a handler that answers with the API's error shape. */
export function refuseWith(status: number, code: Schemas['ErrorCode'], details = {}) {
  return (): never => {
    throw new FakeResponse(status, { code, message: code, details });
  };
}

/** A handler whose request times out. */
export function timeOut(): never {
  throw new AxiosError('Timeout', AxiosError.ETIMEDOUT);
}

function matchPath(template: string, url: string): Record<string, string> | null {
  const pattern = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(url);
  return match && { ...match.groups };
}

/** Answers requests from handlers that a test arranges. It implements none of the API's rules. */
export class FakeServer {
  /** While false, every request fails as it does without a connection. */
  isReachable = true;
  /** The server's clock minus the device's. */
  clockOffsetMs = 0;
  readonly requests: FakeRequest[] = [];
  /** Requests that no handler matched. The render helpers fail a test that leaves any. */
  readonly unexpectedRequests: string[] = [];
  private readonly routes: Route[] = [];

  /** Answers an endpoint with a body or a handler. The latest arrangement wins. */
  arrange<Method extends HttpMethod, Path extends EndpointPath<Method>>(
    method: Method,
    template: Path,
    respond?:
      ResponseBody<Method, Path> | Handler<RequestBody<Method, Path>, ResponseBody<Method, Path>>,
  ): void {
    this.routes.unshift({ method, template, respond });
  }

  getRequests<Method extends HttpMethod, Path extends EndpointPath<Method>>(
    method: Method,
    template: Path,
  ) {
    return this.requests.filter(
      (request) => request.method === method && matchPath(template, request.url),
    ) as FakeRequest<RequestBody<Method, Path>>[];
  }

  reset(): void {
    this.isReachable = true;
    this.clockOffsetMs = 0;
    for (const list of [this.routes, this.requests, this.unexpectedRequests]) list.length = 0;
  }

  async handleRequest(
    input: Omit<FakeRequest, 'path'>,
  ): Promise<{ status: number; body: unknown }> {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const route = this.routes.find(
      ({ method, template }) => method === input.method && matchPath(template, input.url),
    );
    if (!route) {
      this.unexpectedRequests.push(`${input.method.toUpperCase()} ${input.url}`);
      return { status: 500, body: '' };
    }

    const request = { ...input, path: matchPath(route.template, input.url) ?? {} };
    this.requests.push(request);
    try {
      const { respond } = route;
      const body: unknown = typeof respond === 'function' ? await respond(request) : respond;
      return body === undefined ? { status: 204, body: '' } : { status: 200, body };
    } catch (error) {
      if (error instanceof FakeResponse) return error;
      throw error;
    }
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const { status, body } = await this.handleRequest({
      method: config.method as HttpMethod,
      url: config.url ?? '',
      query: config.params ?? {},
      headers: config.headers.toJSON(),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
    });
    return {
      status,
      statusText: '',
      // Serialized, so that the app never shares an object with the test.
      data: body === '' ? body : JSON.stringify(body),
      headers: { 'x-server-time': String(Date.now() + this.clockOffsetMs) },
      config,
    };
  };
}
