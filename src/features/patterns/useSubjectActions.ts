import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { PatternSubject, Trigger } from '@/api';
import { type Action, playSaveHaptic, showToast } from '@/design-system';
import { useActiveExperiment } from '@/features/experiments';
import { useCatalog } from '@/features/foods';
import { describeTrigger, isAvoided } from '@/features/triggers';
import { type Draft, useRecords, useUserData } from '@/sync';

import { findSubjectTrigger } from './findings';

interface SubjectActions {
  /** The subject's entry in the playbook, if it has one. */
  trigger: Trigger | undefined;
  /** Starts an experiment on the subject, or opens the one in progress. */
  testAction: Action;
  /** Null if the subject is already suspected or confirmed. */
  suspectAction: Action | null;
}

function buildUntestedDraft({ name, fodmapGroup }: PatternSubject): Draft<'triggers'> {
  return { name, fodmapGroup, status: 'untested', evidence: '', patternEvidence: null };
}

export function useSubjectActions(subject: PatternSubject): SubjectActions {
  const { records } = useUserData();
  const { index } = useCatalog();
  const triggers = useRecords('triggers');
  const experiment = useActiveExperiment();
  const trigger = triggers && findSubjectTrigger(index, triggers, subject);
  const { label, inlineLabel } = describeTrigger(index, subject.name);

  // A press can precede the first read of `triggers`, and must not overwrite a stored trigger.
  async function readTrigger() {
    return findSubjectTrigger(index, await records.listRecords('triggers'), subject);
  }

  const { mutate: markSuspected } = useMutation({
    mutationFn: async () => {
      const draft = (await readTrigger()) ?? buildUntestedDraft(subject);
      await records.saveRecord('triggers', { ...draft, status: 'suspected' });
      playSaveHaptic();
      showToast(`${label} marked as suspected`);
    },
  });

  const { mutate: openNewExperiment } = useMutation({
    mutationFn: async () => {
      const triggerId =
        (await readTrigger())?.id ??
        (await records.saveRecord('triggers', buildUntestedDraft(subject)));
      router.push({ pathname: '/experiments/new', params: { triggerId } });
    },
  });

  const canSuspect = !!triggers && !(trigger && isAvoided(trigger));
  return {
    trigger,
    testAction:
      experiment && experiment.trigger.id === trigger?.id
        ? { label: 'Open experiment', onPress: () => router.push(`/experiments/${experiment.id}`) }
        : { label: `Test ${inlineLabel}`, onPress: openNewExperiment },
    suspectAction: canSuspect ? { label: 'Mark as suspected', onPress: markSuspected } : null,
  };
}
