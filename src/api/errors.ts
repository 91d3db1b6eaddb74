/** The server answered with a 4xx or 5xx status. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

/** The request got no answer: no connection, a timeout or a cancellation. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the text that users see for an error that the caller has no better words for. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) {
    return "Couldn't reach Lovage. Check your connection and try again.";
  }
  if (error instanceof ApiError && error.status === 429) {
    return 'That was a lot of tries. Wait a few minutes and try again.';
  }
  if (hasErrorCode(error, 'subscription_required')) return 'This needs Lovage Plus.';
  return 'Something went wrong. Please try again.';
}
