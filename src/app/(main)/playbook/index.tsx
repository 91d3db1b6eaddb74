export { PlaybookScreen as default } from '@/features/playbook';
