import { Column, Row } from '@/design-system';
import { FrequentMeals, LOG_KINDS, type LogRequest } from '@/features/journal';
import { combineDateAndTime, getTimeOfDay } from '@/time/localDate';

import type { DateProps } from './dateProps';
import { Tile } from './Tile';

export interface LogTilesProps extends DateProps {
  onLog: (request: LogRequest) => void;
}

export function LogTiles({ date, today, onLog }: LogTilesProps) {
  /** A form starts at "Now" today, and at the current time of day on a past day. */
  function getStartTime() {
    return date === today
      ? undefined
      : combineDateAndTime(date, getTimeOfDay(new Date())).toISOString();
  }

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Tile
          {...LOG_KINDS.meals}
          onPress={() => onLog({ collection: 'meals', record: { eatenAt: getStartTime() } })}
        />
        <Tile
          {...LOG_KINDS.flares}
          onPress={() => onLog({ collection: 'flares', record: { startedAt: getStartTime() } })}
        />
        <Tile
          {...LOG_KINDS['stress-entries']}
          onPress={() => onLog({ collection: 'stress-entries', record: { at: getStartTime() } })}
        />
      </Row>
      <FrequentMeals
        isOneTapEnabled={date === today}
        onOpenForm={(meal) =>
          onLog({ collection: 'meals', record: { ...meal, eatenAt: getStartTime() } })
        }
      />
    </Column>
  );
}
