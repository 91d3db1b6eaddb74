export {
  EXPERIMENT_COLLECTIONS,
  type ExperimentDetails,
  readExperiments,
} from './experimentDetails';
export { ExperimentCard } from './ExperimentCard';
export { ExperimentScreen } from './ExperimentScreen';
export { ExperimentsScreen } from './ExperimentsScreen';
export * from './labels';
export type { Verdict } from './outcome';
export { DAY_COUNT, DAY_INDEXES, getDayIndex, getPhase, type Phase } from './schedule';
export { StartExperimentScreen } from './start/StartExperimentScreen';
export { useActiveExperiment, useExperiments } from './useExperiments';
