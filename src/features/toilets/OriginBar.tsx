import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  Icon,
  IconButton,
  type IconName,
  Row,
  sizes,
  spacing,
  Text,
  useTheme,
} from '@/design-system';

export interface OriginBarProps {
  icon: IconName;
  label: string;
  isUpdating?: boolean;
  onRefresh?: () => void;
}

/** Names the position that distances are measured from. */
export function OriginBar({ icon, label, isUpdating, onRefresh }: OriginBarProps) {
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={styles.bar}>
      <Icon name={icon} size="small" />
      <Text
        aria-live="polite"
        variant="captionStrong"
        color="secondary"
        isFlexible
        numberOfLines={2}
      >
        {label}
      </Text>
      {isUpdating && (
        <ActivityIndicator aria-label="Updating" color={colors.secondary} style={styles.spinner} />
      )}
      {!isUpdating && onRefresh && (
        <IconButton icon="refresh" size="medium" label="Refresh" onPress={onRefresh} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The refresh button's touch target provides the space above and below.
  bar: { minHeight: sizes.touchTarget, marginTop: -spacing.sm, marginBottom: -spacing.md },
  spinner: { width: sizes.touchTarget },
});
