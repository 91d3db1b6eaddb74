export { SnapCheckScreen } from './capture/SnapCheckScreen';
export { CheckScreen } from './CheckScreen';
export { PastChecksScreen } from './PastChecksScreen';
