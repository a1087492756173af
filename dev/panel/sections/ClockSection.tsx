import { useNow } from '../../../src/hooks/useNow';
import { formatDateTime, formatDuration, MILLISECONDS_PER_MINUTE } from '../../../src/lib';
import { useDevContext } from '../../devContext';
import { PanelButton, PanelRow, PanelSection, PanelText } from '../controls';

const ADVANCE_OPTIONS_MINUTES = [5, 15, 60, 6 * 60, 24 * 60];

export function ClockSection() {
  const { devServer } = useDevContext();
  const now = useNow();

  async function advanceClock(minutes: number) {
    const { data } = await devServer.get<{ now: string }>('/dev/clock');
    const nextTime = new Date(Date.parse(data.now) + minutes * MILLISECONDS_PER_MINUTE);
    await devServer.put('/dev/clock', { now: nextTime.toISOString() });
    // Without a poll, the board would be stale until the next scheduled one.
    await devServer.post('/dev/jobs/poll-flight-feed');
  }

  return (
    <PanelSection title="Clock">
      <PanelText>{formatDateTime(now)} in Auckland</PanelText>
      <PanelRow>
        {ADVANCE_OPTIONS_MINUTES.map(minutes => (
          <PanelButton
            key={minutes}
            label={`+${formatDuration(minutes)}`}
            onPress={() => advanceClock(minutes)}
          />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
