import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { tierPalettes } from '../../theme/tierPalettes';

const STAR_PATH = 'M0 -11Q2 -2 11 0Q2 2 0 11Q-2 2 -11 0Q-2 -2 0 -11Z';

/** An illustration of one membership card per tier. */
export function TierCardFan() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={112} viewBox="0 0 300 112">
        {Object.values(tierPalettes).map(({ background, foreground }, index) => (
          <G
            key={background}
            transform={`translate(${66 + index * 56} ${58 - index * 2}) rotate(${index * 7 - 14})`}>
            <Rect
              x={-56}
              y={-36}
              width={112}
              height={72}
              rx={12}
              fill={background}
              stroke={colors.hero}
              strokeWidth={3}
            />
            <Path d={STAR_PATH} transform="translate(-33 -14)" fill={foreground} />
            <Rect x={-44} y={10} width={52} height={5} rx={2.5} fill={foreground} opacity={0.7} />
            <Rect x={-44} y={20} width={32} height={5} rx={2.5} fill={foreground} opacity={0.3} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
