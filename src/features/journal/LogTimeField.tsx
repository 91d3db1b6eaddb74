import { Chip, ChipGroup, Row, Section } from '@/design-system';
import { useServices } from '@/services';
import { getLocalDate, getTimeOfDay } from '@/time/localDate';
import { useToday } from '@/time/useClock';

import { type ExactLogTime, type LogTime, moveLogTime, resolveLogTime } from './logTime';

function ExactTimeInputs({
  value,
  onChange,
}: {
  value: ExactLogTime;
  onChange: (value: LogTime) => void;
}) {
  const { DateTimeInput } = useServices();
  const today = useToday();
  const date = getLocalDate(value.timestamp, value.utcOffsetMinutes);
  const timeOfDay = getTimeOfDay(value.timestamp, value.utcOffsetMinutes);
  return (
    <Row isWrapping gap="sm">
      <DateTimeInput
        label="Date"
        mode="date"
        value={date}
        maximumDate={date > today ? date : today}
        onChange={(newDate) => onChange(moveLogTime(value, newDate, timeOfDay))}
      />
      <DateTimeInput
        label="Time"
        mode="time"
        value={timeOfDay}
        onChange={(newTimeOfDay) => onChange(moveLogTime(value, date, newTimeOfDay))}
      />
    </Row>
  );
}

interface LogTimeFieldProps {
  title: string;
  value: LogTime;
  error?: string;
  onChange: (value: LogTime) => void;
}

export function LogTimeField({ title, value, error, onChange }: LogTimeFieldProps) {
  const isExact = typeof value === 'object';
  return (
    <Section title={title} error={error}>
      <ChipGroup>
        <Chip
          role="radio"
          label="Now"
          isSelected={value === 'now'}
          onPress={() => onChange('now')}
        />
        <Chip
          role="radio"
          label="1 hour ago"
          isSelected={value === 'hourAgo'}
          onPress={() => onChange('hourAgo')}
        />
        <Chip
          role="radio"
          label="Pick a time"
          isSelected={isExact}
          onPress={() => onChange(resolveLogTime(value, new Date()))}
        />
      </ChipGroup>
      {isExact && <ExactTimeInputs value={value} onChange={onChange} />}
    </Section>
  );
}
