import { Button, Column, Text } from '@/design-system';
import { buildHowItWorksAction } from '@/features/about';

export function EstimateNote() {
  return (
    <Column>
      <Text variant="caption" color="secondary">
        Levels are model-compiled estimates from general published guidance, not laboratory results.
      </Text>
      <Button variant="link" {...buildHowItWorksAction('levels')} />
    </Column>
  );
}
