import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import {
  useSuggestParkingExitQuery,
  type Flight,
  type ParkingCatalogue,
  type ParkingProduct,
} from '../../../api/generated';
import { calculateJourney, type JourneyInputs } from '../../../domain/journey';
import { getDefaultEntry, getDefaultExit, getEarliestEntry } from '../../../domain/parking';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentUser } from '../../../store/session/sessionSelectors';
import { selectSavedOrTypicalInputs } from '../../../store/trips/journeySelectors';

export interface BookingValues {
  productId: string;
  entryAt: Date;
  exitAt: Date;
  plate: string;
  shouldSavePlate: boolean;
  groomingIds: string[];
  returnFlight: Flight | null;
}

/** What the user has set. An undefined value follows its default. */
export interface BookingChoices extends Partial<BookingValues> {
  /** The exit from before a return flight was chosen. It applies until the server suggests one. */
  previousExitAt?: Date;
}

export interface BookingFormOptions {
  catalogue: ParkingCatalogue;
  /** Any product of the catalogue, used when it has none of the usual kind. */
  fallbackProduct: ParkingProduct;
  flightId?: string;
  productId?: string;
}

const NO_PLATES: string[] = [];

/** Returns when the journey reaches the car park, once it includes the transfer of `product`. */
function calculateCarParkArrival(inputs: JourneyInputs, product: ParkingProduct, now: Date): Date {
  const { id, name: productName, transferMinutes } = product;
  const booking = { id, code: '', productName, transferMinutes };
  return calculateJourney({ ...inputs, booking }, now).airportArrivalTime;
}

/** Each value follows the journey, the profile and the return flight until the user sets it. */
export function useBookingValues({
  catalogue,
  fallbackProduct,
  flightId,
  productId,
}: BookingFormOptions) {
  const now = useNow();
  const [choices, setChoices] = useState<BookingChoices>({ productId });
  const savedPlates = useAppSelector(selectCurrentUser)?.savedPlates ?? NO_PLATES;
  const journeyInputs = useAppSelector(state =>
    flightId ? selectSavedOrTypicalInputs(state, flightId) : undefined,
  );

  const isPickup = journeyInputs?.flight.direction === 'arrival';
  const product =
    catalogue.products.find(({ id }) => id === choices.productId) ??
    catalogue.products.find(({ kind }) => kind === (isPickup ? 'short' : 'long')) ??
    fallbackProduct;
  const arrivalTime = journeyInputs ? calculateCarParkArrival(journeyInputs, product, now) : null;
  const earliestEntry = getEarliestEntry(now, catalogue.limits.minLeadHours);
  const entryAt = choices.entryAt ?? getDefaultEntry(arrivalTime, earliestEntry);

  const returnFlight = choices.returnFlight ?? null;
  const suggestion = useSuggestParkingExitQuery(
    returnFlight ? { productId: product.id, returnFlightId: returnFlight.id } : skipToken,
    { refetchOnReconnect: true },
  );
  // After a failure, `data` is still the suggestion for the previous flight or product.
  const suggestedExit =
    returnFlight && suggestion.data && !suggestion.isError
      ? new Date(suggestion.data.exitAt)
      : null;

  const values: BookingValues = {
    productId: product.id,
    entryAt,
    exitAt:
      choices.exitAt ??
      suggestedExit ??
      choices.previousExitAt ??
      getDefaultExit(entryAt, isPickup),
    plate: choices.plate ?? savedPlates[0] ?? '',
    shouldSavePlate: choices.shouldSavePlate ?? true,
    groomingIds: catalogue.groomingPackages
      .map(({ id }) => id)
      .filter(id => choices.groomingIds?.includes(id)),
    returnFlight,
  };

  return {
    values,
    product,
    savedPlates,
    isPickup,
    arrivalTime,
    earliestEntry,
    suggestedExit,
    isSuggesting: suggestion.isFetching,
    retrySuggestion: () => void suggestion.refetch(),
    changeValues: (changes: BookingChoices) => setChoices(current => ({ ...current, ...changes })),
  };
}
