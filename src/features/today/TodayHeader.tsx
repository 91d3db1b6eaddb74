import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Sheet,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@/design-system';
import { useServices } from '@/services';
import { formatRelativeDate } from '@/time/format';

import type { DatePickerProps } from './dateProps';

function DateSheet({
  date,
  today,
  onSelectDate,
  onClose,
}: DatePickerProps & { onClose: () => void }) {
  const { DateTimeInput } = useServices();
  return (
    <Sheet
      title="Open a day"
      artwork="calendar"
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          title="Date"
          trailing={
            <DateTimeInput
              label="Date"
              mode="date"
              value={date}
              maximumDate={today}
              onChange={onSelectDate}
            />
          }
        />
      </ListGroup>
    </Sheet>
  );
}

export function TodayHeader(props: DatePickerProps) {
  const { date, today, onSelectDate } = props;
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  return (
    <Row style={styles.header}>
      <Row style={styles.side}>
        <IconButton
          icon="person-outline"
          label="Settings"
          onPress={() => router.push('/settings')}
        />
        {date !== today && (
          <IconButton
            icon="today"
            color="action"
            label="Back to today"
            onPress={() => onSelectDate(today)}
          />
        )}
      </Row>
      <Touchable
        accessibilityHint="Opens another day"
        onPress={() => setIsDateSheetOpen(true)}
        style={styles.title}
      >
        <Text variant="headline" color="action" align="center" scaleLimit="tile" numberOfLines={1}>
          {formatRelativeDate(date, today)}
        </Text>
      </Touchable>
      <Row style={styles.side}>
        <IconButton icon="wc" label="Nearest toilets" onPress={() => router.push('/toilets')} />
        <IconButton icon="bar-chart" label="Insights" onPress={() => router.push('/insights')} />
      </Row>
      {isDateSheetOpen && <DateSheet {...props} onClose={() => setIsDateSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { height: sizes.field, paddingHorizontal: spacing.sm },
  side: { width: 2 * sizes.touchTarget },
  title: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
});
