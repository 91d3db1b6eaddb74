import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { Chip, useTheme } from '@/design-system';
import { formatDate, formatTimeOfDay } from '@/time/format';
import { combineDateAndTime, getLocalDate, getTimeOfDay, type LocalDate } from '@/time/localDate';

export interface DateTimeInputProps {
  /** The name that screen readers announce. */
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` for a date and `HH:mm` for a time. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

// No zone changes its clocks on this day, so every time of day exists. The year is the current one
// because Hermes, unlike the picker, applies a zone's present standard offset to every year.
const REFERENCE_DATE = `${new Date().getFullYear()}-07-15`;

export function NativeDateTimeInput(props: DateTimeInputProps) {
  const { label, mode, value, onChange, minimumDate, maximumDate } = props;
  const theme = useTheme();
  const isDate = mode === 'date';
  const pickerProps = {
    mode,
    value: isDate ? combineDateAndTime(value, '12:00') : combineDateAndTime(REFERENCE_DATE, value),
    minimumDate: minimumDate ? combineDateAndTime(minimumDate, '00:00') : undefined,
    maximumDate: maximumDate ? combineDateAndTime(maximumDate, '23:59') : undefined,
    onValueChange: (_event: unknown, time: Date) =>
      onChange(isDate ? getLocalDate(time) : getTimeOfDay(time)),
  };

  if (Platform.OS === 'android') {
    const text = isDate ? formatDate(value, 'shortWithYear') : formatTimeOfDay(value);
    return (
      <Chip
        label={text}
        accessibilityLabel={`${label}, ${text}`}
        icon={isDate ? 'calendar-today' : 'schedule'}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      accentColor={theme.colors.action}
      themeVariant={theme.scheme}
    />
  );
}
