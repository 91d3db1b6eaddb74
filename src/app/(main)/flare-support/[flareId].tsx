export { FlareSupportScreen as default } from '@/features/flare-support';
