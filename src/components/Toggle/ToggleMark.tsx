import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii, timings, useTheme } from '../../theme';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 22;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

/** The drawing of a switch. The enclosing control has the role and handles presses. */
export function ToggleMark({ isOn, isDisabled }: { isOn: boolean; isDisabled: boolean }) {
  const { colors } = useTheme();
  const timing = timings.normal;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, timing) }],
  }));
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.primary : colors.outline },
        isDisabled && styles.disabled,
      ]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.surface },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
  disabled: { opacity: 0.4 },
});
