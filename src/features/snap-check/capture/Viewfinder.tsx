import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, darkTheme, radius, spacing, Text } from '@/design-system';

import { CHECK_KINDS, type CheckKind } from '../checkKinds';

const MIN_HEIGHT = 200;
const CORNER_SIZE = 36;
const CORNER_THICKNESS = 3;
const CORNER_INSET = spacing.md;

// Each is the top left corner mark, moved and rotated.
const CORNER_POSITIONS = [
  { top: CORNER_INSET, left: CORNER_INSET },
  { top: CORNER_INSET, right: CORNER_INSET, transform: [{ rotate: '90deg' }] },
  { bottom: CORNER_INSET, right: CORNER_INSET, transform: [{ rotate: '180deg' }] },
  { bottom: CORNER_INSET, left: CORNER_INSET, transform: [{ rotate: '270deg' }] },
];

/** Frames the camera's preview with corner marks and a hint. */
export function Viewfinder({ kind, children }: { kind: CheckKind; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {children}
      {CORNER_POSITIONS.map((position, index) => (
        <View key={index} style={[styles.corner, position]} />
      ))}
      <View style={styles.hint}>
        <Text variant="captionStrong" align="center" scaleLimit="control">
          {CHECK_KINDS[kind].framingHint}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  frame: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.xxl,
    marginBottom: -spacing.sm,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
    backgroundColor: darkTheme.colors.segmentTrack,
  },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_THICKNESS,
    borderLeftWidth: CORNER_THICKNESS,
    borderTopLeftRadius: radius.tile,
    borderColor: tones.low.graphic,
  },
  hint: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
