import { Artwork, createStyles, radius, Row, spacing, Text, Touchable } from '@/design-system';

import { openCategory } from '../navigation';
import { FOOD_CATEGORIES } from './categories';

export function CategoryTiles() {
  const styles = useStyles();
  return (
    <Row isWrapping gap="sm" align="stretch">
      {FOOD_CATEGORIES.map(({ id, label, artwork }) => (
        <Touchable key={id} onPress={() => openCategory(id)} style={styles.tile}>
          <Artwork name={artwork} />
          <Text variant="captionStrong" align="center" scaleLimit="tile">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
}));
