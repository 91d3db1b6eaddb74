export { MeditationsScreen as default } from '@/features/meditations';
