import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from '../Icon';

const WIDTH = 240;
const HEIGHT = 148;
const CENTER = { cx: WIDTH / 2, cy: HEIGHT / 2 };

const FLIGHT_PATH = 'M14 120C44 128 70 112 96 90S160 62 178 56 198 44 204 38';
const CLOUD_PATH = 'M0 16a7 7 0 0 1 4-12 10 10 0 0 1 19-1 7 7 0 0 1 4 13z';
// A godwit in flight, heading right: long bill, raised wing and trailing legs.
const GODWIT_PATH =
  'M0 19l9-2.5C10 11 8 5 4 0c8 2 13 7 15.5 13.5l5-2c1.5-2.5 4.5-2.5 6-1L42 8.5l-11 4.5c-2 2-4 2.5-6 4-3 3-9 4-14 2z';

/** Draws `icon` at the centre of radar rings, with a godwit's flight path passing behind it. */
export function Illustration({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const accent = colors[foreground];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle {...CENTER} r={72} fill="none" stroke={accent} strokeOpacity={0.1} />
        <Circle {...CENTER} r={56} fill={accent} fillOpacity={0.06} />
        <Path
          d={FLIGHT_PATH}
          fill="none"
          stroke={accent}
          strokeOpacity={0.55}
          strokeWidth={2}
          strokeDasharray="0.1 7"
          strokeLinecap="round"
        />
        <Path d={CLOUD_PATH} transform="translate(22 40)" fill={accent} fillOpacity={0.12} />
        <Path d={CLOUD_PATH} transform="translate(192 102)" fill={accent} fillOpacity={0.12} />
        <Path d={GODWIT_PATH} transform="translate(196 20) rotate(-14)" fill={accent} />
        <Circle cx={14} cy={120} r={4} fill={accent} />
        <Circle
          {...CENTER}
          r={39}
          fill={colors[background]}
          stroke={colors.surface}
          strokeWidth={4}
        />
      </Svg>
      <View>
        <Icon name={icon} size={36} color={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
