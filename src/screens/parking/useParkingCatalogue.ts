import { useCallback, useState } from 'react';

import { useLiveRefresh } from '../../hooks/useLiveRefresh';
import { useServices } from '../../hooks/useServices';
import { selectIsOnline } from '../../store/device/deviceSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectParkingCatalogue } from '../../store/parking/parkingSelectors';
import { refreshParkingCatalogue } from '../../store/parking/parkingThunks';

/** Returns the cached catalogue, and keeps it current while the screen is visible. */
export function useParkingCatalogue() {
  const dispatch = useAppDispatch();
  const { createPaymentService } = useServices();
  const catalogue = useAppSelector(selectParkingCatalogue);
  const isOnline = useAppSelector(selectIsOnline);
  const [hasFailed, setHasFailed] = useState(false);

  const refresh = useLiveRefresh(
    useCallback(async () => {
      setHasFailed(false);
      const result = await dispatch(refreshParkingCatalogue());
      setHasFailed(Boolean(result.error));
      return result;
    }, [dispatch]),
  );

  const canPay = createPaymentService !== null && catalogue?.isPaymentAvailable !== false;
  return { catalogue, canPay, hasFailed: hasFailed || !isOnline, refresh };
}
