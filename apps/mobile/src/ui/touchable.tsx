import { useState, type ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { MOTION } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  children: ReactNode;
  /** Styles the visible surface. `className` places the touch area in its parent. */
  surfaceClassName?: string;
}

/** The base of every control: it dims and, unless motion is reduced, scales while pressed. */
export function Touchable({
  children,
  surfaceClassName,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const pressedScale = useReducedMotion() ? 1 : MOTION.pressScale;

  return (
    <Pressable
      {...props}
      role={role}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    >
      <Animated.View
        style={{
          opacity: isPressed ? 0.8 : 1,
          transform: [{ scale: isPressed ? pressedScale : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: MOTION.pressMs,
        }}
      >
        <View className={surfaceClassName}>{children}</View>
      </Animated.View>
    </Pressable>
  );
}
