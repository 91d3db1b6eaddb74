import { View } from 'react-native';

import { createStyles, radius, Row, spacing } from '@/design-system';

const BAR_WIDTH = spacing.xs;
const MAX_BAR_HEIGHT = spacing.xxl;

/** Draws a bar for each of `levels`, which are from 0 to 1. */
export function LevelMeter({ levels }: { levels: number[] }) {
  const styles = useStyles();
  return (
    <Row aria-hidden isFlexible justify="space-between" style={styles.meter}>
      {levels.map((level, index) => (
        <View key={index} style={[styles.bar, { height: level * MAX_BAR_HEIGHT }]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  meter: { height: MAX_BAR_HEIGHT },
  bar: {
    width: BAR_WIDTH,
    minHeight: BAR_WIDTH,
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
}));
