import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import type { PointsReason, PointsTransaction } from '../../api/generated';
import {
  Banner,
  EmptyState,
  ErrorState,
  ListCardItem,
  ListRow,
  Screen,
  ScreenHeader,
  SkeletonRows,
  Text,
  useBottomClearance,
  useRefreshControl,
  type IconName,
} from '../../components';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { formatDateWithYear, formatNumber, joinDetails } from '../../lib';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { usePointsHistoryInfiniteQuery } from '../../store/rewards/pointsHistoryApi';
import { selectRewards } from '../../store/rewards/rewardsSelectors';
import { refreshRewards } from '../../store/rewards/rewardsThunks';
import { spacing } from '../../theme';
import { VOUCHER_ICON } from './rewardsText';

const REASONS: Record<PointsReason, { label: string; icon: IconName }> = {
  earn: { label: 'Earned', icon: 'star-four-points-outline' },
  convert: { label: 'Converted', icon: VOUCHER_ICON },
  adjust: { label: 'Adjusted', icon: 'tune-variant' },
};

function TransactionRow({ delta, reason, description, createdAt }: PointsTransaction) {
  const { label, icon } = REASONS[reason];
  const isDebit = delta < 0;
  return (
    <View accessible>
      <ListRow
        icon={icon}
        iconTone={isDebit ? 'neutral' : 'primary'}
        title={description}
        subtitle={joinDetails(label, formatDateWithYear(createdAt))}
        trailing={
          <Text variant="time" color={isDebit ? 'textPrimary' : 'primary'}>
            {`${isDebit ? '−' : '+'}${formatNumber(Math.abs(delta))}`}
          </Text>
        }
      />
    </View>
  );
}

export function PointsHistoryScreen({ navigation }: RootScreenProps<'PointsHistory'>) {
  const balance = useAppSelector(selectRewards)?.pointsBalance;
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    usePointsHistoryInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  useRefreshOnFocus(refreshRewards);
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(refetch);
  const transactions = data?.pages.flatMap(page => page.transactions) ?? [];
  const subtitle = balance === undefined ? undefined : `balance ${formatNumber(balance)}`;

  function renderEmptyContent() {
    if (isFetching) return <SkeletonRows label="Loading points history" />;
    if (isError) {
      return <ErrorState title="We couldn’t load your history" onRetry={() => void refetch()} />;
    }
    return (
      <EmptyState
        icon="history"
        title="No points yet"
        message="Book parking in Godwit, or show your member card when you pay."
        action={{ label: 'Book parking', onPress: () => navigation.navigate('ParkingBooking', {}) }}
      />
    );
  }

  function renderFooter() {
    if (transactions.length === 0) return null;
    if (isError && !isFetching) {
      const retry = () => void (hasNextPage ? fetchNextPage() : refetch());
      return (
        <Banner message="We couldn’t load more." action={{ label: 'Retry', onPress: retry }} />
      );
    }
    return hasNextPage ? <SkeletonRows label="Loading older points" rowCount={1} /> : null;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Points history"
          subtitle={subtitle}
          onBack={() => navigation.goBack()}
        />
      }>
      <FlashList
        data={transactions}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
        ListEmptyComponent={renderEmptyContent()}
        ListFooterComponent={renderFooter()}
        ListFooterComponentStyle={styles.footer}
        onEndReached={() => hasNextPage && void fetchNextPage()}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === transactions.length - 1}>
            <TransactionRow {...item} />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
