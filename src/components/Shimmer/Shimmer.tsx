import { PureComponent } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { radii, useTheme } from '../../theme';

const CYCLE_DURATION_MS = 1400;
const FULL_WIDTH_TRANSLATION = 400;

/** The placeholder's moving gradient. Its `LinearGradient` prop accepts only a class. */
class ShimmerGradient extends PureComponent<{ colors: string[]; style: StyleProp<ViewStyle> }> {
  override render() {
    const { colors, style } = this.props;
    const gradientId = `shimmer${colors.join('').replace(/#/g, '')}`;
    return (
      <View style={style}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
              {colors.map((color, index) => (
                <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    );
  }
}

interface ShimmerProps {
  /** Width in points. Omit it to fill the parent. */
  width?: number;
  height?: number;
  radius?: number;
}

export function Shimmer({ width, height = 14, radius = radii.pill }: ShimmerProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <ShimmerPlaceholder
      LinearGradient={ShimmerGradient}
      width={width ?? FULL_WIDTH_TRANSLATION}
      height={height}
      duration={CYCLE_DURATION_MS}
      isInteraction={false}
      stopAutoRun={isMotionReduced}
      shimmerColors={[colors.surfaceMuted, colors.shimmerHighlight, colors.surfaceMuted]}
      style={{ width: width ?? '100%', maxWidth: '100%', borderRadius: radius }}
      containerProps={{ 'aria-hidden': true }}
    />
  );
}
