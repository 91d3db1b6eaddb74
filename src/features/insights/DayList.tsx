import { StyleSheet } from 'react-native';

import { Column, Icon, ListGroup, Section, spacing, Text, Touchable } from '@/design-system';
import { formatDate } from '@/time/format';

import { DayMarker } from './DayMarker';
import type { DayPickerProps } from './dayProps';
import { describeDay } from './descriptions';
import { getDayOfMonth } from './period';

export function DayList({ summary, today, onOpenDate }: DayPickerProps) {
  const elapsedDays = summary.days.filter((day) => day.date <= today);
  return (
    <Section title="Day by day">
      <ListGroup>
        {elapsedDays.map((day) => (
          <Touchable
            key={day.date}
            aria-label={`${formatDate(day.date, 'longWithWeekday')}: ${describeDay(day)}`}
            onPress={() => onOpenDate(day.date)}
            style={styles.row}
          >
            <DayMarker day={day}>
              <Text variant="captionStrong" scaleLimit="tile">
                {getDayOfMonth(day.date)}
              </Text>
            </DayMarker>
            <Column isFlexible>
              <Text variant="label">
                {day.date === today ? 'Today' : formatDate(day.date, 'weekday')}
              </Text>
              <Text variant="caption" color="secondary">
                {describeDay(day)}
              </Text>
            </Column>
            <Icon name="chevron-right" size="medium" />
          </Touchable>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
