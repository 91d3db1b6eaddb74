export { ToiletsScreen } from './ToiletsScreen';
