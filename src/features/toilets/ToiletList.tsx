import type { ReactNode } from 'react';

import type { NearbyToilet, NearbyToiletList } from '@/api';
import { Button, Column, ListGroup, ListSkeleton, Section, Skeleton, Text } from '@/design-system';
import type { Position } from '@/services/location';

import { computeDistanceMeters, estimateWalkingMinutes } from './distance';
import { SourceCredits } from './SourceCredits';
import { NearestToiletCard, type ToiletItemProps, ToiletRow } from './toiletItems';
import { useMapsSearchAction } from './useMapsActions';

const CARD_SKELETON_HEIGHT = 184;

/** Measures from `origin`, nearest first. The API's distances may be from an earlier origin. */
function measureToilets(toilets: NearbyToilet[], origin?: Position): ToiletItemProps[] {
  if (!origin) return toilets.map((toilet) => ({ toilet }));
  return toilets
    .map((toilet) => ({ toilet, distanceMeters: computeDistanceMeters(origin, toilet) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

function isWalkable({ distanceMeters }: ToiletItemProps): boolean {
  return distanceMeters !== undefined && estimateWalkingMinutes(distanceMeters) !== null;
}

function MapsSearchButton({ origin }: { origin?: Position }) {
  return <Button variant="outlined" icon="map" {...useMapsSearchAction(origin)} />;
}

interface ToiletListProps {
  list: NearbyToiletList;
  origin?: Position;
  isSaved?: boolean;
  notice?: ReactNode;
}

export function ToiletList({ list, origin, isSaved, notice }: ToiletListProps) {
  const items = measureToilets(list.items, origin);
  const nearestItem = items.find(isWalkable);
  const otherItems = items.filter((item) => item !== nearestItem);
  return (
    <>
      {nearestItem ? (
        <NearestToiletCard title={isSaved ? 'Nearest saved' : 'Nearest'} {...nearestItem} />
      ) : (
        <MapsSearchButton origin={origin} />
      )}
      {notice}
      {otherItems.length > 0 && (
        <Section title={nearestItem ? 'Also nearby' : 'Saved toilets'}>
          <ListGroup>
            {otherItems.map((item) => (
              <ToiletRow key={item.toilet.id} {...item} />
            ))}
          </ListGroup>
        </Section>
      )}
      {nearestItem && <MapsSearchButton origin={origin} />}
      <Column>
        <Text variant="caption" color="secondary">
          Not every toilet is listed, and hours can change. Distances are in a straight line.
        </Text>
        <SourceCredits credits={list.credits} />
      </Column>
    </>
  );
}

/** Offers the maps app too, since a fix or a request can take 15 seconds to time out. */
export function ToiletListSkeleton({ origin }: { origin?: Position }) {
  return (
    <>
      <Skeleton height={CARD_SKELETON_HEIGHT} />
      <MapsSearchButton origin={origin} />
      <ListSkeleton />
    </>
  );
}
