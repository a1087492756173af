import { StyleSheet, View } from 'react-native';

import type { Outlet } from '../../../api/generated';
import { Banner, Tag, Text } from '../../../components';
import { getOpeningStatus } from '../../../domain/outlets';
import { formatTime } from '../../../lib';
import { spacing } from '../../../theme';
import { describeArea, describeStatus } from '../outletText';

export function OutletSummary({ outlet, now }: { outlet: Outlet; now: Date }) {
  const status = getOpeningStatus(outlet, now);
  const { label, tone } = describeStatus(status, now);
  return (
    <>
      {outlet.isTemporarilyClosed && (
        <Banner title="Temporarily closed" message="The usual hours below don’t apply for now." />
      )}
      <View style={styles.tags}>
        {!outlet.isTemporarilyClosed && (
          <Tag
            icon="clock-outline"
            tone={tone}
            label={status.kind === 'open' ? `Open until ${formatTime(status.closesAt)}` : label}
          />
        )}
        <Tag tone="neutral" label={describeArea(outlet.airside)} />
        <Tag tone="neutral" label={`About ${outlet.visitMinutes} min`} />
      </View>
      <Text style={styles.description}>{outlet.description}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
  description: { paddingHorizontal: spacing.xxs },
});
