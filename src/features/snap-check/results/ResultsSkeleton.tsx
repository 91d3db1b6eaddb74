import {
  artworkSizes,
  Column,
  ListSkeleton,
  Row,
  Screen,
  Skeleton,
  spacing,
} from '@/design-system';

export function ResultsSkeleton() {
  return (
    <Screen>
      <Row gap="lg">
        <Skeleton height={artworkSizes.hero} width={artworkSizes.hero} shape="tile" />
        <Column isFlexible gap="sm">
          <Skeleton height={spacing.xl} width="70%" />
          <Skeleton height={spacing.md} width="90%" />
        </Column>
      </Row>
      <ListSkeleton />
    </Screen>
  );
}
