export { ReportPreviewScreen } from './ReportPreviewScreen';
export { ReportScreen } from './ReportScreen';
