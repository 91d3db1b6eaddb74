import { useLocales } from 'expo-localization';
import { useState } from 'react';

import { Callout, Intro, Screen, Section, SelectCard } from '@/design-system';
import { LOG_COLLECTIONS, readLogEntries } from '@/features/journal';
import { useServices } from '@/services';
import { useLocalQuery, useUserData } from '@/sync';
import { useToday } from '@/time/useClock';

import { buildAccountJson } from './accountJson';
import { FileButtons } from './FileButtons';
import { buildJournalCsv } from './journalCsv';

function useIsJournalEmpty(): boolean | undefined {
  return useLocalQuery({
    key: ['is-journal-empty'],
    collections: LOG_COLLECTIONS,
    read: async (records) => {
      const dates = await Promise.all(LOG_COLLECTIONS.map((name) => records.listDates(name, 1)));
      return dates.flat().length === 0;
    },
  }).data;
}

export function ExportScreen() {
  const { files } = useServices();
  const userData = useUserData();
  const today = useToday();
  const [{ decimalSeparator }] = useLocales();
  const [format, setFormat] = useState<'csv' | 'json'>('csv');
  const isEmpty = useIsJournalEmpty() && format === 'csv';

  async function buildContent(): Promise<string> {
    if (format === 'json') return buildAccountJson(userData, new Date());
    return buildJournalCsv(await readLogEntries(userData.records, {}), decimalSeparator);
  }

  return (
    <Screen
      title="Export"
      footer={
        <FileButtons
          baseName={`lovage-${format === 'csv' ? 'journal' : 'data'}-${today}`}
          extension={format}
          isDisabled={isEmpty}
          writeFile={async (path) => files.writeTextFile(path, await buildContent())}
        />
      }
    >
      <Intro
        title="Take a copy"
        description="The file is made on this phone, so it works offline. It's always free."
      />
      <Section
        title="What to export"
        hint={isEmpty ? 'Your journal is empty. Log a meal, a flare or stress first.' : undefined}
      >
        <SelectCard
          artwork="bar-chart"
          title="Journal, as CSV"
          subtitle="Every meal, flare and stress entry, for a spreadsheet."
          isSelected={format === 'csv'}
          onPress={() => setFormat('csv')}
        />
        <SelectCard
          artwork="package"
          title="Everything, as JSON"
          subtitle="Your journal, triggers, experiments, chats and settings, without photos or PDFs."
          isSelected={format === 'json'}
          onPress={() => setFormat('json')}
        />
      </Section>
      <Callout icon="lock-outline">
        The file holds health details and has no password. Anyone you send it to can read it.
      </Callout>
    </Screen>
  );
}
