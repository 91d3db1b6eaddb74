export { PlayerScreen as default } from '@/features/meditations';
