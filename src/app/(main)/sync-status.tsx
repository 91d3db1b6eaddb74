export { SyncStatusScreen as default } from '@/features/settings';
