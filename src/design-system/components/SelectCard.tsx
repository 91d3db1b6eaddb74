import { StyleSheet } from 'react-native';

import { Artwork } from './Artwork';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Selectable } from './Selectable';
import { Text } from './Text';
import { spacing } from '../tokens/metrics';

const INDICATORS = {
  radio: { selected: 'radio-button-checked', unselected: 'radio-button-unchecked' },
  checkbox: { selected: 'check-box', unselected: 'check-box-outline-blank' },
} as const;

interface SelectCardProps {
  title: string;
  subtitle?: string;
  artwork?: string;
  role?: keyof typeof INDICATORS;
  isSelected: boolean;
  onPress: () => void;
}

export function SelectCard({
  title,
  subtitle,
  artwork,
  role = 'radio',
  isSelected,
  onPress,
}: SelectCardProps) {
  const indicators = INDICATORS[role];
  return (
    <Selectable role={role} isSelected={isSelected} onPress={onPress} style={styles.card}>
      {artwork && <Artwork name={artwork} />}
      <Column isFlexible>
        <Text variant="label" color={isSelected ? 'selected' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color={isSelected ? 'selected' : 'secondary'}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Icon
        name={isSelected ? indicators.selected : indicators.unselected}
        color={isSelected ? 'action' : 'secondary'}
      />
    </Selectable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
    paddingHorizontal: 14,
  },
});
