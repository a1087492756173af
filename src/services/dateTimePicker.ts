/** A modal picker that shows Auckland time. Mount one at a time. */
export interface DateTimePickerProps {
  isOpen: boolean;
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(date: Date): void;
  onCancel(): void;
}
