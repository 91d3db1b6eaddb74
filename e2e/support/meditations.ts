import type { Phone } from './Phone';

/** Taps the player's slider at `fraction` of its width. */
export async function seekToFraction({ page }: Phone, fraction: number) {
  const slider = page.getByTestId('seek-slider').last();
  const { width = 0, height = 0 } = (await slider.boundingBox()) ?? {};
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}
