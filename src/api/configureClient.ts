import { ApiError, NetworkError } from './errors';
import type { Client } from './generated/client';
import { zHttpError } from './generated/zod.gen';

const DEFAULT_TIMEOUT_MS = 15_000;
const LONG_TIMEOUT_MS = 60_000;
const LONG_REQUEST_PATTERN = /\/(media|analysis\/photo|catalog)$/;
const BODILESS_STATUSES = [204, 304];

interface ClientOptions {
  baseUrl: string;
  token?: string;
  /** Called when the server rejects `token`. */
  onUnauthorized?: (error: ApiError) => void;
}

async function readApiError(response: Response): Promise<ApiError> {
  // A proxy's error page is not JSON.
  const body = zHttpError.safeParse(await response.json().catch(() => null)).data;
  return new ApiError(
    response.status,
    body?.code ?? 'http_error',
    body?.message ?? `request failed with status ${response.status}`,
    (Number(response.headers.get('Retry-After')) || 0) * 1000,
  );
}

/** Resolves once the body has arrived too, so that a connection lost midway rejects here. */
async function fetchWholeResponse(request: Request, signal: AbortSignal): Promise<Response> {
  const response = await fetch(request, { signal });
  const { status, headers } = response;
  const text = await response.text();
  if (BODILESS_STATUSES.includes(status)) return new Response(null, { status, headers });
  // On Android, expo/fetch resolves a truncated body as if it were complete.
  if (headers.get('Content-Type')?.startsWith('application/json')) JSON.parse(text);
  return new Response(text, { status, headers });
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

async function fetchWithTimeout(request: Request): Promise<Response> {
  const timeoutMs = LONG_REQUEST_PATTERN.test(request.url) ? LONG_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
  const signal = AbortSignal.any([request.signal, timeoutController.signal]);
  try {
    // On Android, expo/fetch can leave the body of an aborted request pending forever.
    return await Promise.race([fetchWholeResponse(request, signal), rejectOnAbort(signal)]);
  } catch (cause) {
    throw new NetworkError(`${request.method} request got no complete response`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Makes `client` send `token`, and reject with an ApiError or a NetworkError. */
export function configureClient(
  client: Client,
  { baseUrl, token, onUnauthorized }: ClientOptions,
): Client {
  client.setConfig({
    baseUrl,
    auth: token,
    throwOnError: true,
    fetch: async (request) => {
      // The generated client always passes a Request.
      const response = await fetchWithTimeout(request as Request);
      if (response.status < 400) return response;
      const error = await readApiError(response);
      if (error.status === 401) onUnauthorized?.(error);
      throw error;
    },
  });
  return client;
}
