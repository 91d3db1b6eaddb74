export { findTriggerFinding } from './findings';
export { FindingScreen } from './FindingScreen';
export { openFinding } from './navigation';
export { PatternsScreen } from './PatternsScreen';
export { PatternSummary } from './PatternSummary';
export { RefreshPatternsButton } from './RefreshPatternsButton';
export { usePatternAnalysis } from './usePatternAnalysis';
