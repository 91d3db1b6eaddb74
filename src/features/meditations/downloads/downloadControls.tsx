import { StyleSheet } from 'react-native';

import { Chip, Icon, IconButton, Ring, sizes, Touchable } from '@/design-system';

import type { SessionProps } from '../sessions';
import { useDownload, useDownloadAction } from './useDownload';

const RING_DIAMETER = 28;

export function DownloadButton({ session }: SessionProps) {
  const download = useDownload(session);
  const action = useDownloadAction(session);
  switch (download?.state) {
    case 'downloading':
      return (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.target}>
          <Ring
            diameter={RING_DIAMETER}
            strokeWidth={3}
            fraction={download.fraction}
            tone="selected"
          >
            <Icon name="stop" size="small" color="action" />
          </Ring>
        </Touchable>
      );
    case 'stored':
      return <IconButton {...action} icon="offline-pin" color="action" />;
    default:
      return <IconButton {...action} icon="save-alt" />;
  }
}

export function DownloadChip({ session }: SessionProps) {
  const download = useDownload(session);
  const { label, onPress } = useDownloadAction(session);
  const actionProps = { accessibilityLabel: label, onPress };
  switch (download?.state) {
    case 'downloading': {
      const percentage = Math.round(download.fraction * 100);
      return <Chip {...actionProps} label={`Downloading ${percentage}%`} trailingIcon="close" />;
    }
    case 'stored':
      return <Chip {...actionProps} label="Downloaded" icon="offline-pin" tone="selected" />;
    default:
      return <Chip {...actionProps} label="Download" icon="save-alt" />;
  }
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
