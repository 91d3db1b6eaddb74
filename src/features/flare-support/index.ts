export { FlareSupportScreen } from './FlareSupportScreen';
