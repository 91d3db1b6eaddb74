import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { iconSizes } from '../tokens/metrics';
import { type ForegroundColor, useForegroundColor } from '../useTheme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ForegroundColor;
}

export function Icon({ name, size = 'large', color = 'secondary' }: IconProps) {
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={useForegroundColor(color)}
    />
  );
}
