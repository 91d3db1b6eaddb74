import { router } from 'expo-router';

import { Button, Column, Text } from '@/design-system';

export function EstimateNote() {
  return (
    <Column>
      <Text variant="caption" color="secondary">
        Levels are model-compiled estimates from general published guidance, not laboratory results.
      </Text>
      <Button
        variant="link"
        label="How this works"
        onPress={() => router.push('/how-it-works?topic=levels')}
      />
    </Column>
  );
}
