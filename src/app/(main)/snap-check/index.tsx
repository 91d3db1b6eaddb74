export { SnapCheckScreen as default } from '@/features/snap-check';
