export const API_PORT = process.env.API_PORT ?? '8010';
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_PORT = process.env.RCT_METRO_PORT ?? '8091';

/** A database beside the dev one, so that test accounts stay out of it. */
export const DATABASE_URL = (process.env.DATABASE_URL ?? 'postgresql:///lovage').replace(
  /(\?|$)/,
  '_e2e$1',
);
