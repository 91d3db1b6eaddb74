import { registerApp } from '@/registerApp';
import { createNativeServices } from '@/services/nativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https:// at build time, got ${apiUrl}`);
}

registerApp(createNativeServices(apiUrl.replace(/\/$/, '')));
