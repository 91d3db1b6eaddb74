import { ApiError, hasErrorCode, NetworkError } from '@/api';
import type { IconName } from '@/design-system';

import { CHECK_KINDS, type CheckKind } from '../checkKinds';
import { AnalysisTimeoutError } from './AnalysisJob';

export const UNREADABLE_IMAGE_MESSAGE = "Couldn't read this image, try again in better light";

interface AnalysisFailure {
  icon: IconName;
  title: string;
  message: string;
  /** Whether the same photo can succeed on another attempt. */
  isRetryable: boolean;
}

export function describeFailure(error: Error, kind: CheckKind, isOnline: boolean): AnalysisFailure {
  const status = error instanceof ApiError ? error.status : undefined;
  if (hasErrorCode(error, 'unreadable_image')) {
    const message = CHECK_KINDS[kind].unreadableHint;
    return { icon: 'blur-on', title: UNREADABLE_IMAGE_MESSAGE, message, isRetryable: false };
  }
  if (status === 413) {
    const message = 'Choose one under 10 MB.';
    return { icon: 'photo', title: 'This photo is too large', message, isRetryable: false };
  }
  if (status === 429) {
    const message = 'You can try again later. Food search and your past checks still work.';
    return { icon: 'schedule', title: "That's the limit for now", message, isRetryable: true };
  }
  if (hasErrorCode(error, 'subscription_required')) {
    const message = 'You can check or restore your subscription in Settings.';
    return { icon: 'lock-outline', title: 'This needs Lovage Plus', message, isRetryable: true };
  }
  if (!isOnline) {
    const message = 'Your photo is still here. Try again once you reconnect.';
    return { icon: 'cloud-off', title: "You're offline", message, isRetryable: true };
  }

  const message = 'Your photo is still here, so you can try again.';
  if (error instanceof AnalysisTimeoutError) {
    return { icon: 'schedule', title: 'That took too long', message, isRetryable: true };
  }
  if (error instanceof NetworkError) {
    return { icon: 'cloud-off', title: "Couldn't reach Lovage", message, isRetryable: true };
  }
  return { icon: 'error-outline', title: "The check didn't finish", message, isRetryable: true };
}
