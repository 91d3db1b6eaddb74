import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, Ring } from '@/design-system';
import { getSeverityTone } from '@/features/symptoms';

import type { DaySummary } from './statistics';

interface DayMarkerProps {
  day: Pick<DaySummary, 'isLogged' | 'maxSeverity'>;
  diameter?: number;
  children?: ReactNode;
}

/** A ring for a day's worst flare, a disc for no flares, and a dashed outline for no entries. */
export function DayMarker({ day, diameter = 36, children }: DayMarkerProps) {
  const styles = useStyles();
  if (day.maxSeverity !== null) {
    return (
      <Ring
        diameter={diameter}
        strokeWidth={3.5}
        fraction={day.maxSeverity / 10}
        tone={getSeverityTone(day.maxSeverity)}
      >
        {children}
      </Ring>
    );
  }
  const size = { width: diameter, height: diameter };
  return (
    <View style={[styles.circle, size, day.isLogged ? styles.flareFree : styles.unlogged]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  flareFree: { backgroundColor: tones.low.fill },
  unlogged: { borderWidth: 1, borderStyle: 'dashed', borderColor: tones.unknown.graphic },
}));
