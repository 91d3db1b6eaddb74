import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fontScaleLimits, type TextVariant, textVariants } from '../tokens/typography';
import { type ForegroundColor, useForegroundColor } from '../useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'center' | 'right';
  scaleLimit?: keyof typeof fontScaleLimits;
  /** Takes the free space of its row, and wraps within it. */
  isFlexible?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  scaleLimit = 'reading',
  isFlexible,
  style,
  ...props
}: TextProps) {
  const appearance = { color: useForegroundColor(color), textAlign: align };
  return (
    <NativeText
      maxFontSizeMultiplier={fontScaleLimits[scaleLimit]}
      style={[textVariants[variant], appearance, isFlexible && { flex: 1 }, style]}
      {...props}
    />
  );
}
