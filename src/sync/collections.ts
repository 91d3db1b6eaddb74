/** The record types, and what storage and sync need to know about each. */

import type { z } from 'zod';

import * as api from '@/api';
import { getLocalDate, type LocalDate } from '@/time/localDate';

export interface Records {
  profiles: api.Profile;
  meals: api.Meal;
  flares: api.Flare;
  'stress-entries': api.StressEntry;
  triggers: api.Trigger;
  experiments: api.Experiment;
  'experiment-days': api.ExperimentDay;
  'risk-scores': api.RiskScore;
  'fodmap-checks': api.FodmapCheck;
  'flare-support-messages': api.FlareSupportMessage;
  reports: api.Report;
}

export type CollectionName = keyof Records;

/** A record as a screen saves it. Without `id` it is new, unless its natural key exists. */
export type Draft<Name extends CollectionName> = Omit<
  Records[Name],
  'id' | 'userId' | 'updatedAt'
> & { id?: string };

/** One state of a record. `record` is null when it is deleted. */
export interface Version<Name extends CollectionName = CollectionName> {
  collection: Name;
  id: string;
  updatedAt: string;
  record: Records[Name] | null;
}

interface CollectionDefinition<Document> {
  schema: z.ZodType<Document>;
  /** The timestamp by which records are ordered, and the date on which they are shown. */
  getTime?: (record: Document) => { timestamp: string; date: LocalDate };
  getParentId?: (record: Document) => string;
  /** Two phones derive the same id from the same key. */
  getNaturalKey?: (draft: Omit<Document, 'id' | 'userId' | 'updatedAt'>) => string;
  attachment?: { keyField: keyof Document & string; extension: string };
}

function getLogTime(timestamp: string, utcOffsetMinutes?: number) {
  return { timestamp, date: getLocalDate(timestamp, utcOffsetMinutes) };
}

export const COLLECTIONS: { [Name in CollectionName]: CollectionDefinition<Records[Name]> } = {
  profiles: { schema: api.zProfile, getNaturalKey: () => '' },
  meals: {
    schema: api.zMeal,
    getTime: (meal) => getLogTime(meal.eatenAt, meal.utcOffsetMinutes),
    attachment: { keyField: 'photoKey', extension: 'jpg' },
  },
  flares: {
    schema: api.zFlare,
    getTime: (flare) => getLogTime(flare.startedAt, flare.utcOffsetMinutes),
  },
  'stress-entries': {
    schema: api.zStressEntry,
    getTime: (entry) => getLogTime(entry.at, entry.utcOffsetMinutes),
  },
  triggers: {
    schema: api.zTrigger,
    getNaturalKey: (trigger) => trigger.name.trim().toLowerCase().normalize(),
  },
  experiments: {
    schema: api.zExperiment,
    getTime: ({ startDate }) => ({ timestamp: startDate, date: startDate }),
    getParentId: (experiment) => experiment.triggerId,
  },
  'experiment-days': {
    schema: api.zExperimentDay,
    getParentId: (day) => day.experimentId,
    getNaturalKey: (day) => `${day.experimentId}/${day.dayIndex}`,
  },
  'risk-scores': {
    schema: api.zRiskScore,
    getTime: ({ date }) => ({ timestamp: date, date }),
    getNaturalKey: (score) => score.date,
  },
  'fodmap-checks': {
    schema: api.zFodmapCheck,
    getTime: (check) => getLogTime(check.createdAt),
    attachment: { keyField: 'photoKey', extension: 'jpg' },
  },
  'flare-support-messages': {
    schema: api.zFlareSupportMessage,
    getTime: (message) => getLogTime(message.at),
    getParentId: (message) => message.flareId,
  },
  reports: {
    schema: api.zReport,
    getTime: (report) => getLogTime(report.createdAt),
    attachment: { keyField: 'pdfKey', extension: 'pdf' },
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];
