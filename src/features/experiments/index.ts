export {
  EXPERIMENT_COLLECTIONS,
  type ExperimentDetails,
  readExperiments,
} from './experimentDetails';
export { ExperimentCard } from './ExperimentCard';
export { ExperimentScreen } from './ExperimentScreen';
export { ExperimentsScreen } from './ExperimentsScreen';
export * from './labels';
export { DAY_COUNT, DAY_INDEXES, getDayIndex, getPhase } from './schedule';
export { StartExperimentScreen } from './start/StartExperimentScreen';
export { useActiveExperiment, useExperiments } from './useExperiments';
