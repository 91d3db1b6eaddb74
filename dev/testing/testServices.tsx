import type { Services } from '@/services';
import { jest } from '@jest/globals';
import { Text, TextInput } from 'react-native';

import { API_URL } from './FakeApi';
import { createMemorySqlite } from './memorySqlite';
import { createFakeFiles } from '../fakes/fakeFiles';
import { createFakeServices } from '../fakes/fakeServices';
import type { FakeSettingsStore } from '../fakes/fakeSettings';

export function createTestServices(settings: FakeSettingsStore) {
  const secureItems = new Map<string, string>();
  return {
    ...createFakeServices(settings),
    apiUrl: API_URL,
    DateTimeInput: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    files: createFakeFiles(new Map()),
    HtmlView: ({ label, html }) => <Text aria-label={label}>{html}</Text>,
    liveUpdates: { watchRevisions: () => () => undefined },
    PdfView: ({ label, uri }) => <Text aria-label={label}>{uri}</Text>,
    secureStore: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      deleteItem: async (key) => void secureItems.delete(key),
    },
    sharing: {
      shareFile: jest.fn(async () => undefined),
      saveFile: jest.fn(async () => 'saved' as const),
    },
    sqlite: createMemorySqlite(),
  } satisfies Services;
}
