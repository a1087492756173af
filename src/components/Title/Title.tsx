import { getMaximumFontScale } from '../../theme';
import { Text, type TextProps } from '../Text';

interface TitleProps extends Omit<TextProps, 'children'> {
  children: string;
}

/** A heading that ends in the accent dot, unless it has punctuation of its own. */
export function Title({
  variant = 'title',
  maxFontSizeMultiplier = getMaximumFontScale(variant),
  children,
  ...props
}: TitleProps) {
  const fontProps = { variant, maxFontSizeMultiplier };
  return (
    <Text role="heading" aria-label={children} {...fontProps} {...props}>
      {children}
      {!/[.?!…]$/.test(children) && (
        <Text {...fontProps} color="primary">
          .
        </Text>
      )}
    </Text>
  );
}
