import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Button, playSaveHaptic, showToast } from '@/design-system';
import { STATUS_LABELS } from '@/features/triggers';
import { useUserData } from '@/sync';

import type { ExperimentDetails } from '../experimentDetails';
import { STATUS_BY_VERDICT } from '../outcome';

export function OutcomeActions({ experiment }: { experiment: ExperimentDetails }) {
  const { record, trigger, verdict } = experiment;
  const { records } = useUserData();
  const addToPlaybook = useMutation({
    mutationFn: async () => {
      if (!verdict) return;
      const status = STATUS_BY_VERDICT[verdict];
      await records.saveRecord('triggers', { ...trigger, status });
      const addedToPlaybookAt = new Date().toISOString();
      await records.saveRecord('experiments', { ...record, addedToPlaybookAt });
      playSaveHaptic();
      showToast(`Added to your playbook as ${STATUS_LABELS[status].toLowerCase()}`);
    },
  });
  const playbookAction = record.addedToPlaybookAt
    ? { label: 'View in playbook', onPress: () => router.push(`/playbook/${record.triggerId}`) }
    : { label: 'Add to playbook', onPress: addToPlaybook.mutate };
  return (
    <>
      {verdict && <Button {...playbookAction} isLoading={addToPlaybook.isPending} />}
      <Button
        variant={verdict ? 'text' : 'filled'}
        label="Test it again"
        onPress={() => router.push(`/experiments/new?triggerId=${record.triggerId}`)}
      />
    </>
  );
}
