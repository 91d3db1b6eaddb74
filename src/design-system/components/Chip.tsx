import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '../haptics';
import { radius, sizes, spacing } from '../tokens/metrics';
import type { Tone } from '../tokens/theme';
import { createStyles, useTheme } from '../useTheme';
import { Artwork } from './Artwork';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  /** Makes the chip a checkbox, or with `role` a radio button. */
  isSelected?: boolean;
  role?: 'radio';
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  artwork?: string;
  isBorderless?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  onLongPress?: () => void;
}

export function Chip({ label, isSelected, icon, trailingIcon, artwork, ...props }: ChipProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const tone = isSelected ? 'selected' : props.tone;
  return (
    <Touchable
      role={props.role ?? (isSelected === undefined ? 'button' : 'checkbox')}
      aria-checked={isSelected}
      aria-label={props.accessibilityLabel ?? label}
      accessibilityHint={props.accessibilityHint}
      onPress={() => {
        playSelectionHaptic();
        props.onPress();
      }}
      onLongPress={props.onLongPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].graphic },
          props.isBorderless && styles.borderless,
        ]}
      >
        {artwork && <Artwork name={artwork} size="small" />}
        {icon && <Icon name={icon} size="small" color={tone} />}
        <Text
          variant="captionStrong"
          color={tone}
          scaleLimit="control"
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size="small" color={tone} />}
      </View>
    </Touchable>
  );
}

/** A wrapping row of chips. Their touch targets provide the space between lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return (
    <Row isWrapping style={{ columnGap: spacing.sm }}>
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  borderless: { borderColor: 'transparent' },
  label: { flexShrink: 1 },
}));
