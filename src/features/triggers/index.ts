export { describeTrigger, STATUS_LABELS, STATUS_TONES } from './triggerLabels';
export { buildTriggerDraft, findTrigger, isAvoided, isGroupTrigger } from './triggers';
