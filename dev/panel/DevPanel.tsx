import { ScrollView, StyleSheet } from 'react-native';
import { Provider } from 'react-redux';

import { ServicesContext } from '../../src/hooks/useServices';
import { spacing, themes } from '../../src/theme';
import { DevContext, type DevContextValue } from '../devContext';
import { AccountsSection } from './sections/AccountsSection';
import { ClockSection } from './sections/ClockSection';
import { DeviceSection } from './sections/DeviceSection';
import { FlightsSection } from './sections/FlightsSection';
import { NotificationsSection } from './sections/NotificationsSection';
import { ParkingSection } from './sections/ParkingSection';
import { ScreeningSection } from './sections/ScreeningSection';
import { TravelSection } from './sections/TravelSection';

export function DevPanel({ devContext }: { devContext: DevContextValue }) {
  const { runtime, device } = devContext;

  return (
    <DevContext value={devContext}>
      <ServicesContext value={runtime.services}>
        <Provider store={runtime.store}>
          <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
            <FlightsSection />
            <TravelSection />
            <ScreeningSection />
            {device && <DeviceSection device={device} />}
            {/* A phone's alarms follow its own clock, so only the preview can move time. */}
            {device && <ClockSection />}
            <NotificationsSection />
            <AccountsSection />
            <ParkingSection />
          </ScrollView>
        </Provider>
      </ServicesContext>
    </DevContext>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: themes.dark.colors.background },
  content: { gap: spacing.sm, padding: spacing.md },
});
