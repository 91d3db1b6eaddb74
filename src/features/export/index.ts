export { ExportScreen } from './ExportScreen';
export { FileButtons } from './FileButtons';
