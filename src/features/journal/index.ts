export {
  LOG_COLLECTIONS,
  LOG_KINDS,
  type LogEntry,
  readLogDates,
  readLogEntries,
  useLogEntries,
} from './logEntries';
export { LogEntryList } from './LogEntryList';
export { type LogRequest, LogSheet } from './LogSheet';
export { FrequentMeals } from './meal/FrequentMeals';
export { useFrequentMeals } from './meal/useFrequentMeals';
export { TriggerFlagNote } from './meal/TriggerFlagNote';
export { filterFlagsInMeal, type TriggerFlag } from './meal/triggerFlags';
export { useTriggerFlags } from './meal/useTriggerFlags';
