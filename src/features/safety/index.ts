export { DISCLAIMER } from './disclaimer';
export { RedFlagNotice } from './RedFlagNotice';
export * from './redFlags';
