export const CREDITS = [
  {
    artwork: 'memo',
    title: 'Content',
    paragraphs: [
      'The food catalog, recipes, articles, meditations and Flare Support replies are model-written and have not been clinically reviewed.',
      'The meditation voice is synthesised with RHVoice.',
    ],
  },
  {
    artwork: 'framed-picture',
    title: 'Artwork and type',
    paragraphs: [
      'Noto Emoji and Material Icons by Google, under the Apache License 2.0.',
      'Plus Jakarta Sans by The Plus Jakarta Sans Project Authors, under the SIL Open Font License 1.1.',
    ],
  },
  {
    artwork: 'world-map',
    title: 'Places',
    paragraphs: [
      'Place names from GeoNames, under CC BY 4.0. The Toilets screen credits the source of the toilets that it lists.',
    ],
  },
];
