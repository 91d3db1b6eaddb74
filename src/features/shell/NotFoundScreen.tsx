import { navigateBack, Screen, StateMessage } from '@/design-system';

export function NotFoundScreen() {
  return (
    <Screen>
      <StateMessage
        artwork="compass"
        title="There's nothing at this link"
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}
