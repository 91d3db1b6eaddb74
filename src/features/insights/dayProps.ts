import type { LocalDate } from '@/time/localDate';

import type { PeriodSummary } from './statistics';

export interface DayPickerProps {
  summary: PeriodSummary;
  today: LocalDate;
  onOpenDate: (date: LocalDate) => void;
}
