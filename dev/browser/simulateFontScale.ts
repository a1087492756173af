import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** What `Text` and `TextInput` are in react-native-web. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextStyle(props: TextProps, fontScale: number): TextProps['style'] {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  if (!allowFontScaling) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
  return [
    style,
    fontSize !== undefined && { fontSize: fontSize * multiplier },
    lineHeight !== undefined && { lineHeight: lineHeight * multiplier },
  ];
}

/**
 * Applies a phone's text size setting (2 is 200%), which react-native-web does not implement.
 * Call it before the first render.
 */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  // A resize replaces the metrics. This listener is the first, so later ones read `fontScale`.
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: scaleTextStyle(props, fontScale) }, ref);
  }
}
