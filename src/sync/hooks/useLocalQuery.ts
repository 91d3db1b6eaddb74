import {
  keepPreviousData,
  type Query,
  type QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { CollectionName, Records } from '../collections';
import type { RecordStore } from '../RecordStore';
import type { RecordFilter } from '../recordTable';
import { useUserData } from './useUserData';

interface LocalQueryOptions<Data> {
  key: readonly unknown[];
  /** `read` runs again whenever one of these changes, on this phone or through sync. */
  collections: readonly CollectionName[];
  read: (records: RecordStore) => Promise<Data>;
  isEnabled?: boolean;
  /** Shows the previous key's data until the new key's has been read. */
  shouldKeepPrevious?: boolean;
}

/** Reads the local database. A failure goes to the error boundary, which offers a retry. */
export function useLocalQuery<Data>(options: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { records } = useUserData();
  return useQuery({
    queryKey: options.key,
    queryFn: () => options.read(records),
    meta: { collections: options.collections },
    enabled: options.isEnabled,
    placeholderData: options.shouldKeepPrevious ? keepPreviousData : undefined,
    staleTime: Infinity,
    throwOnError: true,
  });
}

/** Returns undefined while loading. */
export function useRecords<Name extends CollectionName>(
  collection: Name,
  filter: RecordFilter = {},
): Records[Name][] | undefined {
  return useLocalQuery({
    key: ['records', collection, filter],
    collections: [collection],
    read: (records) => records.listRecords(collection, filter),
  }).data;
}

/** Returns undefined while loading, and null if there is no such record. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
): Records[Name] | null | undefined {
  return useLocalQuery({
    key: ['record', collection, id],
    collections: [collection],
    read: (records) => records.findRecord(collection, id),
  }).data;
}

/** Loads the local URI of a record's photo or PDF, which is null if it has none. */
export function useAttachmentUri<Name extends CollectionName>(
  collection: Name,
  record: Partial<Records[Name]>,
): UseQueryResult<string | null> {
  const userData = useUserData();
  return useQuery({
    queryKey: ['attachment', collection, record],
    queryFn: () => userData.loadAttachmentUri(collection, record),
    meta: { collections: [collection] },
  });
}

export async function invalidateLocalQueries(
  queryClient: QueryClient,
  changedCollections: CollectionName[],
): Promise<void> {
  const predicate = ({ meta }: Query) =>
    Array.isArray(meta?.collections) &&
    meta.collections.some((collection) => changedCollections.includes(collection));
  // A screen that mounts later must not start from outdated records: a form would keep them.
  queryClient.removeQueries({
    predicate: (query) => predicate(query) && query.getObserversCount() === 0,
  });
  // Invalidation alone would keep the result of a first read that began before the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
