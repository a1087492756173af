import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { durations, useTheme } from '../../theme';
import type { MapPin, PinMapProps } from '../map';

/** Added to each axis of the pins' bounds: about 130 m north to south. */
const MARGIN_DEGREES = 0.0012;

function calculateRegion(pins: readonly MapPin[]): Region {
  const latitudes = pins.map(pin => pin.coordinates.lat);
  const longitudes = pins.map(pin => pin.coordinates.lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south + MARGIN_DEGREES,
    longitudeDelta: east - west + MARGIN_DEGREES,
  };
}

export function GooglePinMap({ pins, selectedPinId, onPinPress, style }: PinMapProps) {
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const region = calculateRegion(pins);

  // Depends on the numbers, so that a render with the same pins keeps the user's pan and zoom.
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  useEffect(() => {
    if (!isReady) return;
    const nextRegion = { latitude, longitude, latitudeDelta, longitudeDelta };
    mapRef.current?.animateToRegion(nextRegion, durations.slow);
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <View style={[style, !onPinPress && styles.picture]}>
      <MapView
        // Android reads `userInterfaceStyle` only when it creates the map.
        key={scheme}
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        initialRegion={region}
        userInterfaceStyle={scheme}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        style={StyleSheet.absoluteFill}>
        {pins.map(({ id, title, coordinates, color }) => (
          <Marker
            key={id}
            identifier={id}
            title={title}
            coordinate={{ latitude: coordinates.lat, longitude: coordinates.lng }}
            pinColor={color}
            zIndex={id === selectedPinId ? 1 : 0}
            onPress={() => onPinPress?.(id)}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
