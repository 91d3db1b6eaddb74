export { MicrophoneOffLink } from './MicrophoneOffLink';
export { VoiceLog } from './VoiceLog';
