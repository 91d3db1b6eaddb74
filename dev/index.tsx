/** The dev entry. It alone decides which services are stand-ins. */

import { registerApp } from '@/registerApp';
import type { Services } from '@/services';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const apiPort = process.env.EXPO_PUBLIC_API_PORT;

/* eslint-disable @typescript-eslint/no-require-imports -- Native modules throw when a browser imports them. */
function createDevServices(): Services {
  if (Platform.OS === 'web') {
    const browser: typeof import('./browserServices') = require('./browserServices');
    return browser.createBrowserServices(`http://localhost:${apiPort}`);
  }
  // The API runs on the computer that serves this bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0];
  const phone: typeof import('./phoneServices') = require('./phoneServices');
  return phone.createPhoneServices(`http://${host}:${apiPort}`);
}

registerApp(createDevServices());
