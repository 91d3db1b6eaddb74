import type { LocalDate } from '@/time/localDate';

export interface DateProps {
  /** The day that is shown. */
  date: LocalDate;
  today: LocalDate;
}

export interface DatePickerProps extends DateProps {
  onSelectDate: (date: LocalDate) => void;
}
