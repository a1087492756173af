import { Input, type InputProps } from '../../components';

// Leaves room for the spaces and hyphens that the server removes.
const MAX_TYPED_LENGTH = 16;

export function PlateInput(props: Omit<InputProps, 'label'>) {
  return (
    <Input
      label="Licence plate"
      variant="code"
      placeholder="ABC123"
      autoCapitalize="characters"
      autoComplete="off"
      returnKeyType="done"
      maxLength={MAX_TYPED_LENGTH}
      {...props}
    />
  );
}
