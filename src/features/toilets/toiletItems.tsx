import { useLocales } from 'expo-localization';
import { StyleSheet } from 'react-native';

import type { NearbyToilet } from '@/api';
import {
  Artwork,
  Button,
  Card,
  Column,
  Icon,
  Row,
  spacing,
  Text,
  Touchable,
} from '@/design-system';

import { estimateWalkingMinutes, formatDistance } from './distance';
import { listToiletDetails } from './labels';
import { useOpenDirections } from './useMapsActions';

export interface ToiletItemProps {
  toilet: NearbyToilet;
  /** Undefined when there is no position to measure from. */
  distanceMeters?: number;
}

/** Returns, for example, ["4 min walk", "250 m"], without the parts that don't apply. */
function useDistanceLabels(distanceMeters: number | undefined): string[] {
  const [locale] = useLocales();
  if (distanceMeters === undefined) return [];
  const distance = formatDistance(distanceMeters, locale);
  const minutes = estimateWalkingMinutes(distanceMeters);
  return minutes === null ? [`${distance} away`] : [`${minutes} min walk`, distance];
}

function ToiletDetails({
  toilet,
  color,
}: {
  toilet: NearbyToilet;
  color: 'selected' | 'secondary';
}) {
  const details = listToiletDetails(toilet);
  if (details.length === 0) return null;
  return (
    <Row isWrapping align="flex-start" style={styles.details}>
      {details.map(({ icon, label }) => (
        <Row key={icon} gap="xs" align="flex-start" style={styles.detail}>
          <Icon name={icon} size="small" color={color} />
          <Text variant="caption" color={color} style={styles.detailLabel}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function NearestToiletCard({
  title,
  toilet,
  distanceMeters,
}: ToiletItemProps & { title: string }) {
  const openDirections = useOpenDirections(toilet);
  const [headline, distance] = useDistanceLabels(distanceMeters);
  // The distance is 0 when the user searched for this toilet by name.
  const isAtOrigin = distanceMeters === 0;
  return (
    <Card tone="selected" gap="md">
      <Column gap="xs">
        <Row gap="md">
          <Column isFlexible>
            <Text variant="captionStrong" color="selected">
              {distance && !isAtOrigin ? `${title} · ${distance}` : title}
            </Text>
            <Text role="heading" variant="title" scaleLimit="control">
              {isAtOrigin ? 'At this place' : headline}
            </Text>
          </Column>
          <Artwork name="restroom" size="large" />
        </Row>
        <Text variant="headline" numberOfLines={3}>
          {toilet.name}
        </Text>
      </Column>
      <Button
        label="Directions"
        accessibilityLabel={`Directions to ${toilet.name}`}
        icon="directions-walk"
        onPress={openDirections}
      />
      <ToiletDetails toilet={toilet} color="selected" />
    </Card>
  );
}

export function ToiletRow({ toilet, distanceMeters }: ToiletItemProps) {
  const openDirections = useOpenDirections(toilet);
  const distanceLabels = useDistanceLabels(distanceMeters);
  return (
    <Touchable accessibilityHint="Opens directions" onPress={openDirections} style={styles.row}>
      <Column isFlexible gap="xxs">
        <Text variant="label" numberOfLines={3}>
          {toilet.name}
        </Text>
        {distanceLabels.length > 0 && (
          <Text variant="captionStrong" color="action">
            {distanceLabels.join(' · ')}
          </Text>
        )}
        <ToiletDetails toilet={toilet} color="secondary" />
      </Column>
      <Icon name="directions" color="action" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  details: { columnGap: spacing.md, rowGap: spacing.xs, paddingTop: spacing.xxs },
  detail: { maxWidth: '100%' },
  detailLabel: { flexShrink: 1 },
});
