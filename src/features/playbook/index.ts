export { PlaybookScreen } from './PlaybookScreen';
export { TriggerScreen } from './TriggerScreen';
