import { NetworkError, type PlaceMatch } from '@/api';
import {
  Column,
  FailureMessage,
  ListGroup,
  ListRow,
  ListSkeleton,
  StateMessage,
} from '@/design-system';

import { describePlaceArea } from './labels';
import { SourceCredits } from './SourceCredits';
import { usePlaceSearch } from './usePlaceSearch';

interface PlaceMatchesProps {
  query: string;
  onSelect: (place: PlaceMatch) => void;
}

export function PlaceMatches({ query, onSelect }: PlaceMatchesProps) {
  const { data: matches, error, refetch } = usePlaceSearch(query);

  if (error) {
    return (
      <FailureMessage
        isOffline={error instanceof NetworkError}
        offlineMessage="Searching for a place needs a connection."
        onRetry={refetch}
      />
    );
  }
  if (!matches) return <ListSkeleton />;
  if (matches.items.length === 0) {
    return (
      <StateMessage
        artwork="magnifying-glass-tilted-left"
        title="No places found"
        message="Check the spelling, or try the nearest town."
      />
    );
  }
  return (
    <Column gap="xs">
      <ListGroup>
        {matches.items.map((place) => (
          <ListRow
            key={place.id}
            icon={place.kind === 'toilet' ? 'wc' : 'place'}
            title={place.name}
            subtitle={describePlaceArea(place)}
            onPress={() => onSelect(place)}
          />
        ))}
      </ListGroup>
      <SourceCredits credits={matches.credits} />
    </Column>
  );
}
