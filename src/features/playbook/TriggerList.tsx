import { router } from 'expo-router';

import { ListGroup, ListRow } from '@/design-system';
import { useCatalog } from '@/features/foods';
import { describeTrigger } from '@/features/triggers';
import { useToday } from '@/time/useClock';

import { hasEvidence, type PlaybookEntry, summarizeEvidence } from './evidence';

export function TriggerList({ entries }: { entries: PlaybookEntry[] }) {
  const { index } = useCatalog();
  const today = useToday();

  function buildSubtitle(entry: PlaybookEntry, examples: string | undefined): string {
    if (!examples) return summarizeEvidence(entry, today);
    return hasEvidence(entry) ? `${examples}\n${summarizeEvidence(entry, today)}` : examples;
  }

  return (
    <ListGroup>
      {entries.map((entry) => {
        const { id, name } = entry.trigger;
        const { label, artwork, examples } = describeTrigger(index, name);
        return (
          <ListRow
            key={id}
            artwork={artwork}
            title={label}
            subtitle={buildSubtitle(entry, examples)}
            onPress={() => router.push(`/playbook/${id}`)}
          />
        );
      })}
    </ListGroup>
  );
}
