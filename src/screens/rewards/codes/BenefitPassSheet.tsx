import type { BenefitPass } from '../../../api/generated';
import { Button, CodeTicket, Sheet } from '../../../components';
import { formatDateWithYear } from '../../../lib';
import { useRedemptionPolling } from './useRedemptionPolling';

interface BenefitPassSheetProps {
  /** Null closes the sheet. */
  pass: BenefitPass | null;
  /** False once staff have redeemed `pass`. */
  isActive: boolean;
  onClose: () => void;
}

export function BenefitPassSheet({ pass, isActive, onClose }: BenefitPassSheetProps) {
  useRedemptionPolling(pass !== null && isActive);
  return (
    <Sheet
      isOpen={pass !== null}
      onClose={onClose}
      overline={isActive ? 'show this to staff' : 'enjoy'}
      title={pass?.title ?? ''}
      message={pass?.description}>
      {pass && (
        <CodeTicket
          code={pass.code}
          voidLabel={isActive ? null : 'Redeemed'}
          details={
            isActive ? [{ label: 'Expires', value: formatDateWithYear(pass.expiresAt) }] : []
          }
        />
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
