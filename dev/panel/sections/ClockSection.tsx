import { useNow } from '../../../src/hooks/useNow';
import { formatDateTime, formatDuration, MILLISECONDS_PER_MINUTE } from '../../../src/lib';
import { useDevContext } from '../../devContext';
import { PanelButton, PanelRow, PanelSection, PanelText } from '../controls';

const ADVANCE_OPTIONS_MINUTES = [5, 15, 60, 6 * 60, 24 * 60];

export function ClockSection() {
  const { devServer } = useDevContext();
  const now = useNow();

  function setClock(epochMs: number) {
    return devServer.put('/dev/clock', { now: new Date(epochMs).toISOString() });
  }

  async function advanceClock(minutes: number) {
    const { data } = await devServer.get<{ now: string }>('/dev/clock');
    await setClock(Date.parse(data.now) + minutes * MILLISECONDS_PER_MINUTE);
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
        <PanelButton label="Real time" onPress={() => setClock(Date.now())} />
      </PanelRow>
    </PanelSection>
  );
}
