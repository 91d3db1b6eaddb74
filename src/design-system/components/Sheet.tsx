import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../tokens/metrics';
import { useBackButton } from '../useBackButton';
import { useFocusedFieldScroll } from '../useFocusedFieldScroll';
import { createStyles } from '../useTheme';
import { Artwork } from './Artwork';
import { IconButton } from './Button';
import { confirmDiscard } from './Dialog';
import { Row } from './Layout';
import { SheetLayer, useSheetId } from './SheetLayer';
import { Text } from './Text';
import { type TextInputComponent, TextInputContext } from './TextField';

/** The input that text fields use inside a sheet. */
export const SheetInputContext = createContext<{ Input: TextInputComponent }>({ Input: TextInput });

interface SheetProps {
  title: string;
  artwork?: string;
  /** Makes closing ask first. */
  isDirty?: boolean;
  /** False for a sheet with a press-and-hold control, whose press a drag would cancel. */
  isContentDraggable?: boolean;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** Renders in the sheet's portal, and so reads the window's insets rather than the screen's. */
function SheetFooter({ style, ...props }: ViewProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return <View style={[styles.footer, { paddingBottom }, style]} {...props} />;
}

/** A modal bottom sheet that is open for as long as it is mounted. */
export function Sheet(props: SheetProps) {
  const { title, artwork, isDirty, isContentDraggable = true, footer, onClose, children } = props;
  const styles = useStyles();
  const appearance = useSheetAppearance();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const sheetInput = use(SheetInputContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollProps = useFocusedFieldScroll(footerHeight);
  // Null during the closing animation, which the library plays after this component unmounts.
  const modalRef = useRef<BottomSheetModal>(null);
  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      // An unmount alone leaves the sheet open if it precedes the first layout or a layout change.
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  useBackButton(requestClose);

  // The library remounts a backdrop whose component changes, so it reads the handler from a ref.
  const requestCloseRef = useRef(requestClose);
  useEffect(() => {
    requestCloseRef.current = requestClose;
  });
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.45}
        pressBehavior="none"
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => modalRef.current && requestCloseRef.current()}
          style={StyleSheet.absoluteFill}
        />
      </BottomSheetBackdrop>
    ),
    [],
  );
  const sheetId = useSheetId();
  const renderLayer = useCallback(
    (layerProps: PropsWithChildren) => <SheetLayer sheetId={sheetId} {...layerProps} />,
    [sheetId],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      {...appearance}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      // Without the gap, a full sheet is at position 0, which the library ignores after a resize.
      maxDynamicContentSize={windowHeight - insets.top - spacing.sm}
      containerComponent={renderLayer}
      backdropComponent={renderBackdrop}
      enableContentPanningGesture={isContentDraggable}
      enablePanDownToClose={!isDirty}
      keyboardBlurBehavior="restore"
      onDismiss={() => modalRef.current && onClose()}
    >
      <TextInputContext value={sheetInput}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={styles.body}
        >
          <BottomSheetScrollView {...scrollProps} keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: footerHeight + spacing.sm }]}>
              <Row gap="sm" style={styles.header}>
                {artwork && <Artwork name={artwork} />}
                <Text role="heading" variant="subheading" isFlexible numberOfLines={2}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close" color="text" onPress={requestClose} />
              </Row>
              {children}
            </View>
          </BottomSheetScrollView>
          {/* The sheet takes its height from the scroll view, so the footer overlaps its padding. */}
          <SheetFooter
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={{ marginTop: -footerHeight }}
          >
            {footer}
          </SheetFooter>
        </View>
      </TextInputContext>
    </BottomSheetModal>
  );
}

/** The props that give any @gorhom/bottom-sheet the look of Lovage's sheets. */
export const useSheetAppearance = createStyles(({ colors, shadow }) => ({
  backgroundStyle: {
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
    boxShadow: shadow,
  },
  handleStyle: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handleIndicatorStyle: { width: 36, backgroundColor: colors.outline },
}));

const useStyles = createStyles(({ colors }) => ({
  body: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  header: { marginRight: -10, marginBottom: -spacing.sm },
  footer: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.page,
  },
}));
