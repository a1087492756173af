import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCardItem, useBottomClearance, useRefreshControl } from '../../../components';
import type { OutletListing } from '../../../domain/outlets';
import { spacing } from '../../../theme';
import { OutletRow } from './OutletRow';

interface OutletListProps {
  listings: OutletListing[];
  now: Date;
  hasTerminal: boolean;
  header: ReactNode;
  emptyContent: ReactElement;
  onOutletPress: (outletId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function OutletList({
  listings,
  now,
  hasTerminal,
  header,
  emptyContent,
  onOutletPress,
  onRefresh,
}: OutletListProps) {
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      data={listings}
      keyExtractor={({ outlet }) => outlet.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The default follows a row as a filter moves it, which scrolls the search field away.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyContent}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === listings.length - 1}>
          <OutletRow listing={item} now={now} hasTerminal={hasTerminal} onPress={onOutletPress} />
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
