import type { MeditationSession } from '@/api';
import type { Tint } from '@/design-system';

export const AUDIO_EXTENSION = 'm4a';

export const PURPOSE_TINTS: Record<MeditationSession['purpose'], Tint> = {
  flare: 'mint',
  'before-meal': 'sand',
  'going-out': 'rose',
  morning: 'sand',
  unwind: 'mint',
  sleep: 'rose',
  breathing: 'mint',
};

export interface SessionProps {
  session: MeditationSession;
}

export function getSessionPath(session: MeditationSession) {
  return `/meditations/${session.id}` as const;
}

export function formatSessionLength(session: MeditationSession): string {
  return `${Math.round(session.durationSec / 60)} min`;
}
