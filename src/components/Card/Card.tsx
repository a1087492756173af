import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Touchable } from '../Touchable';

export interface CardProps extends ViewProps {
  onPress?: () => void;
  /** For a card that is one of several choices: draws the accent edge when `true`. */
  isSelected?: boolean;
}

export function Card({ onPress, isSelected, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    isSelected !== undefined && styles.selectable,
    isSelected && styles.selected,
    style,
  ];
  return onPress ? (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={cardStyle}
      {...props}
    />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const SELECTION_BORDER_WIDTH = 2;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectable: {
    padding: spacing.lg - SELECTION_BORDER_WIDTH,
    borderWidth: SELECTION_BORDER_WIDTH,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
}));
