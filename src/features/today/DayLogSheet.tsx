import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  Column,
  formatCount,
  ListGroup,
  ListRow,
  ListSkeleton,
  Row,
  spacing,
  Text,
  useBackButton,
  useSheetAppearance,
} from '@/design-system';
import { type LogEntry, LogEntryList, useLogEntries } from '@/features/journal';
import { formatDate } from '@/time/format';

import type { DateProps } from './dateProps';

const PEEK_HEIGHTS = { header: 72, headerAndRow: 136 };
// In a shorter window, a peeking row would cover the tiles.
const MIN_WINDOW_HEIGHT_FOR_ROW = 650;

export function usePeekHeight(): number {
  const { height } = useWindowDimensions();
  return height < MIN_WINDOW_HEIGHT_FOR_ROW ? PEEK_HEIGHTS.header : PEEK_HEIGHTS.headerAndRow;
}

function summarizeEntries(entries: LogEntry[]): string {
  const mealCount = entries.filter((entry) => entry.collection === 'meals').length;
  const flareCount = entries.filter((entry) => entry.collection === 'flares').length;
  const meals = mealCount > 0 ? formatCount(mealCount, 'meal') : 'No meals';
  return `${meals} · ${flareCount > 0 ? formatCount(flareCount, 'flare') : 'no flares'}`;
}

/** The day's entries, in a sheet that always shows above the bottom edge. */
export function DayLogSheet({
  date,
  today,
  onOpenEntry,
}: DateProps & { onOpenEntry: (entry: LogEntry) => void }) {
  const appearance = useSheetAppearance();
  const insets = useSafeAreaInsets();
  const entries = useLogEntries(date, date);
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const peekHeight = usePeekHeight();
  const snapPoints = useMemo(
    () => [peekHeight + insets.bottom, '80%'],
    [peekHeight, insets.bottom],
  );
  useBackButton(() => sheetRef.current?.collapse(), useIsFocused() && isExpanded);

  const isToday = date === today;
  const isRowVisible = isExpanded || peekHeight === PEEK_HEIGHTS.headerAndRow;
  const emptyMessage = isToday ? 'Nothing logged today' : 'Nothing logged on this day';
  const emptySubtitle =
    entries && !isRowVisible ? emptyMessage : formatDate(date, 'longWithWeekday');
  return (
    <BottomSheet
      ref={sheetRef}
      {...appearance}
      accessible={false}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      // Leaves horizontal drags to the rows.
      activeOffsetY={[-spacing.sm, spacing.sm]}
      onChange={(index) => setIsExpanded(index > 0)}
    >
      <Row gap="sm" style={styles.header}>
        <Column isFlexible>
          <Text role="heading" variant="headline" scaleLimit="control">
            {isToday ? "Today's log" : `${formatDate(date, 'weekday')}'s log`}
          </Text>
          <Text variant="caption" color="secondary" scaleLimit="control">
            {entries?.length ? summarizeEntries(entries) : emptySubtitle}
          </Text>
        </Column>
        {(isExpanded || !!entries?.length) && (
          <Button
            variant="text"
            label={isExpanded ? 'Close' : 'Open'}
            accessibilityLabel={isExpanded ? 'Close log' : 'Open log'}
            onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
          />
        )}
      </Row>
      <BottomSheetScrollView>
        <Column
          style={{ paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
        >
          {!entries && <ListSkeleton rowCount={1} />}
          {entries?.length === 0 && isRowVisible && (
            <ListGroup>
              <ListRow artwork="seedling" title={emptyMessage} />
            </ListGroup>
          )}
          {entries && <LogEntryList entries={[...entries].reverse()} onOpen={onOpenEntry} />}
        </Column>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxs, paddingBottom: spacing.sm },
});
