import { playSelectionHaptic } from '../haptics';
import { radius } from '../tokens/metrics';
import type { Tone } from '../tokens/theme';
import { useTheme } from '../useTheme';
import { Touchable, type TouchableProps } from './Touchable';

interface SelectableProps extends TouchableProps {
  isSelected: boolean;
  tone?: Tone;
  onPress: () => void;
}

/** A tile that takes an outline and a fill while it is selected. */
export function Selectable({
  isSelected,
  tone = 'selected',
  onPress,
  style,
  ...props
}: SelectableProps) {
  const { colors, tones } = useTheme();
  const surface = {
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: isSelected ? tones[tone].graphic : colors.card,
    backgroundColor: isSelected ? tones[tone].fill : colors.card,
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[surface, style]}
      {...props}
    />
  );
}
