import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { confirmDiscard } from './components/Dialog';

/** Asks before leaving the current screen while `isDirty`. */
export function useLeaveConfirmation(isDirty: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
