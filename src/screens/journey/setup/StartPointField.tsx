import { useState } from 'react';

import { Banner, FieldError, IconButton, Input, ListCard, ListRow } from '../../../components';
import { getStartPoint, type StartPoint } from '../../../domain/journey';
import { useServices } from '../../../hooks/useServices';
import { joinDetails } from '../../../lib';
import { isApproximateStart, splitAddressLabel } from '../journeyText';
import { AddressSuggestions } from './AddressSuggestions';
import { useCurrentLocation } from './useCurrentLocation';

const MAX_QUERY_LENGTH = 200;
const LOCATION_HINT = 'Or use your location. It’s only used to work out your travel time.';

function getStartSubtitle(startPoint: StartPoint): string {
  if (startPoint.startPrecision === 'position') return 'From your phone’s location';
  if (startPoint.startPrecision === 'none') return 'As you typed it';
  const { locality } = splitAddressLabel(startPoint.startLabel);
  return joinDetails(locality, isApproximateStart(startPoint) && 'approximate');
}

interface StartPointFieldProps {
  startPoint: StartPoint;
  /** The typed text, or null while the chosen start point is shown. */
  query: string | null;
  error: string | null;
  onChangeQuery: (query: string) => void;
  onSelect: (startPoint: StartPoint) => void;
}

export function StartPointField({
  startPoint,
  query,
  error,
  onChangeQuery,
  onSelect,
}: StartPointFieldProps) {
  const { linking } = useServices();
  const [isChanging, setIsChanging] = useState(false);
  const { status, requestLocation, resetLocation } = useCurrentLocation(
    startPoint.startPrecision === 'position' && startPoint.startLat === null,
    onSelect,
  );

  const locateButton = (
    <IconButton
      variant="muted"
      icon="crosshairs-gps"
      label="Use current location"
      isLoading={status === 'locating'}
      onPress={() => {
        if (query) onChangeQuery('');
        requestLocation();
      }}
    />
  );

  return (
    <>
      {query === null ? (
        <>
          <ListCard>
            <ListRow
              icon="map-marker-outline"
              aria-label={`Starting from ${startPoint.startLabel}. Change`}
              title={splitAddressLabel(startPoint.startLabel).title}
              subtitle={getStartSubtitle(startPoint)}
              subtitleColor={isApproximateStart(startPoint) ? 'warning' : undefined}
              action={locateButton}
              onPress={() => {
                setIsChanging(true);
                onChangeQuery('');
              }}
            />
          </ListCard>
          {error ? <FieldError message={error} /> : null}
        </>
      ) : (
        <Input
          label="Start address"
          placeholder="Street address or suburb"
          hint={query === '' && status === 'idle' ? LOCATION_HINT : undefined}
          icon="map-marker-outline"
          autoComplete="street-address"
          autoCorrect={false}
          autoFocus={isChanging}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          error={error}
          trailing={locateButton}
          onChangeText={text => {
            resetLocation();
            onChangeQuery(text);
          }}
        />
      )}
      {status === 'denied' && !query && (
        <Banner
          icon="map-marker-off-outline"
          message="Location is off for Godwit, so type your start address."
          action={{ label: 'Settings', onPress: () => void linking.openAppSettings() }}
        />
      )}
      {status === 'unavailable' && !query && (
        <Banner
          icon="map-marker-off-outline"
          message="We couldn’t find your location. Try again, or type your start address."
        />
      )}
      {query !== null && (
        <AddressSuggestions
          query={query}
          previousStartPoint={getStartPoint(startPoint)}
          onSelect={selected => {
            resetLocation();
            onSelect(selected);
          }}
        />
      )}
    </>
  );
}
