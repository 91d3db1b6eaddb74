import { useEffect, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { createStyles, radius, Ring, Row, spacing, Text, Touchable } from '@/design-system';
import { getSeverityTone } from '@/features/symptoms';
import { useRecords } from '@/sync';
import { formatDate } from '@/time/format';
import {
  addCalendarDays,
  countDaysBetween,
  getLocalDate,
  getWeekStart,
  listDates,
  type LocalDate,
} from '@/time/localDate';
import { useFirstWeekday } from '@/time/useClock';

import type { DatePickerProps } from './dateProps';

const WEEK_BATCH_SIZE = 8;

function Week({ fromDate, date, today, onSelectDate }: DatePickerProps & { fromDate: LocalDate }) {
  const styles = useStyles();
  const toDate = addCalendarDays(fromDate, 6);
  const flares = useRecords('flares', { fromDate, toDate }) ?? [];

  return listDates(fromDate, toDate).map((day) => {
    const severities = flares
      .filter((flare) => getLocalDate(flare.startedAt, flare.utcOffsetMinutes) === day)
      .map((flare) => flare.severity);
    const worstSeverity = Math.max(0, ...severities);
    const flareLabel = worstSeverity > 0 ? `, worst flare ${worstSeverity} of 10` : '';
    return (
      <Touchable
        key={day}
        aria-label={formatDate(day, 'longWithWeekday') + flareLabel}
        aria-selected={day === date}
        disabled={day > today}
        onPress={() => onSelectDate(day)}
        style={styles.day}
      >
        <Ring
          diameter={34}
          strokeWidth={3.5}
          fraction={worstSeverity / 10}
          tone={getSeverityTone(worstSeverity)}
        >
          <Text
            variant="captionStrong"
            color={day === date ? 'action' : 'secondary'}
            scaleLimit="tile"
          >
            {formatDate(day, 'weekdayInitial')}
          </Text>
        </Ring>
        <View style={[styles.marker, day !== date && styles.hiddenMarker]} />
      </Touchable>
    );
  });
}

/** One ring a day, filled by its worst flare. A swipe to the right shows earlier weeks. */
export function WeekStrip(props: DatePickerProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const firstWeekday = useFirstWeekday();
  const currentWeekStart = getWeekStart(props.today, firstWeekday);
  const selectedIndex =
    countDaysBetween(getWeekStart(props.date, firstWeekday), currentWeekStart) / 7;
  const [loadedWeekCount, setLoadedWeekCount] = useState(WEEK_BATCH_SIZE);
  const weekCount = Math.max(loadedWeekCount, selectedIndex + WEEK_BATCH_SIZE);

  const listRef = useRef<FlatList>(null);
  useEffect(() => {
    listRef.current?.scrollToIndex({ index: selectedIndex, animated: false });
  }, [selectedIndex, props.date]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      inverted
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      initialNumToRender={1}
      windowSize={2}
      data={Array.from({ length: weekCount }, (_, index) => index)}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      onEndReached={() => setLoadedWeekCount(weekCount + WEEK_BATCH_SIZE)}
      renderItem={({ index }) => (
        <Row style={{ width, paddingHorizontal: spacing.xs }}>
          <Week {...props} fromDate={addCalendarDays(currentWeekStart, -7 * index)} />
        </Row>
      )}
      style={styles.list}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xxs },
  marker: { width: 4, height: 4, borderRadius: radius.pill, backgroundColor: colors.action },
  hiddenMarker: { opacity: 0 },
}));
