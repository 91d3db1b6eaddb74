export { HowItWorksScreen as default } from '@/features/about';
