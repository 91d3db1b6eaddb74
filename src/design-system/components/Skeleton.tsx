import { type DimensionValue, View } from 'react-native';

import { artworkSizes, radius, spacing } from '../tokens/metrics';
import { useTheme } from '../useTheme';
import { Column, Row } from './Layout';
import { ListGroup } from './List';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  shape?: keyof typeof radius;
}

/** A placeholder block for content that is loading. */
export function Skeleton({ height, width, shape = 'card' }: SkeletonProps) {
  const backgroundColor = useTheme().colors.track;
  return <View style={{ height, width, borderRadius: radius[shape], backgroundColor }} />;
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <View accessible aria-busy aria-label="Loading">
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={{ padding: spacing.lg }}>
            <Skeleton height={artworkSizes.medium} width={artworkSizes.medium} />
            <Column isFlexible gap="sm">
              <Skeleton height={spacing.md} width="45%" />
              <Skeleton height={spacing.sm} width="70%" />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}
