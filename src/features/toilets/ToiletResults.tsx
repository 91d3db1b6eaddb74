import type { ReactNode } from 'react';

import { NetworkError } from '@/api';
import { Button, StateMessage } from '@/design-system';
import type { Position } from '@/services/location';
import { useIsOnline } from '@/sync';

import { OriginBar, type OriginBarProps } from './OriginBar';
import { SavedResults } from './SavedResults';
import { ToiletList, ToiletListSkeleton } from './ToiletList';
import { useMapsSearchAction } from './useMapsActions';
import { useNearbyToilets } from './useToilets';

function NoToiletsMessage({ origin, isInCoverage }: { origin: Position; isInCoverage: boolean }) {
  return (
    <StateMessage
      artwork="world-map"
      title="No listed toilets within 2 km"
      message={
        isInCoverage
          ? 'Your maps app may know of one. Cafés, stations and libraries often have toilets.'
          : "Lovage's list doesn't cover this area yet. Your maps app may know of one."
      }
    >
      <Button icon="map" {...useMapsSearchAction(origin)} />
    </StateMessage>
  );
}

interface ToiletResultsProps extends OriginBarProps {
  origin: Position;
  /** Shown below the nearest toilet. */
  notice?: ReactNode;
}

/** The toilets around `origin`, which is the device's position or a chosen place. */
export function ToiletResults({ origin, notice, ...barProps }: ToiletResultsProps) {
  const { data: list, error, isFetching, refetch } = useNearbyToilets(origin);
  const isOffline = !useIsOnline() || error instanceof NetworkError;

  function refreshResults() {
    barProps.onRefresh?.();
    void refetch();
  }

  function renderContent() {
    if (isOffline || error) {
      return <SavedResults origin={origin} isOffline={isOffline} onRetry={refreshResults} />;
    }
    if (!list) return <ToiletListSkeleton origin={origin} />;
    if (list.items.length === 0) {
      return <NoToiletsMessage origin={origin} isInCoverage={list.isInCoverage} />;
    }
    return <ToiletList list={list} origin={origin} notice={notice} />;
  }

  return (
    <>
      <OriginBar
        {...barProps}
        isUpdating={barProps.isUpdating || isFetching}
        onRefresh={refreshResults}
      />
      {renderContent()}
    </>
  );
}
