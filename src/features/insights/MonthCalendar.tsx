import { StyleSheet, View } from 'react-native';

import { Column, Row, sizes, spacing, Text, Touchable } from '@/design-system';
import { formatDate } from '@/time/format';
import { listDates } from '@/time/localDate';
import { useFirstWeekday } from '@/time/useClock';

import { DayMarker } from './DayMarker';
import type { DayPickerProps } from './dayProps';
import { describeDay } from './descriptions';
import { Legend } from './Legend';
import { getDayOfMonth, getPeriod } from './period';

const LEGEND_ITEMS = [
  { label: 'Worst flare', day: { isLogged: true, maxSeverity: 6 } },
  { label: 'No flares', day: { isLogged: true, maxSeverity: null } },
  { label: 'Not logged', day: { isLogged: false, maxSeverity: null } },
].map(({ label, day }) => ({ label, symbol: <DayMarker day={day} diameter={spacing.lg} /> }));

export function MonthCalendar({ summary, today, onOpenDate }: DayPickerProps) {
  const firstWeek = getPeriod('week', summary.period.fromDate, useFirstWeekday());
  const firstWeekDates = listDates(firstWeek.fromDate, firstWeek.toDate);
  const leadingDates = firstWeekDates.filter((date) => date < summary.period.fromDate);
  return (
    <Column gap="sm" style={styles.calendar}>
      <Row aria-hidden>
        {firstWeekDates.map((date) => (
          <Text
            key={date}
            variant="axis"
            color="secondary"
            align="center"
            scaleLimit="tile"
            isFlexible
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </Row>
      <Row isWrapping>
        {leadingDates.map((date) => (
          <View key={date} style={styles.cell} />
        ))}
        {summary.days.map((day) => {
          const isFuture = day.date > today;
          const dateText = formatDate(day.date, 'longWithWeekday');
          const dayNumber = (
            <Text
              variant={day.isLogged ? 'captionStrong' : 'caption'}
              color={day.isLogged ? 'text' : 'secondary'}
              scaleLimit="tile"
              style={day.date === today && styles.today}
            >
              {getDayOfMonth(day.date)}
            </Text>
          );
          return (
            <Touchable
              key={day.date}
              aria-label={isFuture ? dateText : `${dateText}: ${describeDay(day)}`}
              disabled={isFuture}
              onPress={() => onOpenDate(day.date)}
              style={styles.cell}
            >
              {isFuture ? dayNumber : <DayMarker day={day}>{dayNumber}</DayMarker>}
            </Touchable>
          );
        })}
      </Row>
      <Legend items={LEGEND_ITEMS} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Extends into the page margin, so that a cell is 44 points wide on a 320-point screen.
  calendar: { marginHorizontal: -spacing.md },
  // Just under a seventh, so that rounding never wraps a row after six cells.
  cell: {
    width: '14.28%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { textDecorationLine: 'underline' },
});
