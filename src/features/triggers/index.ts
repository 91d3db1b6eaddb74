export { describeTrigger, isPluralLabel, STATUS_LABELS, STATUS_TONES } from './triggerLabels';
export { buildTriggerDraft, findTrigger, isAvoided, isGroupTrigger } from './triggers';
