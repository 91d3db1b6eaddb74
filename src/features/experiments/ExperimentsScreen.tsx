import { router } from 'expo-router';

import {
  Badge,
  Button,
  ListGroup,
  ListRow,
  ListSkeleton,
  Screen,
  Section,
  StateMessage,
} from '@/design-system';
import { useCatalog } from '@/features/foods';
import { SubscriptionGate } from '@/features/subscription';
import { describeTrigger } from '@/features/triggers';
import { formatDate } from '@/time/format';

import { ConflictNotice } from './ConflictNotice';
import { ActiveExperimentCard } from './ExperimentCard';
import type { ExperimentDetails } from './experimentDetails';
import { describeOutcome, formatChange, PHASE_LABELS } from './labels';
import { type Phase, PHASE_RANGES } from './schedule';
import { useExperiments } from './useExperiments';

const PHASE_ROWS: Record<Phase, { artwork: string; subtitle: string }> = {
  eliminate: { artwork: 'seedling', subtitle: 'See how you feel without it' },
  reintroduce: { artwork: 'bowl-with-spoon', subtitle: 'One normal portion a day' },
  observe: { artwork: 'magnifying-glass-tilted-left', subtitle: 'Leave it out again' },
};

function MethodSection() {
  return (
    <Section title="How an experiment goes">
      <ListGroup>
        {PHASE_RANGES.map(({ phase, firstDay, lastDay }) => (
          <ListRow
            key={phase}
            title={PHASE_LABELS[phase]}
            value={`Days ${firstDay}–${lastDay}`}
            {...PHASE_ROWS[phase]}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function PastExperimentRow({ experiment }: { experiment: ExperimentDetails }) {
  const { id, trigger, startDate, verdict, means } = experiment;
  const { label, artwork } = describeTrigger(useCatalog().index, trigger.name);
  const date = formatDate(startDate, 'shortWithYear');
  return (
    <ListRow
      artwork={artwork}
      title={label}
      subtitle={verdict && means ? `${date} · ${formatChange(means.change)}` : date}
      trailing={<Badge {...describeOutcome(experiment)} />}
      onPress={() => router.push(`/experiments/${id}`)}
    />
  );
}

export function ExperimentsScreen() {
  const experiments = useExperiments();
  if (!experiments) {
    return (
      <Screen title="Experiments">
        <ListSkeleton />
      </Screen>
    );
  }
  const active = experiments.filter(({ state }) => state === 'active');
  const past = experiments.filter(({ state }) => state !== 'active');
  const screen = (
    <Screen
      title="Experiments"
      footer={<Button label="Start new" onPress={() => router.push('/experiments/new')} />}
    >
      {experiments.length === 0 && (
        <StateMessage
          artwork="test-tube"
          title="Test one food in 7 days"
          message="A short check-in each day shows whether it makes a difference to you."
        />
      )}
      <ConflictNotice />
      {active.length > 0 && (
        <Section title="Active">
          {active.map((experiment) => (
            <ActiveExperimentCard key={experiment.id} experiment={experiment} />
          ))}
        </Section>
      )}
      {past.length > 0 ? (
        <Section title="Past">
          <ListGroup>
            {past.map((experiment) => (
              <PastExperimentRow key={experiment.id} experiment={experiment} />
            ))}
          </ListGroup>
        </Section>
      ) : (
        <MethodSection />
      )}
    </Screen>
  );
  // An active experiment stays reachable without a subscription, so that it can be ended.
  if (active.length > 0) return screen;
  return <SubscriptionGate feature="experiments">{screen}</SubscriptionGate>;
}
