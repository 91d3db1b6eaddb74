import { useState } from 'react';

import type { Trigger } from '@/api';
import {
  Column,
  Icon,
  IconButton,
  ListSkeleton,
  Row,
  Screen,
  Section,
  sizes,
  spacing,
  StateMessage,
  Text,
  Touchable,
} from '@/design-system';
import { PatternSummary, RefreshPatternsButton, usePatternAnalysis } from '@/features/patterns';
import { STATUS_LABELS } from '@/features/triggers';

import { AddTriggerSheet } from './AddTriggerSheet';
import type { PlaybookEntry } from './evidence';
import { TriggerList } from './TriggerList';
import { usePlaybook } from './usePlaybook';

function filterByStatus(entries: PlaybookEntry[], status: Trigger['status']): PlaybookEntry[] {
  return entries.filter(({ trigger }) => trigger.status === status);
}

/** Untested triggers start collapsed, unless they are the only ones or one is under test. */
function shouldExpandUntested(entries: PlaybookEntry[]): boolean {
  const untestedEntries = filterByStatus(entries, 'untested');
  return (
    untestedEntries.length === entries.length ||
    untestedEntries.some(({ experiments }) => experiments.some(({ state }) => state === 'active'))
  );
}

function StatusSection({
  entries,
  status,
}: {
  entries: PlaybookEntry[];
  status: Trigger['status'];
}) {
  const matchingEntries = filterByStatus(entries, status);
  if (matchingEntries.length === 0) return null;
  return (
    <Section title={STATUS_LABELS[status]}>
      <TriggerList entries={matchingEntries} />
    </Section>
  );
}

interface UntestedSectionProps {
  entries: PlaybookEntry[];
  isExpanded: boolean;
  onToggle: (isExpanded: boolean) => void;
}

function UntestedSection({ entries, isExpanded, onToggle }: UntestedSectionProps) {
  const untestedEntries = filterByStatus(entries, 'untested');
  if (untestedEntries.length === 0) return null;
  return (
    <Column style={{ marginTop: -spacing.md }}>
      <Touchable aria-expanded={isExpanded} onPress={() => onToggle(!isExpanded)}>
        <Row style={{ minHeight: sizes.touchTarget, paddingRight: spacing.lg }}>
          <Text variant="captionStrong" color="secondary" isFlexible>
            {STATUS_LABELS.untested} · {untestedEntries.length}
          </Text>
          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} size="medium" />
        </Row>
      </Touchable>
      {isExpanded && <TriggerList entries={untestedEntries} />}
    </Column>
  );
}

export function PlaybookScreen() {
  const entries = usePlaybook();
  const analysis = usePatternAnalysis();
  const [isAdding, setIsAdding] = useState(false);
  const [isUntestedExpanded, setIsUntestedExpanded] = useState<boolean>();

  if (!entries || analysis === undefined) {
    return (
      <Screen title="Playbook">
        <ListSkeleton rowCount={1} />
        <ListSkeleton />
      </Screen>
    );
  }

  const triggers = entries.map((entry) => entry.trigger);
  const addAction = { label: 'Add a trigger', onPress: () => setIsAdding(true) };
  function revealSection(status: Trigger['status']) {
    if (status === 'untested') setIsUntestedExpanded(true);
  }

  return (
    <Screen
      title="Playbook"
      headerAction={<IconButton icon="add" {...addAction} />}
      footer={<RefreshPatternsButton />}
    >
      <PatternSummary analysis={analysis} triggers={triggers} />
      {entries.length === 0 && (
        <StateMessage
          artwork="green-book"
          title="Your playbook is empty"
          message="Start with a food you suspect, or one you know is fine."
          action={{ ...addAction, label: 'Add a food' }}
        />
      )}
      <StatusSection entries={entries} status="confirmed" />
      <StatusSection entries={entries} status="suspected" />
      <StatusSection entries={entries} status="tolerated" />
      <UntestedSection
        entries={entries}
        isExpanded={isUntestedExpanded ?? shouldExpandUntested(entries)}
        onToggle={setIsUntestedExpanded}
      />
      {isAdding && (
        <AddTriggerSheet
          triggers={triggers}
          onAdded={revealSection}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
