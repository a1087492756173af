import { useState } from 'react';

import { Button, ListCard, ListRow, showToast } from '../../components';
import { useNow } from '../../hooks/useNow';
import { describeAccountError } from './useServerForm';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeRow({ onResend }: { onResend: () => Promise<unknown> }) {
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const [isSending, setIsSending] = useState(false);
  const remainingSeconds = RESEND_DELAY_SECONDS - (now.getTime() - sentAt.getTime()) / 1000;

  async function resendCode() {
    setIsSending(true);
    try {
      await onResend();
      setSentAt(now);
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
