import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '../tokens/metrics';
import type { Tint } from '../tokens/theme';
import { createStyles, useTheme } from '../useTheme';
import { Artwork, FramedArtwork } from './Artwork';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PreviewProps {
  artwork: string;
  tint: Tint;
  title: string;
  summary: string;
  /** A short fact, such as the duration. */
  detail: string;
  /** A second control, outside the pressable area. */
  trailing?: ReactNode;
  onPress: () => void;
}

function PreviewText(props: PreviewProps & { titleVariant: 'label' | 'subheading' }) {
  return (
    <Column isFlexible gap="xxs">
      <Text variant={props.titleVariant}>{props.title}</Text>
      <Text variant="caption" color="secondary">
        {props.summary}
      </Text>
      <Text variant="captionStrong" color="action">
        {props.detail}
      </Text>
    </Column>
  );
}

/** Large artwork on a tinted band. */
export function ArtworkBanner({ artwork, tint }: Pick<PreviewProps, 'artwork' | 'tint'>) {
  const styles = useStyles();
  return (
    <View style={[styles.banner, { backgroundColor: useTheme().tints[tint] }]}>
      {[1, 1.6, 2.2].map((scale) => (
        <View key={scale} style={[styles.circle, { transform: [{ scale }] }]} />
      ))}
      <Artwork name={artwork} size="poster" />
    </View>
  );
}

/** The featured item above a list of PreviewRows. */
export function PreviewCard(props: PreviewProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Touchable onPress={() => props.onPress()}>
        <ArtworkBanner artwork={props.artwork} tint={props.tint} />
        <Row style={styles.cardText}>
          <PreviewText {...props} titleVariant="subheading" />
        </Row>
      </Touchable>
      <View style={styles.cardTrailing}>{props.trailing}</View>
    </View>
  );
}

/** A row in a ListGroup that opens something to read or to play. */
export function PreviewRow(props: PreviewProps) {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <Touchable onPress={() => props.onPress()} style={styles.rowTarget}>
        <FramedArtwork name={props.artwork} tint={props.tint} />
        <PreviewText {...props} titleVariant="label" />
      </Touchable>
      {props.trailing}
    </Row>
  );
}

const CIRCLE_DIAMETER = 128;

const useStyles = createStyles(({ colors }) => ({
  banner: { height: 148, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  circle: {
    position: 'absolute',
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    opacity: 0.25,
  },
  card: { borderRadius: radius.card, backgroundColor: colors.card, overflow: 'hidden' },
  cardText: { paddingVertical: spacing.lg, paddingHorizontal: spacing.xl },
  cardTrailing: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  row: { paddingRight: spacing.sm },
  rowTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: spacing.xs,
  },
}));
