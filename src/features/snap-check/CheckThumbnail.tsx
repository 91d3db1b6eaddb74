import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { FodmapCheck } from '@/api';
import { Artwork, artworkSizes, createStyles, radius } from '@/design-system';
import { useAttachmentUri } from '@/sync';

import { CHECK_KINDS } from './checkKinds';

/** Returns nothing while the photo is loading, or is not on this phone and can't be downloaded. */
export function useCheckPhotoUri({ id, photoKey }: FodmapCheck): string | null | undefined {
  return useAttachmentUri('fodmap-checks', { id, photoKey }).data;
}

export function CheckThumbnail({ check }: { check: FodmapCheck }) {
  const styles = useStyles();
  const uri = useCheckPhotoUri(check);
  return (
    <View style={styles.frame}>
      {uri ? (
        <Image
          aria-hidden
          alt=""
          source={uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Artwork name={CHECK_KINDS[check.kind].artwork} size="large" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  frame: {
    width: artworkSizes.hero,
    height: artworkSizes.hero,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.track,
    overflow: 'hidden',
    backgroundColor: tints.sand,
  },
}));
