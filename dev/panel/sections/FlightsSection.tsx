import { useState } from 'react';

import type { Flight, FlightStatus } from '../../../src/api/generated';
import { describeRoute, getDelayMinutes } from '../../../src/domain/flights';
import { formatDateTime } from '../../../src/lib';
import { selectFlightsById } from '../../../src/store/flights/flightsSelectors';
import { useAppSelector } from '../../../src/store/hooks';
import { selectFollows } from '../../../src/store/trips/tripsSelectors';
import { useDevContext } from '../../devContext';
import { PanelButton, PanelRow, PanelSection, PanelText } from '../controls';

const FEED_MODES = ['normal', 'down', 'slow', 'empty', 'malformed'] as const;
const DELAY_STEPS_MINUTES = [10, 30];

interface FlightChange {
  delayMinutes?: number;
  gate?: string;
  status?: FlightStatus;
}

function FlightControls({ flight }: { flight: Flight }) {
  const { devServer } = useDevContext();
  const changeFlight = (change: FlightChange) =>
    devServer.patch(`/dev/flights/${flight.id}`, change);
  const isCancelled = flight.status === 'cancelled';

  return (
    <>
      <PanelText>
        {describeRoute(flight)}, {formatDateTime(flight.scheduled)}
      </PanelText>
      <PanelRow>
        {DELAY_STEPS_MINUTES.map(minutes => (
          <PanelButton
            key={minutes}
            label={`Delay ${minutes} min`}
            onPress={() => changeFlight({ delayMinutes: getDelayMinutes(flight) + minutes })}
          />
        ))}
        <PanelButton label="Withdraw delay" onPress={() => changeFlight({ delayMinutes: 0 })} />
        <PanelButton
          label="Change gate"
          onPress={() => changeFlight({ gate: String((parseInt(flight.gate ?? '', 10) || 0) + 1) })}
        />
        <PanelButton
          label={isCancelled ? 'Reinstate' : 'Cancel'}
          onPress={() => changeFlight({ status: isCancelled ? 'scheduled' : 'cancelled' })}
        />
        <PanelButton label="Divert" onPress={() => changeFlight({ status: 'diverted' })} />
      </PanelRow>
    </>
  );
}

export function FlightsSection() {
  const { devServer } = useDevContext();
  const [feedMode, setFeedMode] = useState<(typeof FEED_MODES)[number]>('normal');
  const follows = useAppSelector(selectFollows);
  const flightsById = useAppSelector(selectFlightsById);
  const followedFlights = Object.keys(follows).flatMap(id => flightsById[id] ?? []);

  return (
    <PanelSection title="Flights">
      {followedFlights.length === 0 && (
        <PanelText>Follow a flight to delay, regate or cancel it here.</PanelText>
      )}
      {followedFlights.map(flight => (
        <FlightControls key={flight.id} flight={flight} />
      ))}
      <PanelText>Feed. The banner shows five minutes after its last successful poll.</PanelText>
      <PanelRow>
        {FEED_MODES.map(mode => (
          <PanelButton
            key={mode}
            label={mode}
            isSelected={mode === feedMode}
            onPress={() => {
              setFeedMode(mode);
              return devServer.put('/dev/feed', { mode });
            }}
          />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
