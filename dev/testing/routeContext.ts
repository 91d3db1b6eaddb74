import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { jest } from '@jest/globals';

const ROUTES_DIRECTORY = join(__dirname, '../../src/app');

const routePaths = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx'))
  .map((path) => `./${path}`);

/** The app's routes in the shape of Metro's `require.context`, which Jest lacks. */
export const routeContext = Object.assign(
  <Module>(path: string) => jest.requireActual<Module>(join(ROUTES_DIRECTORY, path)),
  { id: 'routes', keys: () => routePaths, resolve: (path: string) => path },
);
