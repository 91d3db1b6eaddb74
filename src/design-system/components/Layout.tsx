import { type FlexStyle, View, type ViewProps } from 'react-native';

import { type Spacing, spacing } from '../tokens/metrics';
import { useTheme } from '../useTheme';

export interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: LayoutProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({ isWrapping, style, ...props }: LayoutProps & { isWrapping?: boolean }) {
  const layout: FlexStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Column align="center" style={[layout, style]} {...props} />;
}

export function Divider({ inset }: { inset?: Spacing }) {
  const backgroundColor = useTheme().colors.track;
  return <View style={{ height: 1, backgroundColor, marginHorizontal: inset && spacing[inset] }} />;
}
