/** Valid records for tests. Each builder takes the fields that the test is about. */

import { randomUUID } from 'node:crypto';

import type { CollectionName, Draft, Records } from '@/sync';
import { getLocalDate, HOUR_MS } from '@/time/localDate';

export interface TestRecord<Name extends CollectionName = CollectionName> {
  collection: Name;
  id: string;
  fields: Draft<Name> & { updatedAt: string };
}

export function getTimestampHoursAgo(hourCount: number): string {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString();
}

function buildDefaults(): { [Name in CollectionName]: Draft<Name> } {
  const now = new Date().toISOString();
  const today = getLocalDate(now);
  const log = { utcOffsetMinutes: 0, note: null, source: 'manual' } as const;
  return {
    profiles: {
      riskTime: '00:00',
      checkInTime: '20:00',
      isRiskReminderEnabled: true,
      isCheckInReminderEnabled: true,
      disclaimerAcceptedAt: now,
    },
    meals: {
      ...log,
      name: 'Porridge',
      eatenAt: now,
      ingredients: [],
      excludedIngredients: [],
      photoKey: null,
      fodmapCheckId: null,
      recipeId: null,
    },
    flares: { ...log, startedAt: now, severity: 5, symptoms: ['pain'], stoolForm: null },
    'stress-entries': { ...log, at: now, level: 3 },
    triggers: {
      name: 'garlic',
      status: 'suspected',
      fodmapGroup: null,
      evidence: '',
      patternEvidence: null,
    },
    experiments: {
      triggerId: randomUUID(),
      startDate: today,
      timeZone: 'UTC',
      state: 'active',
      verdict: null,
      summary: null,
      completedAt: null,
      addedToPlaybookAt: null,
    },
    'experiment-days': {
      experimentId: randomUUID(),
      dayIndex: 1,
      phase: 'eliminate',
      severity: 2,
      stoolForm: 4,
      adhered: true,
      note: null,
    },
    'risk-scores': { date: today, score: 20, band: 'low', reasons: [], terms: [] },
    'fodmap-checks': { createdAt: now, kind: 'menu', photoKey: 'photo', items: [] },
    'flare-support-messages': {
      flareId: randomUUID(),
      role: 'user',
      text: 'Cramps',
      at: now,
      replyToId: null,
      quickReplies: [],
      shortcuts: [],
      redFlags: [],
      isCrisis: false,
    },
    reports: { from: today, to: today, pdfKey: null, createdAt: now },
  };
}

export function buildRecord<Name extends CollectionName>(
  collection: Name,
  fields: Partial<Records[Name]> = {},
): TestRecord<Name> {
  const defaults: Draft<Name> = buildDefaults()[collection];
  const updatedAt = getTimestampHoursAgo(1);
  return {
    collection,
    id: fields.id ?? randomUUID(),
    fields: { ...defaults, updatedAt, ...fields },
  };
}

/** Builds a record as the local database returns it. */
export function buildStoredRecord<Name extends CollectionName>(
  name: Name,
  fields: Partial<Records[Name]>,
) {
  const record = buildRecord(name, fields);
  return { ...record.fields, id: record.id, userId: 'user' };
}

/** Puts a profile first in `records` if it has none, so that onboarding is skipped. */
export function includeProfile(records: TestRecord[]): TestRecord[] {
  const hasProfile = records.some((record) => record.collection === 'profiles');
  return hasProfile ? records : [buildRecord('profiles'), ...records];
}
