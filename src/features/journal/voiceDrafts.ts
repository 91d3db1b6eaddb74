import type { Meal } from '@/api';

/** A spoken entry is lost unless it is saved, so its form has changes before any field is edited. */
export function isUnsavedVoiceDraft({ id, source }: Partial<Pick<Meal, 'id' | 'source'>>): boolean {
  return id === undefined && source === 'voice';
}
