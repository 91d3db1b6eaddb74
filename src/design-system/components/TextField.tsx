import {
  type ComponentType,
  createContext,
  type ReactNode,
  type Ref,
  startTransition,
  use,
  useState,
} from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { radius, sizes, spacing } from '../tokens/metrics';
import { fontScaleLimits, textVariants } from '../tokens/typography';
import { createStyles, useTheme } from '../useTheme';
import { Icon, type IconName } from './Icon';
import { Section } from './Section';

export type TextInputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A sheet replaces `Input` with one that moves the sheet above the keyboard. */
export const TextInputContext = createContext<{ Input: TextInputComponent }>({ Input: TextInput });

export interface TextBoxProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A control at the end of the box, such as an IconButton. */
  trailing?: ReactNode;
  error?: string;
}

/** An input whose label only screen readers announce, for search and chat. */
export function TextBox({
  label,
  icon,
  trailing,
  error,
  value,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...props
}: TextBoxProps) {
  const { Input } = use(TextInputContext);
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet's portal delivers `value` one commit late. The input would be reset to its previous
  // text meanwhile, which moves the cursor and breaks autocorrection.
  const [typedText, setTypedText] = useState<string>();

  function changeText(text: string) {
    setTypedText(text);
    onChangeText?.(text);
    startTransition(() => setTypedText(undefined));
  }

  return (
    <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
      {icon && <Icon name={icon} size="medium" />}
      <Input
        aria-label={label}
        placeholderTextColor={theme.colors.secondary}
        selectionColor={theme.colors.action}
        keyboardAppearance={theme.scheme}
        maxFontSizeMultiplier={fontScaleLimits.control}
        value={typedText ?? value}
        onChangeText={changeText}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multilineInput, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

export interface TextFieldProps extends TextBoxProps {
  hint?: string;
}

export function TextField({ hint, ...props }: TextFieldProps) {
  return (
    <Section title={props.label} hint={hint} error={props.error}>
      <TextBox {...props} />
    </Section>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.action },
  invalidBox: { borderColor: tones.high.graphic },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    // The box shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
}));
