import { COLLECTION_NAMES, type UserData } from '@/sync';

const FORMAT_VERSION = 1;

/** Returns every record on this phone, sent or not, in the shapes that the API uses. */
export async function buildAccountJson({ session, records }: UserData, now: Date): Promise<string> {
  const collections = await Promise.all(
    COLLECTION_NAMES.map(async (name) => [name, await records.listRecords(name)]),
  );
  const document = {
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    account: { id: session.user.id, email: session.user.email },
    records: Object.fromEntries(collections),
  };
  return JSON.stringify(document, null, 2);
}
