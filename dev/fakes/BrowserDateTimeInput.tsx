import { radius, sizes, spacing, textVariants, useTheme } from '@/design-system';
import type { DateTimeInputProps } from '@/services/DateTimeInput';

export function BrowserDateTimeInput(props: DateTimeInputProps) {
  const { colors, scheme } = useTheme();
  return (
    <input
      aria-label={props.label}
      type={props.mode}
      value={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => target.value && props.onChange(target.value)}
      style={{
        boxSizing: 'border-box',
        height: sizes.touchTarget,
        paddingInline: spacing.md,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.pill,
        background: colors.card,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: textVariants.captionStrong.fontFamily,
        fontSize: textVariants.captionStrong.fontSize,
      }}
    />
  );
}
