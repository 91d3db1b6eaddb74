/** A record's photo or PDF. Until it is uploaded, its file is named by its queue item. */

import { type CollectionName, COLLECTIONS, type Records } from './collections';
import { writeLocalEdit } from './localEdits';
import { dequeueMutation, findQueueItem, listQueueItems, type QueueItem } from './queueTable';
import { readVersion } from './recordTable';
import type { SyncContext } from './syncContext';

/** Uploads the file of `item`, and queues its record again with the file's key. */
export async function uploadAttachment(context: SyncContext, item: QueueItem): Promise<void> {
  const { attachments, database } = context;
  const { collection, recordId: id } = item;
  const { attachment } = COLLECTIONS[collection];
  const uri = attachment && (await attachments.findUri(item.mutationId, attachment.extension));
  if (!uri || !(await readVersion(database, collection, id)).record) {
    await dequeueMutation(database, item);
    return;
  }

  const key = await attachments.uploadFile(uri);
  await attachments.storeCopy(uri, key, attachment.extension);
  await database.runTransaction(async (sql) => {
    const isUnchanged = await dequeueMutation(sql, item);
    const { record } = await readVersion(sql, collection, id);
    if (isUnchanged && record) {
      const fields = { ...record, [attachment.keyField]: key };
      await writeLocalEdit(context, sql, { collection, id, fields });
    }
  });
  context.onRecordsChange([collection]);
}

/** `record` may be a draft that has a media key but no id yet. */
export async function loadAttachmentUri<Name extends CollectionName>(
  { attachments, database }: SyncContext,
  collection: Name,
  record: Partial<Records[Name]>,
): Promise<string | null> {
  const { attachment } = COLLECTIONS[collection];
  if (!attachment) return null;
  const recordId = record.id ?? '';
  const upload = await findQueueItem(database, { kind: 'upload', collection, recordId });
  if (upload) return attachments.findUri(upload.mutationId, attachment.extension);
  const storedRecord = (await readVersion(database, collection, recordId)).record;
  const key = (storedRecord ?? record)[attachment.keyField];
  return typeof key === 'string' ? attachments.loadUri(key, attachment.extension) : null;
}

/** Deletes the files that no record and no queue item refers to. No save may run meanwhile. */
export async function pruneAttachments({ attachments, database }: SyncContext): Promise<void> {
  const rows = await database.getAllAsync<{ media_key: string }>(
    'SELECT media_key FROM records WHERE media_key IS NOT NULL',
    [],
  );
  const uploadIds = (await listQueueItems(database)).map((item) => item.mutationId);
  await attachments.deleteCopiesExcept(
    new Set([...rows.map((row) => row.media_key), ...uploadIds]),
  );
}
