export const EXPLANATIONS = [
  {
    topic: 'risk',
    artwork: 'sunrise',
    title: 'Flare risk',
    paragraphs: [
      'Each flare in the last 7 days adds 10 points. Each meal in the last 48 hours adds 15 if it had a confirmed trigger, and 7 if it had a suspected one. Your latest stress adds 8 for each level above 1.',
      'The total stops at 100. Up to 33 is low, 34 to 66 is medium, and 67 or more is high.',
      "It's worked out once a day, the first time you open Lovage after your chosen time. It sums up your journal, and is not the chance of a flare.",
    ],
  },
  {
    topic: 'verdict',
    artwork: 'test-tube',
    title: 'Experiment results',
    paragraphs: [
      'You leave a food out on days 1 to 3, have one normal portion on days 4 and 5, and leave it out again on days 6 and 7.',
      'Lovage compares your average score on days 4 to 7 with days 1 to 3. A rise of 2 or more looks like a trigger, and a change of 1 or less looks tolerated. Anything else is unclear, and so is a week with more than one day off the plan. Two missed check-ins make it inconclusive.',
      'One week is a clue. A short reaction can get lost in the average, and stress or another food can look like one, so a repeat makes it surer.',
    ],
  },
  {
    topic: 'patterns',
    artwork: 'magnifying-glass-tilted-left',
    title: 'Patterns',
    paragraphs: [
      "Lovage weighs your foods, FODMAP groups and stress together, so rice isn't blamed for the onion served with it. Each food can have its own delay, from about 1 to 48 hours.",
      "Days with nothing logged are left out, not counted as good days. A pattern is a lead to test, and only you change a food's status.",
    ],
  },
  {
    topic: 'levels',
    artwork: 'green-salad',
    title: 'Food levels',
    paragraphs: [
      'A level is for a normal serving. Levels are model-compiled estimates from general published guidance, not laboratory results.',
      'A dish is rated on its usual ingredients, and kitchens differ, so it helps to ask. A food that Lovage doesn’t know is shown as unknown, never as low.',
      'Lovage is not an allergy checker.',
    ],
  },
];
