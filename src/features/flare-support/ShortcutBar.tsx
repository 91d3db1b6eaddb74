import { router } from 'expo-router';

import type { FlareSupportMessage } from '@/api';
import {
  Artwork,
  createStyles,
  radius,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@/design-system';

const SHORTCUTS = [
  { id: 'toilets', artwork: 'restroom', label: 'Toilets', path: '/toilets' },
  {
    id: 'meditation',
    artwork: 'person-in-lotus-position',
    label: 'Meditation',
    path: '/meditations',
  },
] as const;

interface ShortcutBarProps {
  /** These are highlighted. */
  suggestedShortcuts: FlareSupportMessage['shortcuts'];
}

export function ShortcutBar({ suggestedShortcuts }: ShortcutBarProps) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.bar}>
      {SHORTCUTS.map(({ id, artwork, label, path }) => (
        <Touchable
          key={id}
          onPress={() => router.push(path)}
          style={[styles.shortcut, suggestedShortcuts.includes(id) && styles.suggestedShortcut]}
        >
          <Artwork name={artwork} size="small" />
          <Text variant="captionStrong" scaleLimit="tile">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.track,
  },
  shortcut: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  suggestedShortcut: { borderColor: tones.selected.graphic, backgroundColor: tones.selected.fill },
}));
