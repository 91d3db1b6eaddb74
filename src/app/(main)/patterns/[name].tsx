export { FindingScreen as default } from '@/features/patterns';
