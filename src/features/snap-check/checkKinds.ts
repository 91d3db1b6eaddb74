import type { FodmapCheck } from '@/api';

export type CheckKind = FodmapCheck['kind'];

/** The wording and artwork that differ between a menu and a plate. */
export const CHECK_KINDS = {
  menu: {
    label: 'Menu',
    title: 'Menu check',
    artwork: 'receipt',
    itemNoun: 'dish',
    framingHint: 'Fit one page in the frame',
    analysisLabel: 'Reading the menu',
    unreadableHint:
      'Hold the menu flat and close, with no glare. For a photo of food, choose Plate.',
    statedTitle: 'On the menu',
    questionTitle: 'Ask the staff',
  },
  plate: {
    label: 'Plate',
    title: 'Plate check',
    artwork: 'fork-and-knife-with-plate',
    itemNoun: 'food',
    framingHint: 'Fit the whole plate in the frame',
    analysisLabel: 'Looking at your plate',
    unreadableHint: 'Hold the phone steady, with the whole plate in view.',
    statedTitle: 'On your plate',
    questionTitle: 'Ask whoever made it',
  },
} as const;
