export { useProfile } from './useProfile';
export { useUpdateProfile } from './useUpdateProfile';
