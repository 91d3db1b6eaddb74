export { TriggerScreen as default } from '@/features/playbook';
