import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet, type SheetProps } from '../Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'isDismissible'> {
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet, so that the caller can show progress or an error first. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Not now',
  onConfirm,
  isDestructive = false,
  isLoading = false,
  error,
  children,
  ...props
}: ConfirmSheetProps) {
  return (
    <Sheet isDismissible={!isLoading} {...props}>
      {children}
      {error ? <Banner tone="error" message={error} /> : null}
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={cancelLabel}
        isDisabled={isLoading}
        onPress={props.onClose}
      />
    </Sheet>
  );
}
