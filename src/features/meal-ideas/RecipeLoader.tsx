import type { ReactNode } from 'react';

import { FailureMessage, Screen } from '@/design-system';
import { SubscriptionGate } from '@/features/subscription';

import { type RecipeLibrary, useRecipeLibrary } from './useRecipeLibrary';

interface RecipeLoaderProps {
  title: string;
  skeleton: ReactNode;
  children: (library: RecipeLibrary, isOffline: boolean) => ReactNode;
}

function UnlockedRecipeLoader({ title, skeleton, children }: RecipeLoaderProps) {
  const { library, isLoading, isOffline, refetch } = useRecipeLibrary();
  if (library) return children(library, isOffline);
  return (
    <Screen title={title}>
      {isLoading ? (
        skeleton
      ) : (
        <FailureMessage
          isOffline={isOffline}
          offlineMessage="Recipes download once, and then work without a connection."
          onRetry={refetch}
        />
      )}
    </Screen>
  );
}

/** Shows the paywall, a skeleton or a failure in place of a screen that needs the recipes. */
export function RecipeLoader(props: RecipeLoaderProps) {
  return (
    <SubscriptionGate feature="mealIdeas">
      <UnlockedRecipeLoader {...props} />
    </SubscriptionGate>
  );
}
