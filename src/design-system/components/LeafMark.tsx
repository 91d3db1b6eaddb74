import { Path, Svg } from 'react-native-svg';

import { LEAF_MARK } from '../leafMarkPath';
import { artworkSizes } from '../tokens/metrics';
import { useTheme } from '../useTheme';

export function LeafMark({ size = 'hero' }: { size?: keyof typeof artworkSizes }) {
  const color = useTheme().colors.action;
  return (
    <Svg aria-hidden width={artworkSizes[size]} height={artworkSizes[size]} viewBox="0 0 100 100">
      {LEAF_MARK.leafletTransforms.map((transform) => (
        <Path key={transform} d={LEAF_MARK.leaflet} transform={transform} fill={color} />
      ))}
      <Path
        d={LEAF_MARK.stem}
        fill="none"
        stroke={color}
        strokeWidth={LEAF_MARK.stemWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
