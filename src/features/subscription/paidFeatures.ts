export const PAID_FEATURES = {
  experiments: {
    artwork: 'test-tube',
    title: '7-day experiments',
    detail: 'Leave one food out, then bring it back.',
  },
  patterns: {
    artwork: 'magnifying-glass-tilted-left',
    title: 'Patterns',
    detail: 'See which foods stand out in your journal.',
  },
  snapCheck: {
    artwork: 'camera',
    title: 'Snap Check',
    detail: 'Check a menu or a plate against your triggers.',
  },
  risk: {
    artwork: 'sunrise',
    title: 'Morning flare risk',
    detail: 'Start the day with a score and its reasons.',
  },
  mealIdeas: {
    artwork: 'green-salad',
    title: 'Meal ideas',
    detail: 'Three recipes a day without your triggers.',
  },
  flareSupport: {
    artwork: 'teacup-without-handle',
    title: 'Flare Support',
    detail: 'Things to try now, based on your day.',
  },
  meditations: {
    artwork: 'person-in-lotus-position',
    title: 'Meditations',
    detail: 'Gut-directed sessions that play offline too.',
  },
  report: {
    artwork: 'clipboard',
    title: 'Clinician report',
    detail: 'A PDF of your journal for your next appointment.',
  },
} as const;

export type PaidFeature = keyof typeof PAID_FEATURES;
