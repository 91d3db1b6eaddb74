import { ApiError } from '@/api';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Runs a task one call at a time, and retries a failure with exponential backoff. */
export class RetryingTask {
  private lastRun: Promise<unknown> = Promise.resolve();
  private nextRun: Promise<void> | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  // Set while a Retry-After period lasts, during which every run fails without a request.
  private throttleError: ApiError | null = null;
  private isStopped = false;

  constructor(private readonly task: () => Promise<void>) {}

  /** Settles with a run that starts after this call. Concurrent callers share that run. */
  run(): Promise<void> {
    if (!this.nextRun) {
      this.nextRun = this.lastRun.then(() => {
        this.nextRun = null;
        return this.attemptTask();
      });
      this.lastRun = Promise.allSettled([this.nextRun]);
    }
    return this.nextRun;
  }

  /** Starts a run for a caller that needs no result. A failure schedules its own retry. */
  requestRun(): void {
    void this.run();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async attemptTask(): Promise<void> {
    if (this.isStopped) return;
    if (this.throttleError) throw this.throttleError;
    clearTimeout(this.retryTimer);
    try {
      await this.task();
      this.failureCount = 0;
    } catch (error) {
      if (!this.isStopped) this.scheduleRetry(error);
      throw error;
    }
  }

  private scheduleRetry(error: unknown): void {
    const isThrottled = error instanceof ApiError && error.retryAfterMs > 0;
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.throttleError = isThrottled ? error : null;
    this.retryTimer = setTimeout(() => {
      this.throttleError = null;
      this.requestRun();
    }, this.throttleError?.retryAfterMs ?? backoffMs);
  }
}
