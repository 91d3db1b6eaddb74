export { PastChecksScreen as default } from '@/features/snap-check';
