export { type Appearance, AppearanceProvider, useAppearance } from './AppearanceProvider';
