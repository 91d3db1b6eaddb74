import { Chip, ChipGroup, formatCount, ListGroup, ListRow, Section } from '@/design-system';
import { useServices } from '@/services';
import type { LocalDate } from '@/time/localDate';

import {
  type DateRange,
  DEFAULT_DAY_COUNT,
  findRangeError,
  getRecentRange,
  MAX_DAY_COUNT,
} from './dateRange';

/** A number of days that end today, or a custom range. */
export type RangeChoice = number | DateRange;

const PRESET_DAY_COUNTS = [14, DEFAULT_DAY_COUNT, 90, MAX_DAY_COUNT];
const BOUNDS = [
  { field: 'from', label: 'Start date' },
  { field: 'to', label: 'End date' },
] as const;

export function resolveRange(choice: RangeChoice, today: LocalDate): DateRange {
  return typeof choice === 'number' ? getRecentRange(choice, today) : choice;
}

interface RangeFieldProps {
  value: RangeChoice;
  today: LocalDate;
  onChange: (value: RangeChoice) => void;
}

export function RangeField({ value, today, onChange }: RangeFieldProps) {
  const { DateTimeInput } = useServices();
  const range = resolveRange(value, today);
  const isCustom = typeof value !== 'number';
  return (
    <Section title="Date range" error={findRangeError(range, today)}>
      <ChipGroup>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            role="radio"
            label={formatCount(dayCount, 'day')}
            isSelected={value === dayCount}
            onPress={() => onChange(dayCount)}
          />
        ))}
        <Chip
          role="radio"
          label="Pick dates"
          icon="calendar-today"
          isSelected={isCustom}
          onPress={() => onChange(range)}
        />
      </ChipGroup>
      {isCustom && (
        <ListGroup>
          {BOUNDS.map(({ field, label }) => (
            <ListRow
              key={field}
              title={label}
              trailing={
                <DateTimeInput
                  label={label}
                  mode="date"
                  value={range[field]}
                  maximumDate={today}
                  onChange={(date) => onChange({ ...range, [field]: date })}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
