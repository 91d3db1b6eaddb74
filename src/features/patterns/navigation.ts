import { router } from 'expo-router';

import type { PatternFinding } from '@/api';

export function openPatterns(): void {
  router.push('/patterns');
}

export function openFinding({ name }: PatternFinding): void {
  router.push({ pathname: '/patterns/[name]', params: { name } });
}
