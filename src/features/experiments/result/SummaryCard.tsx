import { useQuery } from '@tanstack/react-query';

import { NetworkError, summarizeExperiment } from '@/api';
import {
  Button,
  Callout,
  Card,
  Column,
  OfflineCallout,
  Skeleton,
  spacing,
  Text,
} from '@/design-system';
import { buildHowItWorksAction } from '@/features/about';
import { useUserData } from '@/sync';

import type { ExperimentDetails } from '../experimentDetails';

/** Asks for a new summary, since meals and stress may have been logged after the stored one. */
function useSummaryQuery({ id, state, verdict, checkIns }: ExperimentDetails) {
  const { sync } = useUserData();
  return useQuery({
    queryKey: ['experiment-summary', id, state, checkIns],
    queryFn: async () => {
      await sync.syncNow();
      const { data } = await summarizeExperiment({ body: { experimentId: id } });
      sync.requestSync();
      // With an unsent check-in or another clock, the text would contradict the phone's verdict.
      return data.state === state && data.verdict === verdict ? data.summary : null;
    },
  });
}

function SummaryText({ experiment }: { experiment: ExperimentDetails }) {
  const query = useSummaryQuery(experiment);
  const summary = query.data ?? experiment.summary;
  if (summary) {
    return summary.split('\n\n').map((paragraph) => <Text key={paragraph}>{paragraph}</Text>);
  }
  if (query.isFetching) {
    return (
      <Column accessible aria-busy aria-label="Loading" gap="md">
        <Skeleton height={spacing.md} />
        <Skeleton height={spacing.md} />
        <Skeleton height={spacing.md} width="60%" />
      </Column>
    );
  }
  const retryAction = { label: 'Try again', onPress: () => void query.refetch() };
  return query.error instanceof NetworkError ? (
    <OfflineCallout action={retryAction}>
      The written summary needs a connection. It won&apos;t change your result.
    </OfflineCallout>
  ) : (
    <Callout title="The summary didn't load" action={retryAction}>
      It won&apos;t change your result.
    </Callout>
  );
}

export function SummaryCard({ experiment }: { experiment: ExperimentDetails }) {
  return (
    <Card style={{ paddingBottom: spacing.sm }}>
      <Text role="heading" variant="label">
        What happened
      </Text>
      {experiment.state === 'abandoned' ? (
        <Text>
          You ended this experiment, so it has no result and your playbook stays as it was.
        </Text>
      ) : (
        <SummaryText experiment={experiment} />
      )}
      <Button variant="link" {...buildHowItWorksAction('verdict')} />
    </Card>
  );
}
