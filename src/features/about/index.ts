export { CreditsScreen, DisclaimerScreen, HowItWorksScreen, PrivacyScreen } from './screens';
