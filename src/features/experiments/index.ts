export {
  EXPERIMENT_COLLECTIONS,
  type ExperimentDetails,
  readExperiments,
} from './experimentDetails';
export * from './labels';
export type { ExperimentState, SeverityMeans, Verdict } from './outcome';
export { DAY_COUNT, DAY_INDEXES, getPhase, type Phase } from './schedule';
export { getTestFood, type TestFood } from './testFood';
export { useActiveExperiment, useExperiments } from './useExperiments';
