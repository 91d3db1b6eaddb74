import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect, useId } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { create } from 'zustand';

/** The open sheets, topmost last. */
const useSheetStore = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Returns an id that is listed as an open sheet for as long as the caller is mounted. */
export function useSheetId(): string {
  const sheetId = useId();
  useEffect(() => {
    useSheetStore.setState(({ ids }) => ({ ids: [...ids, sheetId] }));
    return () => useSheetStore.setState(({ ids }) => ({ ids: ids.filter((id) => id !== sheetId) }));
  }, [sheetId]);
  return sheetId;
}

/** Android has no modal views, so TalkBack reads whatever is behind a sheet unless it is hidden. */
function Layer({ isCovered, ...props }: ViewProps & { isCovered: boolean }) {
  return (
    <View collapsable={false} aria-hidden={isCovered && Platform.OS === 'android'} {...props} />
  );
}

/** Holds a sheet and its backdrop. A closing sheet takes no touches, which would reopen it. */
export function SheetLayer({ sheetId, children }: PropsWithChildren<{ sheetId: string }>) {
  const ids = useSheetStore((state) => state.ids);
  const isTopmost = ids.at(-1) === sheetId;
  return (
    <Layer
      isCovered={!isTopmost}
      // VoiceOver ignores only the siblings of a modal view.
      accessibilityViewIsModal={isTopmost}
      style={[StyleSheet.absoluteFill, ids.includes(sheetId) ? styles.open : styles.closing]}
    >
      {children}
    </Layer>
  );
}

/** Shows each Sheet above `children`. */
export function SheetProvider({ children }: PropsWithChildren) {
  const hasSheet = useSheetStore((state) => state.ids.length > 0);
  return (
    <BottomSheetModalProvider>
      <Layer isCovered={hasSheet} style={styles.screens}>
        {children}
      </Layer>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  open: { pointerEvents: 'box-none' },
  closing: { pointerEvents: 'none' },
});
