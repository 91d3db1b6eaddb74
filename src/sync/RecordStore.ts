import { v5 as createUuidV5 } from 'uuid';

import type { SqlRunner } from '@/database/Database';
import type { LocalDate } from '@/time/localDate';

import {
  COLLECTION_NAMES,
  type CollectionName,
  COLLECTIONS,
  type Draft,
  type Records,
} from './collections';
import { writeLocalEdit } from './localEdits';
import { dequeueMutation, enqueueMutation, findQueueItem, type QueueItem } from './queueTable';
import { readVersion, type RecordFilter, selectDates, selectRecords } from './recordTable';
import type { SyncContext } from './syncContext';

export interface SaveOptions {
  /** A local file that replaces the record's photo or PDF, or null to remove it. */
  attachmentUri?: string | null;
}

/** A deleted record and its descendants, parents first. */
export type DeletedRecords = {
  collection: CollectionName;
  record: Records[CollectionName];
  /** The record's unsent file, which stays on disk until the next launch. */
  upload?: QueueItem;
}[];

async function dequeueUpload(
  sql: SqlRunner,
  collection: CollectionName,
  recordId: string,
): Promise<QueueItem | undefined> {
  const upload = await findQueueItem(sql, { kind: 'upload', collection, recordId });
  if (upload) await dequeueMutation(sql, upload);
  return upload;
}

async function listWithDescendants(
  sql: SqlRunner,
  collection: CollectionName,
  record: Records[CollectionName],
): Promise<DeletedRecords> {
  const entries: DeletedRecords = [{ collection, record }];
  for (const childCollection of COLLECTION_NAMES.filter((name) => COLLECTIONS[name].getParentId)) {
    for (const child of await selectRecords(sql, childCollection, { parentId: record.id })) {
      entries.push(...(await listWithDescendants(sql, childCollection, child)));
    }
  }
  return entries;
}

/** How features read and write records. No method waits for the network. */
export class RecordStore {
  constructor(
    private readonly context: SyncContext,
    private readonly onEdit: (collections: CollectionName[]) => Promise<void>,
  ) {}

  async findRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<Records[Name] | null> {
    return (await readVersion(this.context.database, collection, id)).record;
  }

  listRecords<Name extends CollectionName>(
    collection: Name,
    filter: RecordFilter = {},
  ): Promise<Records[Name][]> {
    return selectRecords(this.context.database, collection, filter);
  }

  /** Lists the earliest `limit` local dates that have a record. */
  listDates(collection: CollectionName, limit: number): Promise<LocalDate[]> {
    return selectDates(this.context.database, collection, limit);
  }

  /** Creates or replaces a record, and returns its id. */
  async saveRecord<Name extends CollectionName>(
    collection: Name,
    draft: Draft<Name>,
    { attachmentUri }: SaveOptions = {},
  ): Promise<string> {
    const { context } = this;
    const { attachment } = COLLECTIONS[collection];
    const id = draft.id ?? this.createRecordId(collection, draft);
    const uploadId = context.createUuid();
    if (attachment && attachmentUri) {
      await context.attachments.storeCopy(attachmentUri, uploadId, attachment.extension);
    }

    await context.database.runTransaction(async (sql) => {
      let fields: object = draft;
      if (attachment && attachmentUri === undefined) {
        // An upload may have set the key since the form that holds `draft` was opened.
        const { record } = await readVersion(sql, collection, id);
        if (record) fields = { ...draft, [attachment.keyField]: record[attachment.keyField] };
      } else if (attachment) {
        fields = { ...draft, [attachment.keyField]: null };
        await dequeueUpload(sql, collection, id);
        const uploadKey = { kind: 'upload', collection, recordId: id } as const;
        if (attachmentUri) await enqueueMutation(sql, uploadKey, uploadId, null);
      }
      await writeLocalEdit(context, sql, { collection, id, fields });
    });
    await this.onEdit([collection]);
    return id;
  }

  /** Deletes a record with its descendants, and returns them for `restoreRecords`. */
  async deleteRecord(collection: CollectionName, id: string): Promise<DeletedRecords> {
    const deleted = await this.context.database.runTransaction(async (sql) => {
      const { record } = await readVersion(sql, collection, id);
      const entries = record ? await listWithDescendants(sql, collection, record) : [];
      for (const entry of entries) {
        const edit = { collection: entry.collection, id: entry.record.id, fields: null };
        await writeLocalEdit(this.context, sql, edit);
        entry.upload = await dequeueUpload(sql, entry.collection, entry.record.id);
      }
      return entries;
    });
    await this.onEdit(deleted.map((entry) => entry.collection));
    return deleted;
  }

  async restoreRecords(deleted: DeletedRecords): Promise<void> {
    await this.context.database.runTransaction(async (sql) => {
      for (const { collection, record, upload } of deleted) {
        await writeLocalEdit(this.context, sql, { collection, id: record.id, fields: record });
        if (upload) await enqueueMutation(sql, upload, upload.mutationId, null);
      }
    });
    await this.onEdit(deleted.map((entry) => entry.collection));
  }

  private createRecordId<Name extends CollectionName>(
    collection: Name,
    draft: Draft<Name>,
  ): string {
    const naturalKey = COLLECTIONS[collection].getNaturalKey?.(draft);
    if (naturalKey === undefined) return this.context.createUuid();
    return createUuidV5(`${collection}/${naturalKey}`, this.context.userId);
  }
}
