import { router } from 'expo-router';

import type { Action } from '@/design-system';

export function buildHowItWorksAction(topic: 'risk' | 'verdict' | 'patterns' | 'levels'): Action {
  return {
    label: 'How this works',
    onPress: () => router.push({ pathname: '/how-it-works', params: { topic } }),
  };
}
