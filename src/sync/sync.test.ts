import { http, HttpResponse } from 'msw';

import { API_URL, FakeApi, mockServer } from '../../dev/testing/FakeApi';
import { buildRecord } from '../../dev/testing/records';
import { createTestDevice } from '../../dev/testing/testDevice';

const PHOTO_URI = 'data:image/jpeg;base64,/9j/2Q==';

let api;
let device;
let app;

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));
beforeEach(async () => {
  api = new FakeApi();
  mockServer.resetHandlers(...api.createHandlers());
  device = createTestDevice(API_URL, api.session);
  app = await device.launchApp();
});
afterEach(() => app.close());
afterAll(() => mockServer.close());

const saveRecord = (collection, fields, options) =>
  app.records.saveRecord(collection, buildRecord(collection, fields).fields, options);
const listQueueItems = () => app.sync.state.getState().queueItems;
const attemptSync = () => Promise.allSettled([app.sync.syncNow()]);

function respondWithStatus(path, status) {
  mockServer.use(http.all(API_URL + path, () => new HttpResponse(null, { status })));
}

function waitForQueue(isExpected) {
  return new Promise((resolve) =>
    app.sync.state.subscribe((state) => isExpected(state.queueItems) && resolve()),
  );
}

it.each([401, 408, 429, 500, 503])('keeps an item pending after status %i', async (status) => {
  respondWithStatus('/meals/*', status);
  await saveRecord('meals');

  await attemptSync();

  expect(listQueueItems()).toMatchObject([{ failureStatus: null }]);
});

describe('a first pull of three pages', () => {
  beforeEach(() => {
    api.pageSize = 2;
    for (let index = 0; index < 5; index++) api.storeRecord(buildRecord('meals'));
  });

  it('stores every record', async () => {
    await app.sync.syncNow();

    expect(await app.records.listRecords('meals')).toHaveLength(5);
  });

  it('keeps its progress, but is not complete, when the last page fails', async () => {
    mockServer.use(
      http.get(`${API_URL}/sync`, ({ request }) =>
        request.url.endsWith('cursor=4') ? HttpResponse.error() : undefined,
      ),
    );

    await attemptSync();

    expect(app.sync.state.getState()).toMatchObject({ cursor: 4, lastSyncedAt: null });
  });
});

it('sends the queue in order after a restart', async () => {
  respondWithStatus('/*', 503);
  for (const name of ['First', 'Second', 'Third']) await saveRecord('meals', { name });
  await attemptSync();
  await app.close();
  mockServer.resetHandlers();

  app = await device.launchApp();
  await app.sync.syncNow();

  expect(api.listRecords('meals').map((meal) => meal.name)).toEqual(['First', 'Second', 'Third']);
});

it('keeps an edit that is made while its record is being sent', async () => {
  const editMeal = async ({ params }) =>
    void (await saveRecord('meals', { id: params.id, name: 'Edited' }));
  mockServer.use(http.put(`${API_URL}/meals/:id`, editMeal, { once: true }));
  const id = await saveRecord('meals');

  await app.sync.syncNow();

  expect(await app.records.findRecord('meals', id)).toMatchObject({ name: 'Edited' });
  expect(api.listRecords('meals')).toMatchObject([{ name: 'Edited' }]);
});

it('adopts the record that the server returns', async () => {
  const storeOtherScore = async ({ request }) =>
    HttpResponse.json({ ...(await request.json()), score: 77 });
  mockServer.use(http.put(`${API_URL}/risk-scores/:id`, storeOtherScore));
  const id = await saveRecord('risk-scores', { score: 20 });

  await app.sync.syncNow();

  expect(await app.records.findRecord('risk-scores', id)).toMatchObject({ score: 77 });
});

it('gives a trigger the same id whatever the case of its name', async () => {
  expect(await saveRecord('triggers', { name: 'Garlic' })).toBe(
    await saveRecord('triggers', { name: 'garlic' }),
  );
});

it('restores the descendants of a deleted record with it', async () => {
  const triggerId = await saveRecord('triggers');
  const experimentId = await saveRecord('experiments', { triggerId });
  await saveRecord('experiment-days', { experimentId });
  const deleted = await app.records.deleteRecord('triggers', triggerId);
  expect(await app.records.listRecords('experiment-days')).toEqual([]);

  await app.records.restoreRecords(deleted);

  expect(await app.records.listRecords('experiment-days')).toMatchObject([{ experimentId }]);
});

describe('an item refused with a 4xx', () => {
  it('blocks its children and nothing else', async () => {
    respondWithStatus('/experiments/*', 409);
    await saveRecord('experiment-days', { experimentId: await saveRecord('experiments') });
    await saveRecord('meals');

    await app.sync.syncNow();

    expect(listQueueItems()).toMatchObject([
      { collection: 'experiments', failureStatus: 409 },
      { collection: 'experiment-days', failureStatus: null },
    ]);
  });

  it('is sent again with its children once the conflicting record changes', async () => {
    respondWithStatus('/experiments/*', 409);
    await saveRecord('experiment-days', { experimentId: await saveRecord('experiments') });
    await app.sync.syncNow();
    mockServer.resetHandlers();

    api.storeRecord(buildRecord('experiments', { state: 'abandoned' }));
    await app.sync.syncNow();

    expect(api.listRecords('experiment-days')).toHaveLength(1);
  });

  it("returns to the server's version when it is discarded", async () => {
    const id = await saveRecord('meals', { name: 'Accepted' });
    await app.sync.syncNow();
    respondWithStatus('/meals/*', 422);
    await saveRecord('meals', { id, name: 'Refused' });
    await app.sync.syncNow();

    await app.sync.discardItem(listQueueItems()[0]);

    expect(await app.records.findRecord('meals', id)).toMatchObject({ name: 'Accepted' });
  });
});

describe('a photo', () => {
  it("doesn't block its meal when it is refused", async () => {
    respondWithStatus('/media', 413);
    await saveRecord('meals', {}, { attachmentUri: PHOTO_URI });

    await waitForQueue((items) => items.some((item) => item.failureStatus === 413));

    expect(api.listRecords('meals')).toMatchObject([{ photoKey: null }]);
  });

  it('is kept over a restart until it is uploaded', async () => {
    respondWithStatus('/*', 503);
    const id = await saveRecord('meals', {}, { attachmentUri: PHOTO_URI });
    await attemptSync();
    await app.close();

    app = await device.launchApp();

    expect(await app.loadAttachmentUri('meals', { id })).toBe(PHOTO_URI);
  });

  it('comes back with its meal when a deletion is undone before the upload', async () => {
    respondWithStatus('/media', 503);
    const id = await saveRecord('meals', {}, { attachmentUri: PHOTO_URI });
    const deleted = await app.records.deleteRecord('meals', id);
    await waitForQueue((items) => items.length === 0);

    await app.records.restoreRecords(deleted);

    expect(await app.loadAttachmentUri('meals', { id })).toBe(PHOTO_URI);
  });

  it('is downloaded once for two concurrent readers', async () => {
    const downloadPhoto = jest.fn(() => HttpResponse.text('photo'));
    mockServer.use(http.get(`${API_URL}/media/key`, downloadPhoto));

    await Promise.all([1, 2].map(() => app.attachments.loadUri('key', 'jpg')));

    expect(downloadPhoto).toHaveBeenCalledTimes(1);
  });

  it('keeps its key when a draft from before the upload is saved', async () => {
    const id = await saveRecord('meals', {}, { attachmentUri: PHOTO_URI });
    await waitForQueue((items) => items.length === 0);

    await saveRecord('meals', { id, photoKey: null });

    expect(await app.records.findRecord('meals', id)).toMatchObject({
      photoKey: expect.any(String),
    });
  });
});
