import { Text, type TextProps } from '../Text';

interface TitleProps extends Omit<TextProps, 'children'> {
  children: string;
}

/** A heading that ends in the accent dot, unless it has punctuation of its own. */
export function Title({ variant = 'title', children, ...props }: TitleProps) {
  return (
    <Text role="heading" aria-label={children} variant={variant} {...props}>
      {children}
      {!/[.?!…]$/.test(children) && (
        <Text variant={variant} color="primary">
          .
        </Text>
      )}
    </Text>
  );
}
