import { useMutation } from '@tanstack/react-query';

import {
  Artwork,
  Button,
  Callout,
  Column,
  confirmAction,
  IconButton,
  navigateBack,
  Screen,
  Text,
} from '@/design-system';
import { useCatalog } from '@/features/foods';
import { RedFlagNotice } from '@/features/safety';
import { describeTrigger } from '@/features/triggers';
import { useUserData } from '@/sync';
import { formatDate, formatDateRange } from '@/time/format';

import { getHeadline } from './headline';
import { OutcomeActions } from './OutcomeActions';
import { ResultCard } from './ResultCard';
import { SummaryCard } from './SummaryCard';
import { CheckInList } from '../CheckInList';
import type { ExperimentDetails } from '../experimentDetails';
import { MAX_NON_ADHERENT_DAY_COUNT } from '../outcome';
import { DAY_COUNT } from '../schedule';

function DeleteButton({ experimentId }: { experimentId: string }) {
  const { records } = useUserData();
  const deletion = useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: 'Delete this experiment?',
        message: 'Its check-ins are deleted too. The food keeps its status in your playbook.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      navigateBack();
      await records.deleteRecord('experiments', experimentId);
    },
  });
  return <IconButton icon="delete-outline" label="Delete experiment" onPress={deletion.mutate} />;
}

interface OutcomeScreenProps {
  experiment: ExperimentDetails;
  /** Opens the check-in of day 7. Undefined once that day has ended. */
  onEdit: (() => void) | undefined;
}

export function OutcomeScreen({ experiment, onEdit }: OutcomeScreenProps) {
  const { id, trigger, verdict, startDate, endDate, checkIns, nonAdherentDayCount } = experiment;
  const { inlineLabel, artwork } = describeTrigger(useCatalog().index, trigger.name);
  const dates = verdict
    ? formatDateRange(startDate, endDate)
    : `From ${formatDate(startDate, 'short')}`;
  return (
    <Screen
      title="Outcome"
      headerAction={<DeleteButton experimentId={id} />}
      footer={<OutcomeActions experiment={experiment} />}
    >
      <RedFlagNotice text={experiment.todayCheckIn?.note ?? ''} />
      <Column gap="xs">
        <Column align="center">
          <Artwork name={artwork} size="hero" />
        </Column>
        <Text role="heading" variant="heading" align="center">
          {getHeadline(experiment, inlineLabel)}
        </Text>
        <Text variant="caption" color="secondary" align="center">
          {dates} · {checkIns.length} of {DAY_COUNT} check-ins
        </Text>
      </Column>
      <ResultCard experiment={experiment} />
      {verdict && nonAdherentDayCount > MAX_NON_ADHERENT_DAY_COUNT && (
        <Callout tone="moderate">
          With {nonAdherentDayCount} days off the plan, the result is unclear whatever the change.
        </Callout>
      )}
      <SummaryCard experiment={experiment} />
      {onEdit && <Button variant="outlined" label="Change today's check-in" onPress={onEdit} />}
      <CheckInList title="Day by day" checkIns={checkIns} />
    </Screen>
  );
}
