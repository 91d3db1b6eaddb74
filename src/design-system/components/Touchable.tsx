import { useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { durationsMs } from '../tokens/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable that dims while it is pressed or disabled. */
export function Touchable({ style, onPressIn, onPressOut, ...props }: TouchableProps) {
  const [opacity] = useState(() => new Animated.Value(1));

  function animateOpacity(toValue: number) {
    Animated.timing(opacity, {
      toValue,
      duration: durationsMs.press,
      useNativeDriver: true,
    }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={(event) => {
        animateOpacity(0.6);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        animateOpacity(1);
        onPressOut?.(event);
      }}
      style={[style, { opacity: props.disabled ? Animated.multiply(opacity, 0.45) : opacity }]}
      {...props}
    />
  );
}
