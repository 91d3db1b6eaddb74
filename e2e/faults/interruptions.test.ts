/** Runs under Debian's pg_virtualenv, which provides a temporary cluster named "regress". */

import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { configureClient, createClient, signUp } from '@/api';
import { listQueueItems } from '@/sync/queueTable';

import { buildRecord } from '../../dev/testing/records';
import { createTestDevice } from '../../dev/testing/testDevice';

const WRITE_COUNT = 1000;
const TIMEOUT_MS = 180_000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

async function startApi(port) {
  const api = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev'], {
    env: {
      ...process.env,
      API_PORT: port,
      DATABASE_URL: `postgresql://localhost:${process.env.PGPORT}/lovage`,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await once(api.stdout, 'data', { signal: AbortSignal.timeout(TIMEOUT_MS) });
  return api;
}

async function killApi(api) {
  api.kill('SIGKILL');
  await once(api, 'exit');
}

function crashAndRestartPostgres() {
  const cluster = ['--skip-systemctl-redirect', process.env.PGVERSION, 'regress'];
  execFileSync('pg_ctlcluster', ['--mode', 'immediate', ...cluster, 'stop']);
  execFileSync('pg_ctlcluster', [...cluster, 'start'], { stdio: 'ignore' });
}

async function syncUntilQueueLength(app, queueLength) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  app.sync.requestSync();
  while ((await listQueueItems(app.database)).length > queueLength)
    await setTimeout(50, null, { signal });
}

test('1,000 queued writes arrive once each through crashes of the API, PostgreSQL and the app', async (context) => {
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  let api = await startApi(port);
  context.after(() => api.kill());
  const client = configureClient(createClient(), { baseUrl: apiUrl });
  const { data: session } = await signUp({
    client,
    body: { email: 'sam@example.com', password: 'correct horse' },
  });
  const device = createTestDevice(apiUrl, session);
  let app = await device.launchApp();
  context.after(() => app.close());

  await killApi(api);
  const expectedNames = Array.from({ length: WRITE_COUNT }, (_, index) => `Meal ${index}`);
  for (const name of expectedNames)
    await app.records.saveRecord('meals', buildRecord('meals', { name }).fields);

  api = await startApi(port);
  await syncUntilQueueLength(app, 750);
  await killApi(api);
  api = await startApi(port);
  await syncUntilQueueLength(app, 500);
  crashAndRestartPostgres();
  await syncUntilQueueLength(app, 250);
  await app.close();
  app = await device.launchApp();
  await syncUntilQueueLength(app, 0);

  const secondPhone = await createTestDevice(apiUrl, session).launchApp();
  context.after(() => secondPhone.close());
  await secondPhone.sync.syncNow();
  const meals = await secondPhone.records.listRecords('meals');
  assert.deepEqual(meals.map((meal) => meal.name).sort(), expectedNames.sort());
});
