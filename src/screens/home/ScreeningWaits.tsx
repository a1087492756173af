import { StyleSheet, View } from 'react-native';

import { Banner, Card, SectionHeader, Shimmer, Text } from '../../components';
import { getCurrentScreeningTiming, type StepTiming } from '../../domain/journey';
import { useClockSelector } from '../../hooks/useClockSelector';
import { formatDuration, formatTime } from '../../lib';
import { selectScreeningByTerminal, selectTerminals } from '../../store/airport/airportSelectors';
import type { RootState } from '../../store/types';
import { radii, spacing, useIsLargeTextLayout } from '../../theme';

const CARD_HEIGHT = 94;

function selectScreeningWaits(state: RootState, now: Date) {
  return selectTerminals(state).map(terminal => ({
    name: terminal.name,
    ...getCurrentScreeningTiming(terminal, selectScreeningByTerminal(state)[terminal.code], now),
  }));
}

function formatWaitSource({ basis, measuredAt }: StepTiming): string {
  if (!measuredAt) return 'typical wait';
  return `${basis === 'live' ? 'updated' : 'estimate,'} ${formatTime(measuredAt)}`;
}

interface ScreeningWaitsProps {
  isRefreshing: boolean;
  onRetry: () => Promise<void>;
}

export function ScreeningWaits({ isRefreshing, onRetry }: ScreeningWaitsProps) {
  const waits = useClockSelector(selectScreeningWaits);
  const isLargeText = useIsLargeTextLayout();

  function renderWaits() {
    if (waits.length > 0) {
      return (
        <View style={[styles.cards, !isLargeText && styles.row]}>
          {waits.map(wait => (
            <Card accessible key={wait.name} style={!isLargeText && styles.card}>
              <Text variant="caption">{wait.name}</Text>
              <Text variant="heading">{formatDuration(wait.minutes)}</Text>
              <Text variant="metadata" color={wait.basis === 'lastKnown' ? 'warning' : undefined}>
                {formatWaitSource(wait)}
              </Text>
            </Card>
          ))}
        </View>
      );
    }
    return isRefreshing ? (
      <Shimmer height={CARD_HEIGHT} radius={radii.card} />
    ) : (
      <Banner
        icon="cloud-off-outline"
        message="We couldn’t load security waits."
        action={{ label: 'Retry', onPress: () => void onRetry() }}
      />
    );
  }

  return (
    <>
      <SectionHeader title="Security right now" />
      {renderWaits()}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: 'row' },
  card: { flex: 1 },
});
