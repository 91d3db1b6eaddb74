import { randomUUID } from 'node:crypto';

import type { Change, Session } from '@/api';
import type { CollectionName, Records } from '@/sync';
import { http, type HttpHandler, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';

import { loadTestCatalog } from './catalog';
import type { TestRecord } from './records';

export const API_URL = 'http://api.test';

/** Intercepts fetch in Jest. A test adds its own routes with `mockServer.use`. */
export const mockServer = setupServer();

/** An in-memory stand-in for the routes that every signed-in screen uses. */
export class FakeApi {
  readonly session: Session = {
    token: 'test-token',
    user: {
      id: randomUUID(),
      email: 'sam@example.com',
      createdAt: '2026-01-01T00:00:00Z',
      riskTime: '07:00',
      disclaimerAcceptedAt: null,
      deletionRequestedAt: null,
    },
  };
  isSubscriber = false;
  pageSize = 1000;
  private readonly changes = new Map<string, Change>();
  private revision = 0;

  /** Stores a record as if another phone had sent it. */
  storeRecord({ collection, id, fields }: TestRecord): Change['record'] {
    const record = { ...fields, id, userId: this.session.user.id };
    this.storeChange({ collection, id, record, updatedAt: fields.updatedAt });
    return record;
  }

  listRecords<Name extends CollectionName>(collection: Name): Records[Name][] {
    return [...this.changes.values()]
      .filter((change) => change.collection === collection && change.record)
      .map((change) => change.record as Records[Name]);
  }

  createHandlers(): HttpHandler[] {
    type RecordParams = { collection: CollectionName; id: string };
    const recordUrl = `${API_URL}/:collection/:id`;
    return [
      http.get(`${API_URL}/sync`, ({ request }) => {
        const cursor = Number(new URL(request.url).searchParams.get('cursor'));
        const newChanges = [...this.changes.values()]
          .filter((change) => change.revision > cursor)
          .sort((first, second) => first.revision - second.revision);
        const changes = newChanges.slice(0, this.pageSize);
        return HttpResponse.json({
          changes,
          cursor: changes.at(-1)?.revision ?? this.revision,
          hasMore: newChanges.length > changes.length,
          serverTime: new Date().toISOString(),
        });
      }),
      http.put<RecordParams, TestRecord['fields']>(recordUrl, async ({ params, request }) =>
        HttpResponse.json(this.storeRecord({ ...params, fields: await request.json() })),
      ),
      http.delete<RecordParams>(recordUrl, ({ params, request }) => {
        const updatedAt = String(new URL(request.url).searchParams.get('updatedAt'));
        this.storeChange({ ...params, updatedAt, record: null });
        return new HttpResponse(null, { status: 204 });
      }),
      http.post(`${API_URL}/media`, () => HttpResponse.json({ key: randomUUID() })),
      http.get(`${API_URL}/catalog`, () => HttpResponse.json(loadTestCatalog())),
      http.get(`${API_URL}/entitlement`, () => this.respondWithEntitlement()),
      http.post(`${API_URL}/dev/entitlement`, () => {
        this.isSubscriber = true;
        return this.respondWithEntitlement();
      }),
      http.post(`${API_URL}/auth/signin`, () => HttpResponse.json(this.session)),
      http.post(`${API_URL}/auth/signup`, () => HttpResponse.json(this.session)),
      http.post(`${API_URL}/auth/signout`, () => new HttpResponse(null, { status: 204 })),
    ];
  }

  private storeChange(change: Omit<Change, 'revision'>): void {
    this.revision += 1;
    this.changes.set(change.id, { ...change, revision: this.revision });
  }

  private respondWithEntitlement(): Response {
    const checkedAt = new Date().toISOString();
    return HttpResponse.json({
      active: this.isSubscriber,
      productId: null,
      expiresAt: null,
      checkedAt,
    });
  }
}
