import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Flight } from '../../../api/generated';
import { Banner, Button, IconButton, SearchField, Sheet, Text } from '../../../components';
import {
  addDaysToDateKey,
  formatDate,
  getDateKey,
  getStartOfDate,
  isDeviceZoneDifferent,
  type Instant,
} from '../../../lib';
import { spacing } from '../../../theme';
import { ArrivalResults } from './ArrivalResults';

/** Fits a full list of results, so that the search field stays in place as they load or narrow. */
const RESULTS_MIN_HEIGHT = 305;

interface ReturnFlightSearchProps {
  entryAt: Instant;
  exitAt: Instant;
  onSelect: (flight: Flight) => void;
}

interface ReturnFlightSheetProps extends ReturnFlightSearchProps {
  isOpen: boolean;
  isSaving?: boolean;
  error?: string | null;
  /** Omit it when no flight is chosen. */
  onRemove?: () => void;
  onClose: () => void;
}

function ReturnFlightSearch(props: ReturnFlightSearchProps) {
  const [date, setDate] = useState(getDateKey(props.exitAt));
  const [query, setQuery] = useState('');

  return (
    <>
      <SearchField
        label="Search arrivals"
        placeholder="Flight number, airline or city"
        value={query}
        onChangeText={setQuery}
      />
      <View style={styles.dateRow}>
        <IconButton
          icon="chevron-left"
          label="Previous day"
          isDisabled={date <= getDateKey(props.entryAt)}
          onPress={() => setDate(addDaysToDateKey(date, -1))}
        />
        <View accessible aria-live="polite" style={styles.date}>
          <Text variant="label" align="center">
            Landing {formatDate(getStartOfDate(date))}
          </Text>
          {isDeviceZoneDifferent(props.exitAt) && (
            <Text variant="metadata" align="center">
              Auckland time
            </Text>
          )}
        </View>
        <IconButton
          icon="chevron-right"
          label="Next day"
          onPress={() => setDate(addDaysToDateKey(date, 1))}
        />
      </View>
      <View style={styles.results}>
        <ArrivalResults key={date} date={date} query={query} {...props} />
      </View>
    </>
  );
}

/** Searches one day's arrivals, starting with the day of `exitAt`. */
export function ReturnFlightSheet({
  isOpen,
  isSaving = false,
  error,
  onRemove,
  onClose,
  ...props
}: ReturnFlightSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      isDismissible={!isSaving}
      title={isSaving ? 'Saving…' : 'Your flight home'}
      message="We’ll follow it, and tell you if it will land after your parking ends.">
      {error ? <Banner tone="error" message={error} /> : null}
      <ReturnFlightSearch {...props} />
      {onRemove && <Button variant="text" label="Remove return flight" onPress={onRemove} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
  results: { minHeight: RESULTS_MIN_HEIGHT, gap: spacing.md },
});
