import { router, useLocalSearchParams } from 'expo-router';

import {
  Artwork,
  Button,
  Column,
  confirmAction,
  ListSkeleton,
  Row,
  Screen,
  showToast,
  StateMessage,
  Text,
} from '@/design-system';
import { FODMAP_GROUPS, useCatalog } from '@/features/foods';
import { describeTrigger } from '@/features/triggers';

import { CatalogSection } from './CatalogSection';
import type { PlaybookEntry } from './evidence';
import { EvidenceSection } from './EvidenceSection';
import { NoteSection } from './NoteSection';
import { buildRemovalMessage } from './removalMessage';
import { StatusField } from './StatusField';
import { usePlaybook } from './usePlaybook';
import { useRemoveTrigger, useSaveTrigger } from './useTriggerMutations';

function ExperimentButton({ entry }: { entry: PlaybookEntry }) {
  const activeExperiment = entry.experiments.find(({ state }) => state === 'active');
  if (activeExperiment) {
    const path = `/experiments/${activeExperiment.id}`;
    return <Button label="Open experiment" onPress={() => router.push(path)} />;
  }
  const params = { triggerId: entry.trigger.id };
  return (
    <Button
      label={entry.experiments.length === 0 ? 'Test it' : 'Test it again'}
      onPress={() => router.push({ pathname: '/experiments/new', params })}
    />
  );
}

function TriggerDetails({ entry, onRemove }: { entry: PlaybookEntry; onRemove: () => void }) {
  const { trigger, experiments } = entry;
  const { label, inlineLabel, artwork, examples } = describeTrigger(
    useCatalog().index,
    trigger.name,
  );
  const group = trigger.fodmapGroup && FODMAP_GROUPS[trigger.fodmapGroup];
  const saveTrigger = useSaveTrigger(({ status }) => showToast(`Marked as ${status}`));

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: `Remove ${inlineLabel}?`,
      message: buildRemovalMessage(experiments),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <Screen title="Playbook" footer={<ExperimentButton entry={entry} />}>
      <Row gap="lg">
        <Artwork name={artwork} size="hero" />
        <Column isFlexible>
          <Text role="heading" variant="heading">
            {label}
          </Text>
          {group && <Text color="secondary">{examples ?? `FODMAP group: ${group.label}`}</Text>}
        </Column>
      </Row>
      <StatusField
        value={trigger.status}
        onChange={(status) => saveTrigger({ ...trigger, status })}
      />
      <EvidenceSection entry={entry} />
      <NoteSection trigger={trigger} />
      <CatalogSection triggerName={trigger.name} />
      <Button isDestructive variant="text" label="Remove from playbook" onPress={confirmRemoval} />
    </Screen>
  );
}

export function TriggerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entries = usePlaybook();
  const removal = useRemoveTrigger(id);
  const entry = entries?.find(({ trigger }) => trigger.id === id);
  if (entry) return <TriggerDetails entry={entry} onRemove={removal.mutate} />;

  const isLeaving = removal.isPending || removal.isSuccess;
  return (
    <Screen title="Playbook">
      {!entries && <ListSkeleton />}
      {entries && !isLeaving && (
        <StateMessage
          artwork="green-book"
          title="This is no longer in your playbook"
          action={{ label: 'Open playbook', onPress: () => router.dismissTo('/playbook') }}
        />
      )}
    </Screen>
  );
}
