import type { NearbyToilet } from '@/api';
import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { API_URL } from './FakeApi';
import { type AppOptions, renderApp } from './renderApp';
import { buildPlace, buildToilet, ORIGIN } from './toilets';

export const TOILETS_URL = `${API_URL}/toilets`;
const PLACES_URL = `${API_URL}/places`;
export const MARKET = buildToilet('Market', 250, { hours: '08:00–20:00' });
export const STATION = buildToilet('Station', 800, { isCustomersOnly: true });
const CREDIT = { text: 'City Council', url: 'https://council.example/licence' };

export function serveToilets(items: NearbyToilet[], isInCoverage = true) {
  return http.get(TOILETS_URL, () => HttpResponse.json({ items, isInCoverage, credits: [CREDIT] }));
}

export function servePlaces(names: string[]) {
  const items = names.map((name) => buildPlace(name));
  return http.get(PLACES_URL, () => HttpResponse.json({ items, credits: [] }));
}

export function renderToilets({ handlers = [], settings, ...options }: AppOptions = {}) {
  return renderApp({
    path: '/toilets',
    handlers: [...handlers, serveToilets([MARKET, STATION]), servePlaces(['Berlin'])],
    settings: { position: ORIGIN, ...settings },
    ...options,
  });
}

export async function renderLoadedToilets(options?: AppOptions) {
  const app = await renderToilets(options);
  await findDirectionsButton(MARKET);
  return app;
}

export function findDirectionsButton({ name }: NearbyToilet) {
  return screen.findByRole('button', { name: `Directions to ${name}` });
}
