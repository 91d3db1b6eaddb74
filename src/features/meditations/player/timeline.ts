import type { MeditationSession } from '@/api';

interface Breath {
  phase: 'inhale' | 'exhale';
  /** From 0 at the start of an inhale to 1 at its end, and back. */
  expansion: number;
}

function easeInOut(fraction: number): number {
  return (1 - Math.cos(Math.PI * fraction)) / 2;
}

/** Returns the breath that the tones cue at `positionSec`, or null outside the paced interval. */
export function findBreath(
  { startSec, endSec, inhaleSec, exhaleSec }: MeditationSession['breathing'],
  positionSec: number,
): Breath | null {
  if (positionSec < startSec || positionSec >= endSec) return null;
  const elapsedSec = (positionSec - startSec) % (inhaleSec + exhaleSec);
  return elapsedSec < inhaleSec
    ? { phase: 'inhale', expansion: easeInOut(elapsedSec / inhaleSec) }
    : { phase: 'exhale', expansion: 1 - easeInOut((elapsedSec - inhaleSec) / exhaleSec) };
}

/** Returns the index of the last paragraph that has started, or -1 before the first. */
export function findParagraphIndex(
  transcript: MeditationSession['transcript'],
  positionSec: number,
): number {
  return transcript.findLastIndex((paragraph) => paragraph.startSec <= positionSec);
}

/** Returns, for example, "2:05". */
export function formatPosition(positionSec: number): string {
  const wholeSec = Math.floor(positionSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}
