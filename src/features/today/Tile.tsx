import {
  type Action,
  Artwork,
  createStyles,
  radius,
  spacing,
  Text,
  Touchable,
} from '@/design-system';

export function Tile({ artwork, label, onPress }: Action & { artwork: string }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Artwork name={artwork} />
      <Text
        variant="captionStrong"
        align="center"
        scaleLimit="tile"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
  label: { letterSpacing: -0.3 },
}));
