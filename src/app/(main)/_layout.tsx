export { SignedInLayout as default, CrashScreen as ErrorBoundary } from '@/features/shell';
