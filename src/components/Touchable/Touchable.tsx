import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { timings, useTheme } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A touch that becomes a scroll within this time shows no press feedback. */
const PRESS_DELAY_MS = 60;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** `scale` suits buttons and cards. `highlight` suits rows, and allocates no animation. */
  feedback?: 'scale' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function ScalePressable({ style, ...props }: Omit<TouchableProps, 'feedback'>) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.15 * pressProgress.get(),
    transform: [{ scale: 1 - 0.025 * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      {...props}
      style={[style, pressStyle]}
      onPressIn={() => pressProgress.set(withTiming(1, timings.fast))}
      onPressOut={() => pressProgress.set(withTiming(0, timings.normal))}
    />
  );
}

function HighlightPressable({ style, ...props }: Omit<TouchableProps, 'feedback'>) {
  const { colors } = useTheme();
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors.surfaceMuted }]}
    />
  );
}

export function Touchable({ feedback = 'scale', role = 'button', ...props }: TouchableProps) {
  const FeedbackPressable = feedback === 'scale' ? ScalePressable : HighlightPressable;
  return <FeedbackPressable role={role} unstable_pressDelay={PRESS_DELAY_MS} {...props} />;
}
