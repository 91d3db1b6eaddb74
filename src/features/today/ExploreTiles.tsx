import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from '@/design-system';

import { Tile } from './Tile';

const DESTINATIONS = [
  { label: 'Snap Check', artwork: 'camera', path: '/snap-check' },
  { label: 'Meal ideas', artwork: 'green-salad', path: '/meal-ideas' },
  { label: 'Experiments', artwork: 'test-tube', path: '/experiments' },
  { label: 'Playbook', artwork: 'green-book', path: '/playbook' },
  { label: 'Meditate', artwork: 'person-in-lotus-position', path: '/meditations' },
  { label: 'Toilets', artwork: 'restroom', path: '/toilets' },
  { label: 'Learn', artwork: 'light-bulb', path: '/learn' },
  { label: 'Report', artwork: 'clipboard', path: '/report' },
];

// Below this width the longest label doesn't fit in a quarter of the screen.
const FOUR_COLUMN_MIN_WIDTH = 375;

export function ExploreTiles() {
  const columnCount = useWindowDimensions().width < FOUR_COLUMN_MIN_WIDTH ? 3 : 4;
  const rows = Array.from({ length: Math.ceil(DESTINATIONS.length / columnCount) }, (_, index) =>
    DESTINATIONS.slice(index * columnCount, (index + 1) * columnCount),
  );
  return (
    <Column gap="sm">
      {rows.map((destinations, index) => (
        <Row key={index} gap="sm">
          {destinations.map(({ label, artwork, path }) => (
            <Tile key={path} label={label} artwork={artwork} onPress={() => router.push(path)} />
          ))}
        </Row>
      ))}
    </Column>
  );
}
