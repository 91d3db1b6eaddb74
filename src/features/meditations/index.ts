export { MeditationsProvider, usePlayer } from './MeditationsProvider';
export { MeditationsScreen } from './MeditationsScreen';
export { MiniPlayerLayout } from './player/MiniPlayerLayout';
export { PlayerScreen } from './player/PlayerScreen';
