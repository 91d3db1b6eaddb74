import type { Draft } from '@/sync';

import { FlareSheet } from './flare/FlareSheet';
import { MealSheet } from './meal/MealSheet';
import { StressSheet } from './stress/StressSheet';

/** `record` fills in the form. With an id it is edited, and without one a new entry is saved. */
export type LogRequest =
  | { collection: 'meals'; record: Partial<Draft<'meals'>> }
  | { collection: 'flares'; record: Partial<Draft<'flares'>> }
  | { collection: 'stress-entries'; record: Partial<Draft<'stress-entries'>> };

/** Shows the form for `request`, or nothing while it is null. */
export function LogSheet({
  request,
  onClose,
}: {
  request: LogRequest | null;
  onClose: () => void;
}) {
  switch (request?.collection) {
    case 'meals':
      return <MealSheet meal={request.record} onClose={onClose} />;
    case 'flares':
      return <FlareSheet flare={request.record} onClose={onClose} />;
    case 'stress-entries':
      return <StressSheet entry={request.record} onClose={onClose} />;
    default:
      return null;
  }
}
