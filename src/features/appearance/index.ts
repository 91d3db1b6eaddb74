export { AppearanceProvider, useAppearance } from './AppearanceProvider';
