import { PREVIEW_PORT } from './addresses';

/** Makes Metro build the bundle once, so that the first test's timeout doesn't include it. */
export default async function buildBundle(): Promise<void> {
  const origin = `http://localhost:${PREVIEW_PORT}`;
  const html = await (await fetch(origin)).text();
  const response = await fetch(origin + html.match(/<script src="([^"]+)"/)?.[1]);
  const body = await response.text();
  if (!response.ok) throw new Error(`the bundle failed with status ${response.status}: ${body}`);
}
