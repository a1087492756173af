import { useState } from 'react';

import { Banner, ListRow } from '../../../components';
import { getMovementTime } from '../../../domain/journey';
import { findOverlappingBooking, isEntryAfterArrival } from '../../../domain/parking';
import { useServices } from '../../../hooks/useServices';
import { formatCount, formatDateTime, formatTimeWithDay } from '../../../lib';
import { ReturnFlightSheet } from '../returnFlight/ReturnFlightSheet';
import { StayCard } from '../StayCard';
import type { BookingForm } from './useBookingForm';
import type { BookingChoices } from './useBookingValues';

function LateEntryWarning({ form }: { form: BookingForm }) {
  const { values, arrivalTime, earliestEntry } = form;
  if (!arrivalTime || !isEntryAfterArrival(values.entryAt, arrivalTime)) return null;

  const arrival = `Your journey reaches the car park at ${formatTimeWithDay(arrivalTime, values.entryAt)}`;
  if (isEntryAfterArrival(earliestEntry, arrivalTime)) {
    const earliestTime = formatTimeWithDay(earliestEntry, values.entryAt);
    return (
      <Banner message={`${arrival}, but it’s too late to book an entry before ${earliestTime}.`} />
    );
  }
  return (
    <Banner
      tone="info"
      message={`${arrival}, before this entry time.`}
      action={{ label: 'Use that', onPress: () => form.change({ entryAt: undefined }) }}
    />
  );
}

function EarlyExitWarning({ form }: { form: BookingForm }) {
  const { suggestedExit, isSuggesting } = form;
  const { exitAt, returnFlight } = form.values;
  if (!returnFlight) return null;

  if (suggestedExit) {
    return suggestedExit > exitAt ? (
      <Banner
        message={`You may not reach your car until ${formatDateTime(suggestedExit)}.`}
        action={{ label: 'Use that', onPress: () => form.change({ exitAt: undefined }) }}
      />
    ) : null;
  }
  if (isSuggesting) return null;
  const problem =
    getMovementTime(returnFlight) > exitAt
      ? 'lands after this exit time, and we couldn’t work out a new one'
      : 'is added, but we couldn’t check your exit time against it';
  return (
    <Banner
      message={`${returnFlight.flightIata} ${problem}.`}
      action={{ label: 'Retry', onPress: form.retrySuggestion }}
    />
  );
}

function StayWarnings({ form }: { form: BookingForm }) {
  const overlappingBooking = findOverlappingBooking(form.bookings, form.values);
  return (
    <>
      <LateEntryWarning form={form} />
      <EarlyExitWarning form={form} />
      {overlappingBooking && (
        <Banner
          message={`You already have ${overlappingBooking.productName} booked from ${formatDateTime(overlappingBooking.entryAt)}.`}
        />
      )}
    </>
  );
}

export function StayFields({ form }: { form: BookingForm }) {
  const { DateTimePicker } = useServices();
  const [pickerField, setPickerField] = useState<'entryAt' | 'exitAt'>('entryAt');
  const [overlay, setOverlay] = useState<'picker' | 'returnFlight' | null>(null);
  const { values, quote } = form;
  const { entryAt, exitAt, returnFlight } = values;
  const returnFlightError = form.getError('returnFlightId');

  const describeField = (field: 'entryAt' | 'exitAt', label: string) => ({
    label,
    time: values[field],
    error: form.getError(field),
    onPress() {
      setPickerField(field);
      setOverlay('picker');
    },
  });

  function changeAndClose(changes: BookingChoices) {
    setOverlay(null);
    form.change(changes);
  }

  return (
    <>
      <StayCard
        start={describeField('entryAt', 'entry')}
        end={describeField('exitAt', 'exit')}
        durationLabel={quote && formatCount(quote.billableDayCount, 'day')}>
        {!form.isPickup && (
          <ListRow
            icon="airplane-landing"
            title={
              returnFlight
                ? `${returnFlight.flightIata} from ${returnFlight.otherAirportCity}`
                : 'Add your return flight'
            }
            subtitle={
              returnFlightError ??
              (returnFlight
                ? `Lands ${formatDateTime(getMovementTime(returnFlight))}`
                : 'It sets your exit time for you')
            }
            subtitleColor={returnFlightError ? 'error' : undefined}
            onPress={() => setOverlay('returnFlight')}
          />
        )}
      </StayCard>
      <StayWarnings form={form} />
      <DateTimePicker
        isOpen={overlay === 'picker'}
        title={pickerField === 'entryAt' ? 'Entry time' : 'Exit time'}
        value={values[pickerField]}
        minimumDate={pickerField === 'entryAt' ? form.earliestEntry : entryAt}
        onConfirm={time => changeAndClose({ [pickerField]: time })}
        onCancel={() => setOverlay(null)}
      />
      <ReturnFlightSheet
        isOpen={overlay === 'returnFlight'}
        entryAt={entryAt}
        exitAt={exitAt > entryAt ? exitAt : entryAt}
        onSelect={flight =>
          changeAndClose({ returnFlight: flight, exitAt: undefined, previousExitAt: exitAt })
        }
        onRemove={returnFlight ? () => changeAndClose({ returnFlight: null, exitAt }) : undefined}
        onClose={() => setOverlay(null)}
      />
    </>
  );
}
