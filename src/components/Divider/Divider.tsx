import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createThemedStyles, useTheme } from '../../theme';

interface DividerProps {
  isDashed?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Divider({ isDashed = false, style }: DividerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (!isDashed) {
    return <View style={[styles.line, styles.solid, style]} />;
  }
  // iOS draws a dashed border only when all four sides have one.
  return (
    <View aria-hidden style={[styles.line, style]}>
      <Svg width="100%" height={1}>
        <Line x1={0} x2="100%" y1={0.5} y2={0.5} stroke={colors.border} strokeDasharray="4 3" />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  solid: { backgroundColor: colors.border },
  line: { height: 1, alignSelf: 'stretch' },
}));
