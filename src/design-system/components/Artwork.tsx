import { Image } from 'expo-image';
import { View } from 'react-native';

import { ARTWORK_IMAGES } from '../generated/artworkImages';
import { artworkSizes, radius } from '../tokens/metrics';
import type { Tint } from '../tokens/theme';
import { useTheme } from '../useTheme';

interface ArtworkProps {
  /** A Noto emoji that scripts/renderArtwork.ts has rendered. Any other name shows a plate. */
  name: string;
  size?: keyof typeof artworkSizes;
}

export function Artwork({ name, size = 'medium' }: ArtworkProps) {
  const source = ARTWORK_IMAGES[name] ?? ARTWORK_IMAGES['fork-and-knife-with-plate'];
  const edge = artworkSizes[size];
  return <Image aria-hidden alt="" source={source} style={{ width: edge, height: edge }} />;
}

/** Artwork on a tinted background. */
export function FramedArtwork({
  name,
  size = 'medium',
  tint = 'sand',
}: ArtworkProps & { tint?: Tint }) {
  const frame = {
    padding: Math.round(artworkSizes[size] * 0.375),
    borderRadius: artworkSizes[size] < artworkSizes.hero ? radius.tile : radius.pill,
    backgroundColor: useTheme().tints[tint],
  };
  return (
    <View style={frame}>
      <Artwork name={name} size={size} />
    </View>
  );
}
