import { useEffect, useState } from 'react';

import { useDevContext } from '../../devContext';
import { PanelButton, PanelRow, PanelSection, PanelSwitch } from '../controls';

interface TrafficSettings {
  isFailing: boolean;
  fixedMinutes: number | null;
}

const DEFAULT_SETTINGS: TrafficSettings = { isFailing: false, fixedMinutes: null };
const FIXED_MINUTES_OPTIONS = [null, 25, 40, 90];

export function TravelSection() {
  const { devServer, runtime, thunks } = useDevContext();
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);

  useEffect(() => {
    devServer.get<TrafficSettings>('/dev/traffic').then(
      response => setSettings(response.data),
      () => setSettings(DEFAULT_SETTINGS),
    );
  }, [devServer]);

  async function updateSettings(change: Partial<TrafficSettings>) {
    const response = await devServer.put<TrafficSettings>('/dev/traffic', change);
    setSettings(response.data);
    await runtime.store.dispatch(thunks.refreshTrips());
  }

  return (
    <PanelSection title="Traffic">
      <PanelSwitch
        label="Fail traffic"
        value={settings.isFailing}
        onValueChange={isFailing => void updateSettings({ isFailing })}
      />
      <PanelRow>
        {FIXED_MINUTES_OPTIONS.map(fixedMinutes => (
          <PanelButton
            key={String(fixedMinutes)}
            label={fixedMinutes === null ? 'Simulated' : `Travel ${fixedMinutes} min`}
            isSelected={fixedMinutes === settings.fixedMinutes}
            onPress={() => updateSettings({ fixedMinutes })}
          />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
