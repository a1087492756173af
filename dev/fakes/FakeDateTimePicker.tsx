import { Button } from 'react-native';

import type { DateTimePickerProps } from '../../src/services';

export function FakeDateTimePicker({ isOpen, value, onConfirm }: DateTimePickerProps) {
  return isOpen ? <Button title="Confirm" onPress={() => onConfirm(value)} /> : null;
}
