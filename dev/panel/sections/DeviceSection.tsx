import { PONSONBY_LOCATION, type DeviceFakes } from '../../fakes/deviceFakes';
import { PanelSection, PanelSwitch, useObservable } from '../controls';

export function DeviceSection({ device }: { device: DeviceFakes }) {
  const { appState, connectivity, location } = device;

  return (
    <PanelSection title="Device">
      <PanelSwitch
        label="Offline"
        value={!useObservable(connectivity.isOnline)}
        onValueChange={isOffline => connectivity.isOnline.set(!isOffline)}
      />
      <PanelSwitch
        label="Deny location"
        value={useObservable(location.result).status === 'denied'}
        onValueChange={isDenied =>
          location.result.set(isDenied ? { status: 'denied' } : PONSONBY_LOCATION)
        }
      />
      <PanelSwitch
        label="App in background"
        value={!useObservable(appState.isInForeground)}
        onValueChange={isInBackground => appState.isInForeground.set(!isInBackground)}
      />
    </PanelSection>
  );
}
