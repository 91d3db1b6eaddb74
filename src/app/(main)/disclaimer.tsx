export { DisclaimerScreen as default } from '@/features/about';
