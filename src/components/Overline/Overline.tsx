import { Text, type TextProps } from '../Text';

/** The small accent label above a group of controls. Write it in lower case. */
export function Overline(props: Omit<TextProps, 'variant'>) {
  return <Text variant="overline" color="primary" {...props} />;
}
