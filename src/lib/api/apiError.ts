/**
 * - `offline`: no response arrived. `timeout`: none arrived in time. The server may have acted in both cases.
 * - `aborted`: the caller cancelled the request, or its account is no longer the signed-in one.
 * - `response`: the server answered with an error, or with a body that is not the API's.
 */
export type ApiErrorKind = 'offline' | 'timeout' | 'aborted' | 'response';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** The HTTP status and the server's error code, or null where the response had none. */
  readonly status: number | null;
  readonly code: string | null;

  constructor(kind: ApiErrorKind, message: string, response: { status?: number; code?: string } = {}) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = response.status ?? null;
    this.code = response.code ?? null;
  }
}

export function createResponseError(status: number, code: string, message: string): ApiError {
  return new ApiError('response', message, { status, code });
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError & { code: string } {
  return error instanceof ApiError && error.code !== null && codes.includes(error.code);
}

export function hasErrorKind(error: unknown, ...kinds: ApiErrorKind[]): boolean {
  return error instanceof ApiError && kinds.includes(error.kind);
}

/** React Native's AbortSignal has no throwIfAborted method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new ApiError('aborted', 'signal is aborted');
}

/** Text for the grower. The server's message is used only for `actionableCodes` and for rate limits. */
export function describeApiError(error: unknown, actionableCodes: string[] = []): string {
  if (hasErrorCode(error, 'rate_limited', ...actionableCodes)) return error.message;
  if (hasErrorCode(error, 'unauthorized')) return 'You have been signed out. Sign in, then try again.';
  if (hasErrorKind(error, 'offline')) return 'No connection. Nothing was lost: try again when you are online.';
  if (hasErrorKind(error, 'timeout')) return 'That took too long. Nothing was lost: check your signal and try again.';
  return 'Something went wrong. Nothing was lost: try again in a moment.';
}
