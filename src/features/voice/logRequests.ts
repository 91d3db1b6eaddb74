/** Fills in the ordinary forms from a recording and the server's drafts, if there are any. */

import type { FlareDraft, MealDraft, VoiceDrafts } from '@/api';
import { capitalizeText } from '@/design-system';
import type { LogRequest } from '@/features/journal';
import { findRedFlags } from '@/features/safety';
import { getUtcOffsetMinutes } from '@/time/localDate';

import type { Recording } from './useRecorder';

function buildCommonFields({ recordedAt }: Recording) {
  return { source: 'voice', utcOffsetMinutes: getUtcOffsetMinutes(new Date(recordedAt)) } as const;
}

/** Returns undefined, which a form shows as "Now", if `timestamp` is the time of the recording. */
function getSpokenTime({ recordedAt }: Recording, timestamp = recordedAt): string | undefined {
  return Date.parse(timestamp) === Date.parse(recordedAt) ? undefined : timestamp;
}

export function buildMealRequest(recording: Recording, draft?: MealDraft | null): LogRequest {
  return {
    collection: 'meals',
    record: {
      ...buildCommonFields(recording),
      ...draft,
      name: capitalizeText(draft?.name ?? recording.transcript.trim()),
      eatenAt: getSpokenTime(recording, draft?.eatenAt),
    },
  };
}

/** The transcript becomes the note, which the form checks for red flags. */
export function buildFlareRequest(recording: Recording, draft?: FlareDraft | null): LogRequest {
  return {
    collection: 'flares',
    record: {
      ...buildCommonFields(recording),
      ...draft,
      startedAt: getSpokenTime(recording, draft?.startedAt),
      severity: draft?.severity ?? undefined,
      note: capitalizeText(recording.transcript.trim()),
    },
  };
}

/** Returns the form to open without asking, or null if the user has to choose. */
export function selectRequest(recording: Recording, drafts: VoiceDrafts): LogRequest | null {
  if (drafts.intent === 'flare') return buildFlareRequest(recording, drafts.flare);
  // The meal form has no red-flag prompt.
  const hasRedFlag = findRedFlags(recording.transcript).length > 0;
  return drafts.intent === 'meal' && !hasRedFlag ? buildMealRequest(recording, drafts.meal) : null;
}
