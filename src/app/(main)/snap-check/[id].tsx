export { CheckScreen as default } from '@/features/snap-check';
