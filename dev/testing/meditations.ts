import type { MeditationSession } from '@/api';

export function buildSession(overrides?: Partial<MeditationSession>): MeditationSession {
  return {
    id: 'before-a-meal',
    title: 'Before a meal',
    description: 'A short pause at the table.',
    purpose: 'before-meal',
    artwork: 'fork-and-knife-with-plate',
    durationSec: 180,
    audioKey: 'before-a-meal-audio',
    isNarrated: true,
    breathing: { startSec: 45, endSec: 105, inhaleSec: 4, exhaleSec: 6 },
    transcript: [
      { startSec: 3, text: 'Take a moment to arrive.' },
      { startSec: 120, text: 'Look at the food in front of you.' },
    ],
    ...overrides,
  };
}
