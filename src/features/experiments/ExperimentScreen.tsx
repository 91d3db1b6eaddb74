import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen, Skeleton, StateMessage } from '@/design-system';
import { SubscriptionGate, useSubscription } from '@/features/subscription';

import { CheckInScreen } from './day/CheckInScreen';
import { LockedDayScreen } from './day/LockedDayScreen';
import { ProgressScreen } from './day/ProgressScreen';
import { OutcomeScreen } from './result/OutcomeScreen';
import { useExperiments } from './useExperiments';

/** Shows whichever screen the experiment's state and the day call for. */
export function ExperimentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const experiments = useExperiments();
  const { status } = useSubscription();
  const [isEditing, setIsEditing] = useState(false);

  if (!experiments || status === 'loading') {
    return (
      <Screen title="Experiment">
        <Skeleton height={140} />
        <Skeleton height={280} />
      </Screen>
    );
  }
  const experiment = experiments.find((candidate) => candidate.id === id);
  if (!experiment) {
    return (
      <Screen title="Experiment">
        <StateMessage
          artwork="fallen-leaf"
          title="This experiment was deleted"
          action={{
            label: 'See your experiments',
            onPress: () => router.dismissTo('/experiments'),
          }}
        />
      </Screen>
    );
  }

  const { state, dayIndex, todayCheckIn } = experiment;
  const isActive = state === 'active';
  if (isActive && status === 'locked') return <LockedDayScreen experiment={experiment} />;

  const canEdit = todayCheckIn !== null && (isActive || state === 'completed');
  const onEdit = canEdit ? () => setIsEditing(true) : undefined;
  if (canEdit ? isEditing : isActive && dayIndex >= 1) {
    return <CheckInScreen experiment={experiment} onClose={() => setIsEditing(false)} />;
  }
  if (isActive) return <ProgressScreen experiment={experiment} onEdit={onEdit} />;
  return (
    <SubscriptionGate feature="experiments">
      <OutcomeScreen experiment={experiment} onEdit={onEdit} />
    </SubscriptionGate>
  );
}
