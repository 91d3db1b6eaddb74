/** The app's storage and sync code, without its screens, against the real server. */

import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { expect, test } from '@playwright/test';
import * as fc from 'fast-check';

import { HOUR_MS } from '@/time/localDate';

import { createTestDevice } from '../../dev/testing/testDevice';
import { API_URL, buildRecord, TestAccount } from '../support';

const realFetch = globalThis.fetch;
const networkByAuthorization = new Map();

test.beforeAll(() => {
  globalThis.fetch = async (request, options) => {
    const network = networkByAuthorization.get(request.headers?.get('Authorization'));
    if (network === 'offline') throw new TypeError('the request was lost');
    const response = await realFetch(request, options);
    if (network === 'losesResponses') throw new TypeError('the response was lost');
    return response;
  };
});
test.afterAll(() => {
  globalThis.fetch = realFetch;
});

function setNetwork(phone, network) {
  networkByAuthorization.set(`Bearer ${phone.session.token}`, network);
}

/** Returns an account with one phone whose clock is an hour fast and one an hour slow. */
async function createPhones() {
  const account = await TestAccount.create();
  const phones = [];
  for (const clockErrorMs of [HOUR_MS, -HOUR_MS]) {
    const { session } = await TestAccount.signIn(account.session.user.email);
    phones.push(await createTestDevice(API_URL, session, clockErrorMs).launchApp());
  }
  await syncPhones(phones);
  return { account, phones };
}

async function syncPhones(phones) {
  for (const phone of [...phones, ...phones]) {
    setNetwork(phone, 'online');
    await phone.sync.syncNow();
  }
}

const saveMeal = (phone, id, name) =>
  phone.records.saveRecord('meals', buildRecord('meals', { id, name }).fields);
const sortById = (records) => records.sort((left, right) => left.id.localeCompare(right.id));

test('two phones converge after random edits, deletions and lost responses', async () => {
  const steps = fc.array(
    fc.record({
      phoneIndex: fc.nat(1),
      recordIndex: fc.nat(2),
      isDeletion: fc.boolean(),
      network: fc.constantFrom('online', 'offline', 'losesResponses'),
    }),
    { minLength: 5, maxLength: 20 },
  );

  const property = fc.asyncProperty(steps, async (stepList) => {
    const { account, phones } = await createPhones();
    const ids = [randomUUID(), randomUUID(), randomUUID()];
    for (const [
      stepIndex,
      { phoneIndex, recordIndex, isDeletion, network },
    ] of stepList.entries()) {
      const phone = phones[phoneIndex];
      setNetwork(phone, network);
      if (isDeletion) await phone.records.deleteRecord('meals', ids[recordIndex]);
      else await saveMeal(phone, ids[recordIndex], `Edit ${stepIndex}`);
      await Promise.allSettled([phone.sync.syncNow()]);
    }
    await syncPhones(phones);

    const expectedMeals = sortById(await account.listRecords('meals'));
    for (const phone of phones) {
      expect(sortById(await phone.records.listRecords('meals'))).toEqual(expectedMeals);
      expect(phone.sync.state.getState().queueItems).toEqual([]);
      await phone.close();
    }
  });

  await fc.assert(property, { seed: 11, numRuns: 20, endOnFailure: true });
});

test('the later offline edit wins although its phone has the slower clock', async () => {
  const { account, phones } = await createPhones();
  const [fastPhone, slowPhone] = phones;
  const id = randomUUID();
  for (const phone of phones) setNetwork(phone, 'offline');

  await saveMeal(fastPhone, id, 'Earlier edit');
  await setTimeout(2000);
  await saveMeal(slowPhone, id, 'Later edit');
  await syncPhones([slowPhone, fastPhone]);

  expect(await account.listRecords('meals')).toMatchObject([{ name: 'Later edit' }]);
});
