import { useEffect, useEffectEvent, useState } from 'react';

import type { StartPoint } from '../../../domain/journey';
import { useServices } from '../../../hooks/useServices';

export type LocationStatus = 'idle' | 'locating' | 'denied' | 'unavailable';

/** @param isInitiallyRequested Locates on mount, as when the last journey started from a position. */
export function useCurrentLocation(
  isInitiallyRequested: boolean,
  onFound: (startPoint: StartPoint) => void,
) {
  const { location } = useServices();
  const [status, setStatus] = useState<LocationStatus>(isInitiallyRequested ? 'locating' : 'idle');
  const reportFound = useEffectEvent(onFound);

  useEffect(() => {
    if (status !== 'locating') return undefined;

    let isCurrent = true;
    void location.getCurrentLocation().then(result => {
      if (!isCurrent) return;
      setStatus(result.status === 'found' ? 'idle' : result.status);
      if (result.status !== 'found') return;
      reportFound({
        startLat: result.coordinates.lat,
        startLng: result.coordinates.lng,
        startLabel: 'Current location',
        startPrecision: 'position',
      });
    });
    return () => {
      isCurrent = false;
    };
  }, [location, status]);

  return {
    status,
    requestLocation: () => setStatus('locating'),
    /** Discards a pending position, so that it cannot replace an address entered in the meantime. */
    resetLocation: () => setStatus('idle'),
  };
}
