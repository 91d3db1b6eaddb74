import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '../haptics';
import { radius, spacing } from '../tokens/metrics';
import { createStyles } from '../useTheme';
import { Artwork } from './Artwork';
import { Icon, type IconName } from './Icon';
import { Column, Divider } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Rows in one card, with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider inset="lg" />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  artwork?: string;
  icon?: IconName;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, artwork, icon, value, trailing, onPress } = props;
  const styles = useStyles();
  const color = props.isDestructive ? 'high' : undefined;
  const content = (
    <>
      {artwork && <Artwork name={artwork} />}
      {icon && <Icon name={icon} color={color} />}
      <Column isFlexible>
        <Text variant="label" color={color} numberOfLines={3}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="secondary" numberOfLines={4}>
            {subtitle}
          </Text>
        )}
      </Column>
      {!!value && (
        <Text variant="caption" color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon name="chevron-right" size="medium" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'artwork'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it is a large target and one stop for a screen reader. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.switchTrack, isOn && styles.enabledSwitchTrack]}>
      <View style={[styles.switchThumb, isOn && styles.enabledSwitchThumb]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { borderRadius: radius.card, backgroundColor: colors.card, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  value: { maxWidth: '45%' },
  switchTrack: {
    width: 50,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  enabledSwitchTrack: { alignItems: 'flex-end', backgroundColor: colors.action },
  switchThumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.secondary,
  },
  enabledSwitchThumb: { backgroundColor: colors.onAction },
}));
