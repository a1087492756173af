import { PureComponent } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { radii, useTheme } from '../../theme';

const SWEEP_DURATION_MS = 1400;
const FULL_WIDTH_SWEEP_DISTANCE = 400;

/** Fades the second of `colors` in and out. The library's `LinearGradient` accepts only a class. */
class ShimmerGradient extends PureComponent<{ colors: string[]; style: StyleProp<ViewStyle> }> {
  override render() {
    const { colors, style } = this.props;
    const [, highlightColor] = colors;
    const gradientId = `shimmer${colors.join('').replace(/#/g, '')}`;
    return (
      <View style={style}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
              <Stop offset={0} stopColor={highlightColor} stopOpacity={0} />
              <Stop offset={0.5} stopColor={highlightColor} />
              <Stop offset={1} stopColor={highlightColor} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    );
  }
}

interface SweepProps {
  baseColor: string;
  highlightColor: string;
  /** In points, each way from the resting position. */
  distance?: number;
  style: StyleProp<ViewStyle>;
}

function Sweep({
  baseColor,
  highlightColor,
  distance = FULL_WIDTH_SWEEP_DISTANCE,
  style,
}: SweepProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <ShimmerPlaceholder
      LinearGradient={ShimmerGradient}
      width={distance}
      duration={SWEEP_DURATION_MS}
      isInteraction={false}
      stopAutoRun={isMotionReduced}
      shimmerColors={[baseColor, highlightColor]}
      style={style}
      containerProps={{ 'aria-hidden': true }}
    />
  );
}

interface ShimmerProps {
  /** Width in points. Omit it to fill the parent. */
  width?: number;
  height?: number;
  radius?: number;
}

export function Shimmer({ width, height = 14, radius = radii.pill }: ShimmerProps) {
  const { colors } = useTheme();
  return (
    <Sweep
      baseColor={colors.surfaceMuted}
      highlightColor={colors.shimmerHighlight}
      distance={width}
      style={{ width: width ?? '100%', maxWidth: '100%', height, borderRadius: radius }}
    />
  );
}

/** Sweeps once across a whole card of static shapes, which costs far less than a `Shimmer` each. */
export function ShimmerOverlay() {
  const { colors } = useTheme();
  return <Sweep baseColor="transparent" highlightColor={colors.surface} style={styles.overlay} />;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', opacity: 0.6 },
});
