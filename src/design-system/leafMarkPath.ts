/** Lovage's mark on a 100 × 100 grid: three veined leaflets on one stem. */
export const LEAF_MARK = {
  // Drawn upwards from its base at the origin. The second subpath cuts out the vein.
  leaflet: 'M0 0C-19 -6 -20 -28 0 -44C20 -28 19 -6 0 0ZM0 -5Q2.6 -11 0 -31Q-2.6 -11 0 -5Z',
  leafletTransforms: [
    'translate(51 48) rotate(8)',
    'translate(45 64) rotate(-58) scale(0.88)',
    'translate(53 72) rotate(68) scale(0.84)',
  ],
  stem: 'M51.2 47C49 62 50 80 44 94M49.5 68L44.5 63.7M48.5 75L53.5 71.8',
  stemWidth: 3.6,
};
