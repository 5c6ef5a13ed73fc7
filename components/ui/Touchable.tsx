import { type ReactNode, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { type HapticEffect, playHaptic } from './haptics';
import { isMotionReduced, USE_NATIVE_DRIVER } from './motion';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader announces instead of the children. */
  label: string;
  onPress: () => void;
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: it requires a label and shrinks on a spring while pressed. */
export function Touchable({
  label,
  onPress,
  haptic,
  style,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  const [isPressed, setIsPressed] = useState(false);

  const setPressed = (pressed: boolean): void => {
    setIsPressed(pressed);
    if (isMotionReduced()) return;
    Animated.spring(scale, {
      toValue: pressed ? 0.98 : 1,
      speed: 40,
      useNativeDriver: USE_NATIVE_DRIVER,
    }).start();
  };

  const handlePress = (): void => {
    if (haptic) playHaptic(haptic);
    onPress();
  };

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...props}
      onPress={handlePress}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, { transform: [{ scale }] }, isPressed && { opacity: 0.85 }]}
    />
  );
}
