import { StyleSheet, View } from 'react-native';

import type { Outlet } from '../../../api/generated';
import { Card, ListRow, SectionHeader } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { createOutletPin } from '../artwork/outletAppearance';
import { TERMINAL_NAMES } from '../outletText';

const MAP_HEIGHT = 180;

export function OutletLocation({ outlet }: { outlet: Outlet }) {
  const { PinMap } = useServices();
  return (
    <>
      <SectionHeader title="Where to find it" />
      <Card style={styles.card}>
        {PinMap && (
          <View accessible role="img" aria-label={`Map showing ${outlet.name}`}>
            <PinMap pins={[createOutletPin(outlet)]} selectedPinId={outlet.id} style={styles.map} />
          </View>
        )}
        <ListRow
          icon="map-marker-outline"
          title={`${TERMINAL_NAMES[outlet.terminal]} terminal`}
          subtitle={outlet.locationDescription}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  map: { height: MAP_HEIGHT },
});
