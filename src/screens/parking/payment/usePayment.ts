import { useCallback, useEffect, useState } from 'react';

import type { PendingPayment } from '../../../api/generated';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useIsScreenVisible } from '../../../hooks/useLiveRefresh';
import { toEpochMs } from '../../../lib';
import { useAppDispatch } from '../../../store/hooks';
import {
  abandonPayment,
  checkPayment,
  submitPayment,
  type PaymentStatus,
} from '../../../store/parking/paymentThunks';
import { describeParkingError } from '../parkingErrors';

const CHECK_INTERVAL_MS = 3000;

export type PaymentPhase =
  'ready' | 'paying' | 'discarding' | 'checking' | 'paid' | 'declined' | 'expired' | 'discarded';

const FINAL_PHASES: PaymentPhase[] = ['paid', 'declined', 'expired', 'discarded'];

/** Nothing leads from `checking` back to `ready`: an unknown result must offer no second charge. */
function getNextPhase(phase: PaymentPhase, status: PaymentStatus): PaymentPhase {
  if (FINAL_PHASES.includes(phase) || status === 'unpaid' || status === 'unknown') return phase;
  return status === 'processing' ? 'checking' : status;
}

export function usePayment(bookingId: string, payment: PendingPayment) {
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible();
  const [phase, setPhase] = useState<PaymentPhase>(payment.isProcessing ? 'checking' : 'ready');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isHoldOver = useClockSelector(
    (_state, now) => now.getTime() >= toEpochMs(payment.expiresAt),
  );

  const check = useCallback(async () => {
    const status = await dispatch(checkPayment(bookingId, payment));
    setPhase(current => getNextPhase(current, status));
  }, [dispatch, bookingId, payment]);

  // Checks on opening too, since the app may have been closed during an earlier attempt.
  const shouldCheck = isVisible && (phase === 'ready' || phase === 'checking');
  const shouldPoll = phase === 'checking' || isHoldOver;
  useEffect(() => {
    if (!shouldCheck) return undefined;
    void check();
    if (!shouldPoll) return undefined;
    const timer = setInterval(() => void check(), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [check, shouldCheck, shouldPoll]);

  /** Runs `action`, and moves to the phase that it resolves to unless a result has arrived. */
  async function runAction(busyPhase: PaymentPhase, action: () => Promise<PaymentPhase>) {
    setPhase(busyPhase);
    setErrorMessage(null);
    const nextPhase = await action().catch((error: unknown): PaymentPhase => {
      setErrorMessage(describeParkingError(error));
      return 'ready';
    });
    setPhase(current => (current === busyPhase ? nextPhase : current));
  }

  const pay = () =>
    runAction('paying', async () => {
      await dispatch(submitPayment(bookingId));
      await check();
      return 'checking';
    });

  const discard = () =>
    runAction('discarding', async () =>
      (await dispatch(abandonPayment(bookingId))) ? 'discarded' : 'checking',
    );

  return { phase, isHoldOver, errorMessage, pay, discard };
}
