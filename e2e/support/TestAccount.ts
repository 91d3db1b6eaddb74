import { randomUUID } from 'node:crypto';

import type { Session } from '@/api';
import type { CollectionName, Records } from '@/sync';

import { API_URL } from './addresses';
import { includeProfile, type TestRecord } from '../../dev/testing/records';

export const PASSWORD = 'correct horse battery';

export interface AccountOptions {
  records?: TestRecord[];
  isOnboarded?: boolean;
  isSubscriber?: boolean;
}

export function createEmail(): string {
  return `sam-${randomUUID().slice(0, 8)}@example.com`;
}

async function sendRequest(method: string, path: string, body?: unknown, token?: string) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok)
    throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

/** An account on the real server, for arranging and checking its records. */
export class TestAccount {
  private constructor(readonly session: Session) {}

  static async create({ records = [], isOnboarded = true, isSubscriber }: AccountOptions = {}) {
    const credentials = { email: createEmail(), password: PASSWORD };
    const account = new TestAccount(await sendRequest('POST', '/auth/signup', credentials));
    if (isSubscriber) await account.sendRequest('POST', '/dev/entitlement', { active: true });
    await account.putRecords(isOnboarded ? includeProfile(records) : records);
    return account;
  }

  static async signIn(email: string, password = PASSWORD) {
    return new TestAccount(await sendRequest('POST', '/auth/signin', { email, password }));
  }

  sendRequest(method: string, path: string, body?: unknown) {
    return sendRequest(method, path, body, this.session.token);
  }

  async putRecords(records: TestRecord[]): Promise<void> {
    for (const { collection, id, fields } of records) {
      await this.sendRequest('PUT', `/${collection}/${id}`, fields);
    }
  }

  async listRecords<Name extends CollectionName>(collection: Name): Promise<Records[Name][]> {
    return (await this.sendRequest('GET', `/${collection}`)).items;
  }
}
