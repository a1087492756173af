import { useEffect, useState } from 'react';

import { Button, ListCard, ListRow, showToast } from '../../components';
import { describeAccountError } from './useServerForm';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeRow({ onResend }: { onResend: () => Promise<unknown> }) {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const [isSending, setIsSending] = useState(false);

  useEffect(() => {
    if (remainingSeconds === 0) return undefined;
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  async function resendCode() {
    setIsSending(true);
    try {
      await onResend();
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
