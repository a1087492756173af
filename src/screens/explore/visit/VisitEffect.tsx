import { StyleSheet, View } from 'react-native';

import { Banner, HeroCard, Icon, Stat, StatRow, Text } from '../../../components';
import { hasLeaveBy, type VisitPreview } from '../../../domain/outlets';
import { formatDuration, formatTimeWithDay } from '../../../lib';
import { useIsLargeTextLayout } from '../../../theme';

interface VisitEffectProps {
  preview: VisitPreview;
  now: Date;
}

function describeChange(earlierByMinutes: number): string {
  if (earlierByMinutes === 0) return 'It fits the time you’ve already set aside.';
  const direction = earlierByMinutes > 0 ? 'earlier' : 'later';
  return `You’ll leave ${formatDuration(Math.abs(earlierByMinutes))} ${direction}.`;
}

/** Says what a visit does to leave-by or, when there is none to move, to the free time. */
export function VisitEffect({ preview, now }: VisitEffectProps) {
  const { journey, leaveBy, earlierByMinutes, availableMinutes, fit } = preview;
  const isLargeText = useIsLargeTextLayout();

  if (fit === 'tooLong') {
    const freeTime = availableMinutes > 0 ? `only ${formatDuration(availableMinutes)}` : 'no time';
    return (
      <Banner
        tone="error"
        title="This would make you late"
        message={`You have ${freeTime} free, and it’s too late to leave earlier.`}
      />
    );
  }
  if (journey.progress) {
    const message = `It fits the ${formatDuration(availableMinutes)} you have free.`;
    return <Banner tone="primary" message={message} />;
  }
  if (!hasLeaveBy(journey)) {
    return (
      <Banner
        tone="info"
        message="We’ll keep this stop, and count it in your leave-by time once you plan your journey."
      />
    );
  }

  return (
    <HeroCard aria-live="polite">
      <StatRow>
        <Stat
          label="leave home by"
          variant="heading"
          value={formatTimeWithDay(journey.leaveBy, now)}
        />
        {!isLargeText && (
          <View style={styles.arrow}>
            <Icon name="arrow-right" color="textSecondary" />
          </View>
        )}
        <Stat
          label="with this stop"
          variant="heading"
          align={isLargeText ? 'left' : 'right'}
          color="primary"
          value={formatTimeWithDay(leaveBy, now)}
        />
      </StatRow>
      <Text variant="caption">{describeChange(earlierByMinutes)}</Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  arrow: { justifyContent: 'center' },
});
