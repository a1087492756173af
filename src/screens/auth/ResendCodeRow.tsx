import { useEffect, useState } from 'react';

import { Button, ListCard, ListRow, showToast } from '../../components';
import { useServices } from '../../hooks/useServices';
import { describeAccountError } from './useServerForm';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeRow({ onResend }: { onResend: () => Promise<unknown> }) {
  const { clock } = useServices();
  const [sentAtMs, setSentAtMs] = useState(() => clock.now().getTime());
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const [isSending, setIsSending] = useState(false);

  // Reads the clock on each tick, because timers pause while the user is in their mail app.
  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((clock.now().getTime() - sentAtMs) / 1000);
      setRemainingSeconds(Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds));
    }, 1000);
    return () => clearInterval(timer);
  }, [clock, sentAtMs]);

  async function resendCode() {
    setIsSending(true);
    try {
      await onResend();
      setSentAtMs(clock.now().getTime());
      setRemainingSeconds(RESEND_DELAY_SECONDS);
      showToast({ tone: 'success', message: 'We’ve sent a new code' });
    } catch (error) {
      showToast({ tone: 'error', message: describeAccountError(error) });
    }
    setIsSending(false);
  }

  const isWaiting = remainingSeconds > 0;
  return (
    <ListCard>
      <ListRow
        title="No email yet?"
        subtitle={
          isWaiting ? `You can resend in ${remainingSeconds} s` : 'Check your junk folder too'
        }
        trailing={
          <Button
            variant="tonal"
            size="small"
            label="Resend code"
            isDisabled={isWaiting}
            isLoading={isSending}
            onPress={() => void resendCode()}
          />
        }
      />
    </ListCard>
  );
}
