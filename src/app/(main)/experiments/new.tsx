export { StartExperimentScreen as default } from '@/features/experiments';
