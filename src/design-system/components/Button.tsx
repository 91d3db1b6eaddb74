import { ActivityIndicator } from 'react-native';

import { radius, sizes, spacing } from '../tokens/metrics';
import { createStyles, type ForegroundColor, useForegroundColor } from '../useTheme';
import { Icon, type IconName, type IconProps } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A labelled handler, for components that render their own button. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  /** A screen has one `filled` button. `text` is centred, and `link` starts at the margin. */
  variant?: 'filled' | 'outlined' | 'text' | 'link';
  icon?: IconName;
  accessibilityLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({ variant = 'filled', label, icon, isLoading, ...props }: ButtonProps) {
  const styles = useStyles();
  const isFilled = variant === 'filled';
  const accentColor = props.isDestructive ? 'high' : 'action';
  const color: ForegroundColor = isFilled ? 'onAction' : accentColor;
  const spinnerColor = useForegroundColor(color);
  const backgroundColor = useForegroundColor(accentColor);
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={props.isDisabled || isLoading}
      onPress={() => props.onPress()}
      style={[styles.button, styles[variant], isFilled && { backgroundColor }]}
    >
      {isLoading && <ActivityIndicator color={spinnerColor} />}
      {icon && !isLoading && <Icon name={icon} size="medium" color={color} />}
      <Text
        variant={isFilled ? 'headline' : 'label'}
        color={color}
        align={variant === 'link' ? undefined : 'center'}
        scaleLimit="control"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action, Omit<IconProps, 'name'> {
  icon: IconName;
  variant?: 'plain' | 'outlined' | 'filled';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
  ...iconProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'outlined' && styles.outlinedIcon,
        variant === 'filled' && styles.filledIcon,
      ]}
    >
      <Icon name={icon} color={variant === 'filled' ? 'onAction' : 'secondary'} {...iconProps} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  filled: { minHeight: sizes.button, paddingHorizontal: spacing.xxl },
  outlined: {
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  text: {},
  link: { alignSelf: 'flex-start', maxWidth: '100%', gap: spacing.xs },
  outlinedIcon: { borderWidth: 1, borderColor: colors.outline },
  filledIcon: { backgroundColor: colors.action },
}));
