import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import Svg from 'react-native-svg';

import { Icon } from '../../src/components';
import type { MapPin, PinMapProps } from '../../src/services';
import { createThemedStyles, radii } from '../../src/theme';
import { AirportDrawing } from './schematic/AirportDrawing';
import { projectCoordinates, type Box, type Point } from './schematic/airportPlan';

const MARGIN_METRES = 46;
/** Points per metre. The minimum keeps neighbouring pins apart; a smaller map scrolls instead. */
const SCALE_RANGE = { min: 0.85, max: 1.1 };
const PIN_SIZE = 30;
const SELECTED_PIN_SIZE = 40;

/** Returns the plan's visible area in metres, centred on `points`, and its points per metre. */
function calculateViewport(points: Point[], size: Omit<Box, keyof Point>) {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const pinsWidth = Math.max(...xValues) - Math.min(...xValues) + 2 * MARGIN_METRES;
  const pinsHeight = Math.max(...yValues) - Math.min(...yValues) + 2 * MARGIN_METRES;
  const fittingScale = Math.min(size.width / pinsWidth, size.height / pinsHeight);
  const scale = Math.min(SCALE_RANGE.max, Math.max(SCALE_RANGE.min, fittingScale));

  const width = Math.max(pinsWidth, size.width / scale);
  const height = Math.max(pinsHeight, size.height / scale);
  const x = (Math.min(...xValues) + Math.max(...xValues) - width) / 2;
  const y = (Math.min(...yValues) + Math.max(...yValues) - height) / 2;
  return { x, y, width, height, scale };
}

interface PinProps extends Point {
  pin: MapPin;
  isSelected: boolean;
  onPress: PinMapProps['onPinPress'];
}

function Pin({ pin, x, y, isSelected, onPress }: PinProps) {
  const styles = useStyles();
  const size = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
  const style = [
    styles.pin,
    isSelected && styles.selectedPin,
    {
      left: x - size / 2,
      top: y - size / 2,
      width: size,
      height: size,
      backgroundColor: pin.color,
    },
  ];
  const icon = <Icon name={pin.icon} size={size * 0.54} color="onHero" />;

  return onPress ? (
    <Pressable
      role="button"
      aria-label={`Pin for ${pin.title}`}
      onPress={() => onPress(pin.id)}
      style={style}>
      {icon}
    </Pressable>
  ) : (
    <View style={style}>{icon}</View>
  );
}

/** Replaces Google Maps: a drawn plan of the airport, with pins placed by their coordinates. */
export function SchematicPinMap({ pins, selectedPinId, onPinPress, style }: PinMapProps) {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const placedPins = pins.map(pin => ({ pin, ...projectCoordinates(pin.coordinates) }));
  const { x, y, width, height, scale } = calculateViewport(placedPins, size);

  return (
    <View style={[styles.ground, style]} onLayout={event => setSize(event.nativeEvent.layout)}>
      <ScrollView style={styles.scroller} showsVerticalScrollIndicator={false}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View>
            <View aria-hidden>
              <Svg
                width={width * scale}
                height={height * scale}
                viewBox={`${x} ${y} ${width} ${height}`}>
                <AirportDrawing />
              </Svg>
            </View>
            {placedPins.map(placed => (
              <Pin
                key={placed.pin.id}
                pin={placed.pin}
                x={(placed.x - x) * scale}
                y={(placed.y - y) * scale}
                isSelected={placed.pin.id === selectedPinId}
                onPress={onPinPress}
              />
            ))}
          </View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  ground: { backgroundColor: colors.surfaceMuted },
  scroller: { position: 'absolute', inset: 0 },
  pin: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    boxShadow: shadows.card,
  },
  selectedPin: {
    zIndex: 1,
    borderWidth: 3,
    borderColor: colors.textPrimary,
    boxShadow: shadows.floating,
  },
}));
