export { buildHowItWorksAction } from './howItWorksAction';
export { CreditsScreen, DisclaimerScreen, HowItWorksScreen, PrivacyScreen } from './screens';
