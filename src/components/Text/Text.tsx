import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  createThemedStyles,
  getMaximumFontScale,
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const colorStyles = useColorStyles();
  const defaultColor =
    variant === 'caption' || variant === 'metadata' ? 'textSecondary' : 'textPrimary';
  return (
    <NativeText
      maxFontSizeMultiplier={getMaximumFontScale(variant)}
      style={[
        variantStyles[variant],
        colorStyles[color ?? defaultColor],
        align && alignStyles[align],
        style,
      ]}
      {...props}
    />
  );
}

// Lists render this component hundreds of times, so it allocates no style object.
const variantStyles = StyleSheet.create(typography);

const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
