export { DISCLAIMER } from './disclaimer';
export { DisclaimerCards } from './DisclaimerCards';
export { RedFlagNotice } from './RedFlagNotice';
export * from './redFlags';
