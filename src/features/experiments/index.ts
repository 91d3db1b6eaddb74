export {
  EXPERIMENT_COLLECTIONS,
  type ExperimentDetails,
  readExperiments,
} from './experimentDetails';
export { ExperimentCard } from './ExperimentCard';
export { ExperimentScreen } from './ExperimentScreen';
export { ExperimentsScreen } from './ExperimentsScreen';
export * from './labels';
export type { ExperimentState, SeverityMeans, Verdict } from './outcome';
export { DAY_COUNT, DAY_INDEXES, getPhase, type Phase } from './schedule';
export { StartExperimentScreen } from './start/StartExperimentScreen';
export { getTestFood, type TestFood } from './testFood';
export { useActiveExperiment, useExperiments } from './useExperiments';
