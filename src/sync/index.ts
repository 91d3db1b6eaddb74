export { COLLECTION_NAMES, type CollectionName, type Draft, type Records } from './collections';
export * from './hooks/useCachedQuery';
export * from './hooks/useIsOnline';
export * from './hooks/useLocalQuery';
export * from './hooks/useSyncTriggers';
export * from './hooks/useUserData';
export type { QueueItem } from './queueTable';
export type { DeletedRecords, RecordStore, SaveOptions } from './RecordStore';
export { eraseUserData, openUserData, type UserData, type UserSession } from './userData';
