import { StyleSheet } from 'react-native';

import type { FodmapCheckItem } from '@/api';
import { capitalizeText, Icon, Row, spacing, Text, Touchable } from '@/design-system';
import { FODMAP_GROUPS, LevelBadge } from '@/features/foods';

import type { CheckKind } from '../checkKinds';
import { ReasonList } from './ReasonList';
import { listMainReasons } from '../items/conflictReasons';

/** Returns the item's FODMAP groups or, if it has none, the reason for its level. */
function describeContents(item: FodmapCheckItem): string {
  if (item.groups.length > 0) return item.groups.map((id) => FODMAP_GROUPS[id].label).join(' · ');
  if (item.level === 'unknown') return 'It may have ingredients that we can’t see';
  if (item.ingredients.length < 2) return 'No FODMAP groups found';
  return capitalizeText(item.ingredients.join(', '));
}

interface ItemRowProps {
  item: FodmapCheckItem;
  kind: CheckKind;
  onPress: () => void;
}

export function ItemRow({ item, kind, onPress }: ItemRowProps) {
  return (
    <Touchable accessibilityHint="Shows the details" onPress={onPress} style={styles.row}>
      <Row gap="md" align="flex-start">
        <Text variant="label" isFlexible numberOfLines={3}>
          {item.name}
        </Text>
        <LevelBadge level={item.level} />
      </Row>
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {describeContents(item)}
      </Text>
      <ReasonList reasons={listMainReasons(item)} />
      {kind === 'menu' && !!item.question && (
        <Row gap="sm">
          <Icon name="chat-bubble-outline" size="small" />
          <Text variant="caption" color="secondary" isFlexible>
            {`Ask: ${item.question}`}
          </Text>
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
