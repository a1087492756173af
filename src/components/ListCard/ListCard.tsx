import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Card } from '../Card';
import { Divider } from '../Divider';

/** A card of rows, with a divider between adjacent children unless `hasDividers` is `false`. */
export function ListCard({
  hasDividers = true,
  style,
  children,
  ...props
}: ViewProps & { hasDividers?: boolean }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, !hasDividers && styles.undivided, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {hasDividers && index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

/** One row's slice of a `ListCard`, for virtualised lists. */
export function ListCardItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0, overflow: 'hidden' },
  undivided: { paddingVertical: spacing.sm },
  divider: { marginHorizontal: spacing.lg },
  item: { overflow: 'hidden', backgroundColor: colors.surface },
  firstItem: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastItem: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
