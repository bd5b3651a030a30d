import { z } from 'zod';

import type { Schemas } from './types';

/** Failures that carry no error body from the API. */
export type ClientErrorCode =
  | 'offline' // Not sent, because the app is offline.
  | 'network_error'
  | 'timeout'
  | 'server_unreachable' // A proxy answered in the server's place.
  | 'canceled'
  | 'download_failed'
  | 'unexpected_response';

export type ApiErrorCode = Schemas['ErrorCode'] | ClientErrorCode;

const GATEWAY_STATUSES = [502, 503, 504];
const CONNECTION_ERROR_CODES: ApiErrorCode[] = [
  'offline',
  'network_error',
  'timeout',
  'server_unreachable',
];

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).nullish(),
});

/** Every failure of a request. `message` is technical: show `getErrorMessage(error)` instead. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** The HTTP status, or null when there was no response. */
    readonly status: number | null = null,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function parseErrorResponse(status: number, body: unknown): ApiError {
  const { data } = errorBodySchema.safeParse(body);
  if (data)
    return new ApiError(data.code as ApiErrorCode, data.message, status, data.details ?? {});
  const code = GATEWAY_STATUSES.includes(status) ? 'server_unreachable' : 'unexpected_response';
  return new ApiError(code, `HTTP ${status} response has no error body`, status);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The request got no answer from the server, which may or may not have applied it. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, ...CONNECTION_ERROR_CODES);
}

/** The same request may succeed later. */
export function isRetryableError(error: unknown): boolean {
  if (hasErrorCode(error, 'download_failed', ...CONNECTION_ERROR_CODES)) return true;
  return error instanceof ApiError && (error.status ?? 0) >= 500;
}

/** The item was deleted, or the user may not see it. */
export function isUnavailableError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** The server refused the request's field `fieldName` as invalid. */
export function hasInvalidField(error: unknown, fieldName: string): boolean {
  const fields = error instanceof ApiError ? error.details.fields : undefined;
  return typeof fields === 'object' && fields !== null && fieldName in fields;
}
