import { View } from 'react-native';

import { radius, Row, spacing, useTheme } from '@/design-system';

import type { ExperimentDetails } from './experimentDetails';
import { listMissedDays } from './outcome';
import { DAY_INDEXES, getPhase } from './schedule';

interface DayProgressProps {
  experiment: ExperimentDetails;
  /** The colour of the days to come. */
  trackColor: 'track' | 'card';
}

/** One segment for each day, grouped by phase. The text beside it names the day. */
export function DayProgress({ experiment: { checkIns, dayIndex }, trackColor }: DayProgressProps) {
  const { colors, tones } = useTheme();
  const missedDays = listMissedDays(checkIns, dayIndex);
  return (
    <Row aria-hidden gap="xs">
      {DAY_INDEXES.map((day) => {
        const segment = {
          flex: 1,
          height: 5,
          marginRight: getPhase(day) === getPhase(day + 1) ? 0 : spacing.xs,
          borderRadius: radius.pill,
          backgroundColor: day <= dayIndex ? tones.experiment.graphic : colors[trackColor],
          opacity: missedDays.includes(day) ? 0.3 : 1,
        };
        return <View key={day} style={segment} />;
      })}
    </Row>
  );
}
