/** The text that explains why a recording did not go straight to a form. */

import { describeError, NetworkError, type VoiceDrafts } from '@/api';
import type { IconName } from '@/design-system';

import { MAX_DURATION_SECONDS, type StopReason } from './useRecorder';

export interface Notice {
  icon: IconName;
  title: string;
  message: string;
}

export function describeEmptyRecording(stopReason: StopReason | null): Notice {
  switch (stopReason) {
    case 'network':
      return {
        icon: 'cloud-off',
        title: "You're offline",
        message: 'This phone needs a connection to recognise speech. You can still log by typing.',
      };
    case 'unavailable':
      return {
        icon: 'mic-off',
        title: "Speech recognition isn't available",
        message: "Check that English dictation is turned on in your phone's settings.",
      };
    case 'interrupted':
      return {
        icon: 'mic-off',
        title: 'Recording interrupted',
        message: 'Try again when no call or other app is using the microphone.',
      };
    default:
      return {
        icon: 'hearing',
        title: "Didn't hear anything",
        message: 'Try again, a little closer to the phone.',
      };
  }
}

export function describeEarlyStop(stopReason: StopReason): Notice {
  const message = 'Here is what was heard. Add anything that is missing.';
  return stopReason === 'timeLimit'
    ? { icon: 'timer', title: `Recording stops at ${MAX_DURATION_SECONDS} seconds`, message }
    : { icon: 'mic-off', title: 'Recording interrupted', message };
}

export function describeAnalysisError(error: Error): Notice {
  return error instanceof NetworkError
    ? {
        icon: 'cloud-off',
        title: "You're offline",
        message: 'Try again when you have a connection, or take your words into a form now.',
      }
    : { icon: 'error-outline', title: "Couldn't make a draft", message: describeError(error) };
}

/** Returns the heading above the meal and flare choices. */
export function describeChoice(drafts: VoiceDrafts | undefined): string {
  if (!drafts) return 'Fill in a form yourself';
  return drafts.meal && drafts.flare
    ? 'That sounds like a meal and a flare'
    : 'Is this a meal or a flare?';
}
