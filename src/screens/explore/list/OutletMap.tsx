import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TerminalCode } from '../../../api/generated';
import { ListCard, SegmentedControl } from '../../../components';
import type { OutletListing } from '../../../domain/outlets';
import type { PinMapProps } from '../../../services';
import { radii, spacing } from '../../../theme';
import { createOutletPin } from '../artwork/outletAppearance';
import { TERMINAL_NAMES } from '../outletText';
import { OutletRow } from './OutletRow';

const TERMINAL_CODES: TerminalCode[] = ['I', 'D'];
const MINIMUM_MAP_HEIGHT = 260;

interface OutletMapProps {
  PinMap: ComponentType<PinMapProps>;
  /** At least one. */
  listings: OutletListing[];
  now: Date;
  onOutletPress: (outletId: string) => void;
}

/** Shows one terminal at a time: they are a kilometre apart, so pins of both would overlap. */
export function OutletMap({ PinMap, listings, now, onOutletPress }: OutletMapProps) {
  const [chosenTerminal, setChosenTerminal] = useState<TerminalCode | null>(null);
  const [selectedOutletId, setSelectedOutletId] = useState<string | null>(null);

  const terminals = TERMINAL_CODES.filter(code =>
    listings.some(({ outlet }) => outlet.terminal === code),
  );
  const terminal = terminals.find(code => code === chosenTerminal) ?? terminals[0] ?? null;
  const terminalListings = listings.filter(({ outlet }) => outlet.terminal === terminal);
  const selectedListing =
    terminalListings.find(({ outlet }) => outlet.id === selectedOutletId) ?? terminalListings[0];

  return (
    <View style={styles.container}>
      {terminals.length > 1 && (
        <SegmentedControl
          label="Terminal on the map"
          options={terminals.map(code => ({ value: code, label: TERMINAL_NAMES[code] }))}
          value={terminal}
          onChange={setChosenTerminal}
        />
      )}
      <PinMap
        pins={terminalListings.map(({ outlet }) => createOutletPin(outlet))}
        selectedPinId={selectedListing?.outlet.id}
        onPinPress={setSelectedOutletId}
        style={styles.map}
      />
      {selectedListing && (
        <ListCard aria-live="polite">
          <OutletRow listing={selectedListing} now={now} onPress={onOutletPress} />
        </ListCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.md },
  map: {
    flexGrow: 1,
    minHeight: MINIMUM_MAP_HEIGHT,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
