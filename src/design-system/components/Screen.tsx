import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../tokens/metrics';
import { useFocusedFieldScroll } from '../useFocusedFieldScroll';
import { createStyles } from '../useTheme';
import { IconButton } from './Button';
import { Column } from './Layout';
import { Text } from './Text';
import { useToastClearance } from './Toast';

/** Returns to the previous screen, or to Today from a screen that a link opened. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderProps {
  /** Text, or an element such as a progress bar. */
  title?: ReactNode;
  /** An IconButton at the end of the header. */
  headerAction?: ReactNode;
  /** Null hides the back button. */
  onBack?: (() => void) | null;
}

function Header({ title, headerAction, onBack = navigateBack }: HeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.headerSide}>
        {onBack && (
          <IconButton icon="arrow-back-ios-new" size="medium" label="Back" onPress={onBack} />
        )}
      </View>
      <Column isFlexible>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="headline"
            align="center"
            scaleLimit="control"
            numberOfLines={1}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      <View style={styles.headerSide}>{headerAction}</View>
    </View>
  );
}

interface ScreenProps extends HeaderProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** The height of a sheet that covers the bottom edge. The content and toasts clear it. */
  overlayHeight?: number;
  /** False for content that scrolls by itself, such as a FlatList, which then sets its margins. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  overlayHeight = 0,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollProps = useFocusedFieldScroll();
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(footer ? footerHeight - insets.bottom : overlayHeight);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard may cover the padding that clears the home bar.
      keyboardVerticalOffset={footer ? spacing.sm - bottomPadding.paddingBottom : 0}
      style={[styles.page, { paddingTop: insets.top }]}
    >
      {header ?? <Header {...headerProps} />}
      {isScrollable ? (
        <ScrollView
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
          {overlayHeight > 0 && <View style={{ height: overlayHeight }} />}
        </ScrollView>
      ) : (
        <Column isFlexible>{children}</Column>
      )}
      {!!footer && (
        <View
          style={[styles.footer, bottomPadding]}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  headerSide: { minWidth: sizes.touchTarget },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
}));
