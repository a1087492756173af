import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  getMaximumFontScale,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const defaultColor =
    variant === 'caption' || variant === 'metadata' ? 'textSecondary' : 'textPrimary';
  return (
    <NativeText
      maxFontSizeMultiplier={getMaximumFontScale(variant)}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
